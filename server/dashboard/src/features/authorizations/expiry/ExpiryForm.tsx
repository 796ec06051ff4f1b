import { Checkbox, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { DialogForm } from '../../../components/DialogForm';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { getFieldMessage } from '../../../lib/fieldMessages';
import { toExpiryValue, toTimestamp } from './expiry';
import { ExpiryInput } from './ExpiryInput';

interface ExpiryFormProps {
  currentExpiry?: string | null;
  onSave: (expiresAt: string | null) => Promise<void>;
  onClose: () => void;
}

export function ExpiryForm({ currentExpiry = null, onSave, onClose }: ExpiryFormProps): ReactNode {
  // Removing an expiry requires a checkbox, so that an empty date cannot do it by accident.
  const form = useForm({
    initialValues: { expires_at: toExpiryValue(currentExpiry), hasNoExpiry: false },
    validate: ({ expires_at, hasNoExpiry }) => ({
      expires_at: expires_at.date || hasNoExpiry ? null : getFieldMessage('expires_at', 'required'),
    }),
  });
  const submission = useFormSubmission(form, ({ expires_at, hasNoExpiry }) =>
    onSave(hasNoExpiry ? null : toTimestamp(expires_at)).then(onClose),
  );

  return (
    <DialogForm submission={submission} submitLabel="Save expiry">
      <Text c="dimmed">IDs and cards stay the same, and nobody has to accept again.</Text>
      {!form.values.hasNoExpiry && (
        <ExpiryInput label="Expiry date" {...form.getInputProps('expires_at')} />
      )}
      <Checkbox label="No end date" {...form.getInputProps('hasNoExpiry', { type: 'checkbox' })} />
    </DialogForm>
  );
}
