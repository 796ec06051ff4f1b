import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FormSubmission } from '../hooks/useFormSubmission';
import type { Tone } from '../theme/colors';
import { DialogActions } from './DialogActions';
import { ErrorNotice } from './ErrorNotice';

interface DialogFormProps {
  submission: FormSubmission;
  submitLabel: string;
  tone?: Tone;
  onCancel: () => void;
  children: ReactNode;
}

export function DialogForm({
  submission,
  submitLabel,
  tone,
  onCancel,
  children,
}: DialogFormProps): ReactNode {
  return (
    <form onSubmit={submission.submit}>
      <Stack>
        {children}
        <ErrorNotice error={submission.error} />
        <DialogActions>
          <Button variant="default" onClick={onCancel}>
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
