import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoBan, IoCalendarOutline } from 'react-icons/io5';
import { Dialog } from '../../components/Dialog';
import { ExpiryForm } from './expiry/ExpiryForm';
import { RevokeForm } from './RevokeForm';

interface EditActionsProps {
  /** Completes the dialogs' titles, as in "3 authorizations". */
  subject: string;
  currentExpiry?: string | null;
  onChangeExpiry: (expiresAt: string | null) => Promise<void>;
  onRevoke: (reason: string) => Promise<void>;
}

/** Change expiry and Revoke, for one authorization or for a selection. */
export function EditActions({
  subject,
  currentExpiry,
  onChangeExpiry,
  onRevoke,
}: EditActionsProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'expiry' | 'revoke'>();

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  return (
    <>
      <Button
        variant="default"
        leftSection={<IoCalendarOutline size={18} />}
        onClick={() => setOpenDialog('expiry')}
      >
        Change expiry
      </Button>
      <Button
        variant="outline"
        color="danger"
        leftSection={<IoBan size={18} />}
        onClick={() => setOpenDialog('revoke')}
      >
        Revoke
      </Button>
      <Dialog
        isOpen={openDialog === 'expiry'}
        onClose={closeDialog}
        title={`Change the expiry of ${subject}`}
        icon={IoCalendarOutline}
      >
        <ExpiryForm currentExpiry={currentExpiry} onSave={onChangeExpiry} onClose={closeDialog} />
      </Dialog>
      <Dialog
        isOpen={openDialog === 'revoke'}
        onClose={closeDialog}
        title={`Revoke ${subject}?`}
        icon={IoBan}
        tone="danger"
      >
        <RevokeForm onRevoke={onRevoke} onClose={closeDialog} />
      </Dialog>
    </>
  );
}
