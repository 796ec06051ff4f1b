import { Anchor } from '@mantine/core';
import { useForm, type FormErrors } from '@mantine/form';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { hasErrorCode } from '../../../api/apiError';
import type { Authorization } from '../../../api/types';
import { DialogForm } from '../../../components/DialogForm';
import { EmailField } from '../../../components/EmailField';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { getErrorMessage } from '../../../lib/errorMessages';
import { getFieldMessages, validateRequired } from '../../../lib/fieldMessages';
import { issueAuthorization, type Representative } from '../authorizationService';
import { toTimestamp, validateRequiredExpiry, type ExpiryValue } from '../expiry/expiry';
import { ExpiryChoice } from '../expiry/ExpiryChoice';
import { ExpiryInput } from '../expiry/ExpiryInput';
import { NameField, RoleField } from '../representativeFields';

export interface IssueValues extends Representative {
  expires_at: ExpiryValue | null;
}

interface IssueFormProps {
  initialValues: IssueValues;
  /** Requires a date or "No end date", instead of taking an empty date for the latter. */
  isExpiryRequired: boolean;
  onIssued: (authorization: Authorization) => void;
  onClose: () => void;
}

function validateOptionalExpiry(value: ExpiryValue | null): string | null {
  return value?.time && !value.date ? 'Choose a date for this time.' : null;
}

export function IssueForm({
  initialValues,
  isExpiryRequired,
  onIssued,
  onClose,
}: IssueFormProps): ReactNode {
  const form = useForm<IssueValues>({
    initialValues,
    validate: {
      rep_name: validateRequired,
      rep_email: validateRequired,
      role: validateRequired,
      expires_at: isExpiryRequired ? validateRequiredExpiry : validateOptionalExpiry,
    },
  });

  function getFieldErrors(error: unknown): FormErrors {
    if (hasErrorCode(error, 'authorization_limit')) return { rep_email: getErrorMessage(error) };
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
      <NameField autoFocus data-autofocus {...form.getInputProps('rep_name')} />
      <EmailField {...form.getInputProps('rep_email')} />
      <RoleField {...form.getInputProps('role')} />
      {isExpiryRequired ? (
        <ExpiryChoice {...form.getInputProps('expires_at')} />
      ) : (
        <ExpiryInput label="Expiry date (optional)" {...form.getInputProps('expires_at')} />
      )}
    </DialogForm>
  );
}
