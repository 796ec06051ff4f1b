import { Button, Text } from '@mantine/core';
import { useDisclosure, useSet } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoExitOutline, IoHelpCircleOutline } from 'react-icons/io5';
import { formatCount, formatNumber } from '../../../lib/counts';
import { BulkRevokeDialog } from '../../authorizations/bulk/BulkRevokeDialog';
import type { ComparedAuthorization, ComparisonProps } from '../types';
import { ComparisonGroup, type ListedPerson } from './ComparisonGroup';

function createPerson({ id, rep_name, rep_email, role }: ComparedAuthorization): ListedPerson {
  return { id, name: rep_name, listDetails: () => [`${role} · ${rep_email}`] };
}

/** The people who have left and those who are not in the file, who can be revoked together. */
export function Leavers({
  comparison: { left, missing, missing_count },
  isUpdating,
  onAuthorizationsChange,
}: ComparisonProps): ReactNode {
  const selectedIds = useSet<string>();
  const [isOpen, { open, close }] = useDisclosure();
  const targets = [...left, ...missing].filter(({ id }) => selectedIds.has(id));

  return (
    <>
      <ComparisonGroup
        title={`${formatNumber(left.length)} marked as left but still authorized`}
        icon={IoExitOutline}
        people={left.map(createPerson)}
        selectedIds={selectedIds}
        isInitiallyOpen
      />
      <ComparisonGroup
        title={`${formatNumber(missing_count)} authorized but not in this file`}
        icon={IoHelpCircleOutline}
        people={missing.map(createPerson)}
        selectedIds={selectedIds}
      >
        <Text size="xs" c="dimmed" mb="sm">
          {missing.length < missing_count &&
            `These are the first ${formatNumber(missing.length)}. `}
          If this file covers only part of your team, leave them as they are.
        </Text>
      </ComparisonGroup>
      {(left.length > 0 || targets.length > 0) && (
        <Button
          mb={4}
          variant="outline"
          color="danger"
          disabled={targets.length === 0 || isUpdating}
          onClick={open}
        >
          {targets.length > 0
            ? `Revoke ${formatCount(targets.length, 'authorization')}`
            : 'Select people to revoke'}
        </Button>
      )}
      <BulkRevokeDialog
        isOpen={isOpen}
        targets={targets}
        onClose={close}
        onDone={onAuthorizationsChange}
      />
    </>
  );
}
