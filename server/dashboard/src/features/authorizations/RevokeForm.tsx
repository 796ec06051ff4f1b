import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { CountedTextarea } from '../../components/CountedTextarea';
import { DialogForm } from '../../components/DialogForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { MAX_REASON_LENGTH } from '../../lib/fieldMessages';

interface RevokeFormProps {
  onRevoke: (reason: string) => Promise<void>;
  /** Who is affected, where the title does not name them. */
  children?: ReactNode;
}

export function RevokeForm({ onRevoke, children }: RevokeFormProps): ReactNode {
  const form = useForm({ initialValues: { reason: '' } });
  const submission = useFormSubmission(form, ({ reason }) => onRevoke(reason));

  return (
    <DialogForm submission={submission} submitLabel="Revoke" tone="danger">
      <Text c="dimmed">
        Every check will show Revoked from now on, and we’ll email whoever loses their
        authorization. This can’t be undone.
      </Text>
      {children}
      <CountedTextarea
        label="Reason (optional)"
        description="Only your admins see the reason."
        characterLimit={MAX_REASON_LENGTH}
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </DialogForm>
  );
}
