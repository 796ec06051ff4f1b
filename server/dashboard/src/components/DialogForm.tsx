import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FormSubmission } from '../hooks/useFormSubmission';
import type { Tone } from '../theme/colors';
import { DialogActions } from './DialogActions';
import { useDialogGuard } from './dialogContext';

interface DialogFormProps {
  submission: FormSubmission;
  submitLabel: string;
  tone?: Tone;
  children: ReactNode;
}

export function DialogForm({
  submission,
  submitLabel,
  tone,
  children,
}: DialogFormProps): ReactNode {
  const requestClose = useDialogGuard(submission);
  return (
    <form onSubmit={submission.submit}>
      <Stack>
        {children}
        <DialogActions error={submission.error}>
          <Button variant="default" disabled={submission.isPending} onClick={requestClose}>
            Cancel
          </Button>
          <Button type="submit" color={tone} loading={submission.isPending}>
            {submitLabel}
          </Button>
        </DialogActions>
      </Stack>
    </form>
  );
}
