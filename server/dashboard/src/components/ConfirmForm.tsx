import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { runOrRequestCode } from '../api/reauthentication';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { matchesPhrase } from '../lib/phrases';
import { ReauthenticationForm } from './code/ReauthenticationForm';
import { DialogForm } from './DialogForm';

interface ConfirmFormProps {
  submitLabel: string;
  /** Text that the user must type before the action runs. */
  phrase?: string;
  onConfirm: () => Promise<unknown>;
  children: ReactNode;
}

/** Continues with an emailed code when the server requires one for `onConfirm`. */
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
  // Stored as it was confirmed, since a refetch during the code step can change `onConfirm`.
  const [confirmedAction, setConfirmedAction] = useState<{ run: () => Promise<unknown> }>();
  const submission = useFormSubmission(form, () =>
    runOrRequestCode(onConfirm, () => setConfirmedAction({ run: onConfirm })),
  );

  if (confirmedAction) {
    return (
      <ReauthenticationForm
        submitLabel={submitLabel}
        tone="danger"
        onVerified={confirmedAction.run}
      />
    );
  }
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
