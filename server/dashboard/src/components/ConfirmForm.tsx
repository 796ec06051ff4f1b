import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { matchesPhrase } from '../lib/phrases';
import { DialogForm } from './DialogForm';

interface ConfirmFormProps {
  submitLabel: string;
  /** Text that the user must type before the action runs. */
  phrase?: string;
  onConfirm: () => Promise<unknown>;
  children: ReactNode;
}

export function ConfirmForm({
  submitLabel,
  phrase = '',
  onConfirm,
  children,
}: ConfirmFormProps): ReactNode {
  const form = useForm({
    initialValues: { phrase: '' },
    validate: {
      phrase: (value) =>
        matchesPhrase(value, phrase) ? null : 'That doesn’t match. Type it as shown above.',
    },
  });
  const submission = useFormSubmission(form, onConfirm);

  return (
    <DialogForm submission={submission} submitLabel={submitLabel} tone="danger">
      <Text c="dimmed">{children}</Text>
      {phrase && (
        <TextInput
          label={`Type ${phrase} to confirm`}
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('phrase')}
        />
      )}
    </DialogForm>
  );
}
