import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { IoMailOutline } from 'react-icons/io5';
import { DialogForm } from '../../../components/DialogForm';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { formatCount } from '../../../lib/counts';
import { BulkDialog, type BulkActionProps, type BulkFormProps } from './BulkDialog';
import { resendInBulk } from './bulkService';
import { TargetList } from './TargetList';

function BulkResendForm({ targets, onOutcome }: BulkFormProps): ReactNode {
  const submission = useFormSubmission(useForm(), () => resendInBulk(targets).then(onOutcome));
  return (
    <DialogForm submission={submission} submitLabel="Resend">
      <Text c="dimmed">Only people who haven’t answered yet get the email again.</Text>
      <TargetList label="Who is affected" targets={targets} />
    </DialogForm>
  );
}

export function BulkResendDialog({ targets, ...props }: BulkActionProps): ReactNode {
  return (
    <BulkDialog
      {...props}
      title={`Resend ${formatCount(targets.length, 'email')}?`}
      icon={IoMailOutline}
      describeResult={(count) => `Sending ${formatCount(count, 'email')} again`}
      skipReason="that we emailed a moment ago, or whose status has changed"
      renderForm={(reportOutcome) => <BulkResendForm targets={targets} onOutcome={reportOutcome} />}
    />
  );
}
