import { Button } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoBan, IoCalendarOutline, IoMailOutline } from 'react-icons/io5';
import { useCompany } from '../../../hooks/useCompany';
import type { BulkActionProps } from '../bulk/BulkDialog';
import { BulkExpiryDialog } from '../bulk/BulkExpiryDialog';
import { BulkResendDialog } from '../bulk/BulkResendDialog';
import { BulkRevokeDialog } from '../bulk/BulkRevokeDialog';
import type { BulkTarget } from '../bulk/bulkService';
import { SELECT_ALL_MUTATION_KEY } from './SelectAllButton';
import type { Selection } from './useSelection';

type BulkAction = 'resend' | 'expiry' | 'revoke';

export function BulkActions({ selection }: { selection: Selection }): ReactNode {
  const { suspension } = useCompany();
  const [openAction, setOpenAction] = useState<BulkAction>();
  // The selection must not grow while a dialog shows it.
  const isSelectingAll = useIsMutating({ mutationKey: SELECT_ALL_MUTATION_KEY }) > 0;
  const pendingTargets = selection.targets.filter(
    (target) => target.effective_status === 'pending',
  );

  function getDialogProps(action: BulkAction, targets: BulkTarget[]): BulkActionProps {
    return {
      isOpen: openAction === action,
      targets,
      onClose: () => setOpenAction(undefined),
      onDone: ({ failed }) => {
        selection.removeTargets(targets);
        selection.addTargets(failed);
      },
    };
  }

  return (
    <>
      {!suspension && pendingTargets.length > 0 && (
        <Button
          variant="default"
          leftSection={<IoMailOutline size={18} />}
          disabled={isSelectingAll}
          onClick={() => setOpenAction('resend')}
        >
          Resend
        </Button>
      )}
      {!suspension && (
        <Button
          variant="default"
          leftSection={<IoCalendarOutline size={18} />}
          disabled={isSelectingAll}
          onClick={() => setOpenAction('expiry')}
        >
          Change expiry
        </Button>
      )}
      <Button
        variant="outline"
        color="danger"
        leftSection={<IoBan size={18} />}
        disabled={isSelectingAll}
        onClick={() => setOpenAction('revoke')}
      >
        Revoke
      </Button>
      <BulkResendDialog {...getDialogProps('resend', pendingTargets)} />
      <BulkExpiryDialog {...getDialogProps('expiry', selection.targets)} />
      <BulkRevokeDialog {...getDialogProps('revoke', selection.targets)} />
    </>
  );
}
