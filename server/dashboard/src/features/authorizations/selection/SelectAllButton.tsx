import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { StatusCounts } from '../../../api/types';
import { formatNumber } from '../../../lib/counts';
import { showErrorToast, showWarningToast } from '../../../lib/toasts';
import { fetchOpenIds } from '../authorizationService';
import { OPEN_STATUSES } from '../statuses';
import type { Filters } from '../useFilters';
import type { Selection } from './useSelection';

interface SelectAllButtonProps {
  selection: Selection;
  filters: Filters;
  counts: StatusCounts;
}

export function SelectAllButton({ selection, filters, counts }: SelectAllButtonProps): ReactNode {
  const openCount = OPEN_STATUSES.filter(
    (status) => !filters.status || status === filters.status,
  ).reduce((sum, status) => sum + counts[status], 0);

  async function selectAllMatches(): Promise<void> {
    const { ids, is_truncated } = await fetchOpenIds(filters);
    selection.replaceIds(ids);
    if (is_truncated) {
      showWarningToast(
        `Only ${formatNumber(ids.length)} can be selected at once. Use the search to reach the rest.`,
      );
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: selectAllMatches,
    onError: showErrorToast,
  });

  if (selection.ids.size >= openCount) return null;
  return (
    <Button variant="subtle" px="sm" loading={isPending} onClick={() => mutate()}>
      Select all {formatNumber(openCount)}
    </Button>
  );
}
