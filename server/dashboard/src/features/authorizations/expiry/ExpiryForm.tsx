import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { Authorization } from '../../../api/types';
import { DialogForm } from '../../../components/DialogForm';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { showSuccessToast } from '../../../lib/toasts';
import { editAuthorization } from '../authorizationService';
import { toExpiryValue, toTimestamp, validateRequiredExpiry, type ExpiryValue } from './expiry';
import { ExpiryChoice } from './ExpiryChoice';

interface ExpiryFormProps {
  authorization: Authorization;
  onClose: () => void;
}

export function ExpiryForm({ authorization, onClose }: ExpiryFormProps): ReactNode {
  const form = useForm<{ expires_at: ExpiryValue | null }>({
    initialValues: { expires_at: toExpiryValue(authorization.expires_at) },
    validate: { expires_at: validateRequiredExpiry },
  });
  const submission = useFormSubmission(form, async ({ expires_at }) => {
    // The inputs have no seconds, so sending an untouched value could still move the expiry.
    if (form.isDirty()) {
      await editAuthorization(authorization.id, { expires_at: toTimestamp(expires_at) });
      showSuccessToast('Expiry saved');
    }
    onClose();
  });

  return (
    <DialogForm submission={submission} submitLabel="Save expiry">
      <Text c="dimmed">The ID and card stay the same, and they don’t have to accept again.</Text>
      <ExpiryChoice {...form.getInputProps('expires_at')} />
    </DialogForm>
  );
}
