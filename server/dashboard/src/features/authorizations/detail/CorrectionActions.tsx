import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoCreateOutline, IoEyeOffOutline } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { Dialog } from '../../../components/Dialog';
import { useCompany } from '../../../hooks/useCompany';
import { restoreLostFocus } from '../focus';
import { DeclinePhotoForm } from '../photos/DeclinePhotoForm';
import { isOpenAuthorization } from '../statuses';
import { EditForm } from './EditForm';

/** Corrects what verifiers see: the name, role and photo. */
export function CorrectionActions({ authorization }: { authorization: Authorization }): ReactNode {
  const { suspension } = useCompany();
  const [openDialog, setOpenDialog] = useState<'edit' | 'photo'>();

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  return (
    <>
      {isOpenAuthorization(authorization) && !suspension && (
        <Group gap="xs">
          <Button
            size="xs"
            variant="default"
            leftSection={<IoCreateOutline size={16} />}
            onClick={() => setOpenDialog('edit')}
          >
            Edit name or role
          </Button>
          {authorization.rep_photo_url && (
            <Button
              size="xs"
              variant="default"
              leftSection={<IoEyeOffOutline size={16} />}
              onClick={() => setOpenDialog('photo')}
            >
              Decline photo
            </Button>
          )}
        </Group>
      )}
      <Dialog
        isOpen={openDialog === 'edit'}
        onClose={closeDialog}
        onClosed={restoreLostFocus}
        title="Edit name or role"
        icon={IoCreateOutline}
      >
        <EditForm authorization={authorization} onClose={closeDialog} />
      </Dialog>
      <Dialog
        isOpen={openDialog === 'photo'}
        onClose={closeDialog}
        onClosed={restoreLostFocus}
        title={`Decline ${authorization.rep_name}’s photo?`}
        icon={IoEyeOffOutline}
        tone="danger"
      >
        <DeclinePhotoForm authorization={authorization} onClose={closeDialog} />
      </Dialog>
    </>
  );
}
