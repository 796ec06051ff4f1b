import { Button } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoSwapHorizontalOutline } from 'react-icons/io5';
import { formatCount, formatNumber } from '../../../lib/counts';
import { getErrorMessage } from '../../../lib/errorMessages';
import { showSuccessToast, showWarningToast } from '../../../lib/toasts';
import { applyChanges } from '../importService';
import { describeChange } from '../rows/rowMessages';
import type { ComparisonProps } from '../types';
import { ComparisonGroup } from './ComparisonGroup';

export function Changes({
  comparison: { changed },
  isUpdating,
  onAuthorizationsChange,
}: ComparisonProps): ReactNode {
  const selectedIds = useSet<string>();
  const selectedChanges = changed.filter(({ authorization }) => selectedIds.has(authorization.id));
  const { mutate, isPending } = useMutation({
    mutationFn: applyChanges,
    onSuccess({ appliedCount, failure }) {
      if (appliedCount > 0) showSuccessToast(`${formatCount(appliedCount, 'change')} applied.`);
      if (failure) {
        const name = failure.change.authorization.rep_name;
        showWarningToast(`Stopped at ${name}. ${getErrorMessage(failure.error)}`);
      } else {
        selectedIds.clear();
      }
      onAuthorizationsChange();
    },
  });

  return (
    <ComparisonGroup
      title={`${formatNumber(changed.length)} with a changed name, role or expiry`}
      icon={IoSwapHorizontalOutline}
      people={changed.map((change) => ({
        id: change.authorization.id,
        name: change.authorization.rep_name,
        listDetails: () => describeChange(change),
      }))}
      selectedIds={selectedIds}
      isInitiallyOpen
    >
      <Button
        mb="md"
        variant="default"
        disabled={selectedChanges.length === 0 || isUpdating}
        loading={isPending}
        onClick={() => mutate(selectedChanges)}
      >
        {selectedChanges.length > 0
          ? `Apply ${formatCount(selectedChanges.length, 'change')}`
          : 'Select changes to apply'}
      </Button>
    </ComparisonGroup>
  );
}
