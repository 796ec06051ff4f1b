import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoBan, IoCalendarOutline, IoRefresh } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { Dialog } from '../../../components/Dialog';
import { useCompany } from '../../../hooks/useCompany';
import { showSuccessToast } from '../../../lib/toasts';
import { revokeAuthorization } from '../authorizationService';
import { ExpiryForm } from '../expiry/ExpiryForm';
import { restoreLostFocus } from '../focus';
import { usePageDialogs } from '../pageDialogs';
import { RevokeForm } from '../RevokeForm';
import { isOpenAuthorization } from '../statuses';

/** The dialogs stay mounted in every status, so that a concurrent change cannot close one. */
export function DetailActions({ authorization }: { authorization: Authorization }): ReactNode {
  const { suspension } = useCompany();
  const { openIssueDialog } = usePageDialogs();
  const [openDialog, setOpenDialog] = useState<'expiry' | 'revoke'>();
  const isOpen = isOpenAuthorization(authorization);
  const subject = `${authorization.rep_name}’s authorization`;

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  async function submitRevocation(reason: string): Promise<void> {
    await revokeAuthorization(authorization.id, reason);
    showSuccessToast('Authorization revoked');
    closeDialog();
  }

  return (
    <>
      {!isOpen && !suspension && (
        <Button leftSection={<IoRefresh />} onClick={() => openIssueDialog(authorization)}>
          Issue again
        </Button>
      )}
      {isOpen && !suspension && (
        <Button
          variant="default"
          leftSection={<IoCalendarOutline size={18} />}
          onClick={() => setOpenDialog('expiry')}
        >
          Change expiry
        </Button>
      )}
      {isOpen && (
        <Button
          variant="outline"
          color="danger"
          leftSection={<IoBan size={18} />}
          onClick={() => setOpenDialog('revoke')}
        >
          Revoke
        </Button>
      )}
      <Dialog
        isOpen={openDialog === 'expiry'}
        onClose={closeDialog}
        onClosed={restoreLostFocus}
        title={`Change the expiry of ${subject}`}
        icon={IoCalendarOutline}
      >
        <ExpiryForm authorization={authorization} onClose={closeDialog} />
      </Dialog>
      <Dialog
        isOpen={openDialog === 'revoke'}
        onClose={closeDialog}
        onClosed={restoreLostFocus}
        title={`Revoke ${subject}?`}
        icon={IoBan}
        tone="danger"
      >
        <RevokeForm onRevoke={submitRevocation} />
      </Dialog>
    </>
  );
}
