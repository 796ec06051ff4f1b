import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface UnsavedChangesDialogProps {
  hasChanges: boolean;
  title: string;
  stayLabel: string;
  /** Says what leaving would discard. */
  children: ReactNode;
}

export function UnsavedChangesDialog({
  hasChanges,
  title,
  stayLabel,
  children,
}: UnsavedChangesDialogProps): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      hasChanges && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload((event) => {
    if (hasChanges) event.preventDefault();
  });

  return (
    <Dialog
      isOpen={blocker.state === 'blocked'}
      onClose={() => blocker.reset?.()}
      title={title}
      icon={IoCreateOutline}
    >
      <Stack>
        <Text c="dimmed">{children}</Text>
        <DialogActions>
          <Button variant="default" onClick={blocker.proceed}>
            Leave
          </Button>
          <Button data-autofocus onClick={blocker.reset}>
            {stayLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
