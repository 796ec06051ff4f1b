import { Checkbox, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { IoCalendarOutline, IoInformationCircleOutline } from 'react-icons/io5';
import { DialogForm } from '../../../components/DialogForm';
import { Notice } from '../../../components/Notice';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { formatCount, formatNumber } from '../../../lib/counts';
import {
  EMPTY_EXPIRY,
  isShortening,
  toTimestamp,
  validateRequiredExpiry,
  type ExpiryValue,
} from '../expiry/expiry';
import { ExpiryChoice } from '../expiry/ExpiryChoice';
import { BulkDialog, type BulkActionProps, type BulkFormProps } from './BulkDialog';
import { changeExpiryInBulk } from './bulkService';
import { TargetList } from './TargetList';

interface BulkExpiryValues {
  expires_at: ExpiryValue | null;
  allowsShortening: boolean;
}

function BulkExpiryForm({ targets, onOutcome }: BulkFormProps): ReactNode {
  const form = useForm<BulkExpiryValues>({
    initialValues: { expires_at: EMPTY_EXPIRY, allowsShortening: false },
    validate: { expires_at: validateRequiredExpiry },
  });
  // The consent to shorten covers one date, since another date affects other people.
  form.watch('expires_at', () => form.setFieldValue('allowsShortening', false));

  const { allowsShortening } = form.values;
  const expiresAt = toTimestamp(form.values.expires_at);
  const laterTargets = targets.filter((target) => isShortening(target.expires_at, expiresAt));
  const affectedTargets = targets.filter(
    (target) => allowsShortening || !isShortening(target.expires_at, expiresAt),
  );
  const change = { expires_at: expiresAt, extend_only: !allowsShortening };
  const submission = useFormSubmission(form, () =>
    changeExpiryInBulk(targets, change).then(onOutcome),
  );

  return (
    <DialogForm
      submission={submission}
      submitLabel={allowsShortening ? 'Save and shorten' : 'Renew'}
      tone={allowsShortening ? 'danger' : undefined}
    >
      <Text c="dimmed">Renewing only extends. IDs and cards stay the same.</Text>
      <ExpiryChoice {...form.getInputProps('expires_at')} />
      {laterTargets.length > 0 && (
        <Notice tone={allowsShortening ? 'warning' : 'primary'} icon={IoInformationCircleOutline}>
          {formatNumber(laterTargets.length)} with a later expiry or no end date will{' '}
          {allowsShortening ? 'end sooner' : 'stay unchanged'}.
          <Checkbox
            label="Shorten to this date as well"
            mt="xs"
            {...form.getInputProps('allowsShortening', { type: 'checkbox' })}
          />
        </Notice>
      )}
      {affectedTargets.length > 0 && (
        <Stack gap={6}>
          <Text fw={600}>{formatCount(affectedTargets.length, 'authorization')} will change</Text>
          <TargetList label="Who is affected" targets={affectedTargets} />
        </Stack>
      )}
    </DialogForm>
  );
}

export function BulkExpiryDialog({ targets, ...props }: BulkActionProps): ReactNode {
  return (
    <BulkDialog
      {...props}
      title={`Change the expiry of ${formatCount(targets.length, 'authorization')}`}
      icon={IoCalendarOutline}
      describeResult={(count) => `Changed the expiry of ${formatCount(count, 'authorization')}`}
      skipReason="with nothing to extend, or whose status changed after you selected them"
      renderForm={(reportOutcome) => <BulkExpiryForm targets={targets} onOutcome={reportOutcome} />}
    />
  );
}
