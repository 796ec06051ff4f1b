import { Anchor, Autocomplete, TextInput } from '@mantine/core';
import { useForm, type FormErrors } from '@mantine/form';
import type { ReactNode } from 'react';
import { IoBriefcaseOutline, IoPersonOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { hasErrorCode } from '../../../api/apiError';
import type { Authorization } from '../../../api/types';
import { DialogForm } from '../../../components/DialogForm';
import { EmailField } from '../../../components/EmailField';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { getErrorMessage } from '../../../lib/errorMessages';
import { getFieldMessages, validateRequired } from '../../../lib/fieldMessages';
import { issueAuthorization, type Representative } from '../authorizationService';
import { toTimestamp, type ExpiryValue } from '../expiry/expiry';
import { ExpiryInput } from '../expiry/ExpiryInput';
import { useRoles } from '../queries';

export interface IssueValues extends Representative {
  expires_at: ExpiryValue;
}

interface IssueFormProps {
  initialValues: IssueValues;
  onIssued: (authorization: Authorization) => void;
  onClose: () => void;
}

export function IssueForm({ initialValues, onIssued, onClose }: IssueFormProps): ReactNode {
  const roles = useRoles();
  const form = useForm<IssueValues>({
    initialValues,
    validate: {
      rep_name: validateRequired,
      rep_email: validateRequired,
      role: validateRequired,
      expires_at: ({ date, time }) => (time && !date ? 'Choose a date for this time.' : null),
    },
  });

  function getFieldErrors(error: unknown): FormErrors {
    if (!hasErrorCode(error, 'duplicate_authorization')) return getFieldMessages(error);
    const existingId = error.details.authorization_id;
    return {
      rep_email: (
        <>
          {getErrorMessage(error)}{' '}
          {existingId && (
            <Anchor
              component={Link}
              to={`/authorizations/${existingId}`}
              size="xs"
              underline="always"
              onClick={onClose}
            >
              View the existing one
            </Anchor>
          )}
        </>
      ),
    };
  }

  const submission = useFormSubmission(
    form,
    (values) =>
      issueAuthorization({ ...values, expires_at: toTimestamp(values.expires_at) }).then(onIssued),
    getFieldErrors,
  );

  return (
    <DialogForm submission={submission} submitLabel="Issue and email">
      <TextInput
        label="Full name"
        description="As on their photo ID. People who check will see this name."
        autoComplete="off"
        autoFocus
        data-autofocus
        leftSection={<IoPersonOutline />}
        {...form.getInputProps('rep_name')}
      />
      <EmailField {...form.getInputProps('rep_email')} />
      <Autocomplete
        label="Role"
        data={roles}
        limit={4}
        leftSection={<IoBriefcaseOutline />}
        {...form.getInputProps('role')}
      />
      <ExpiryInput label="Expiry date (optional)" {...form.getInputProps('expires_at')} />
    </DialogForm>
  );
}
