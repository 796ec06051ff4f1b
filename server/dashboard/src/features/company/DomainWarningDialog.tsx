import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoShieldOutline } from 'react-icons/io5';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';

interface DomainWarningDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DomainWarningDialog({
  isOpen,
  onConfirm,
  onClose,
}: DomainWarningDialogProps): ReactNode {
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title="Lose your confirmation?"
      icon={IoShieldOutline}
      tone="danger"
    >
      <Stack>
        <Text c="dimmed">
          Changing the website removes its confirmation. People who check will see “Company not
          confirmed” until you confirm a new one. Your check link stops working, also on leaflets
          and QR codes that you’ve already printed.
        </Text>
        <DialogActions>
          <Button variant="default" data-autofocus onClick={onClose}>
            Keep editing
          </Button>
          <Button color="danger" onClick={() => onConfirm()}>
            Change website
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
