import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';

export function UnsavedChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactNode {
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
      title="Leave without saving?"
      icon={IoCreateOutline}
    >
      <Stack>
        <Text c="dimmed">The company details that you entered haven’t been saved.</Text>
        <DialogActions>
          <Button variant="default" onClick={blocker.proceed}>
            Leave
          </Button>
          <Button data-autofocus onClick={blocker.reset}>
            Keep editing
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
