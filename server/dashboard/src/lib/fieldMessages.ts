import { ApiError, type ApiErrorCode } from '../api/apiError';
import type { FieldErrorCode } from '../api/types';
import { getErrorMessage } from './errorMessages';

type Messages = Partial<Record<FieldErrorCode, string>>;

export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_REASON_LENGTH = 200;

const DEFAULT_MESSAGES: Record<FieldErrorCode, string> = {
  required: 'Fill in this field.',
  invalid: 'This doesn’t look right. Check it and try again.',
  too_short: 'Use at least 2 characters.',
  too_long: 'This is too long.',
  forbidden_characters: 'This contains hidden characters. Type it instead of pasting it.',
  common_password: 'That password is too easy to guess. Try a few unrelated words.',
  in_past: 'Choose a date and time in the future.',
};

const EMAIL_MESSAGES: Messages = {
  required: 'Enter an email address.',
  invalid: 'Enter an email address like name@company.com.',
};

function describeMaxLength(maxLength: number): string {
  return `Use at most ${maxLength} characters.`;
}

const FIELD_MESSAGES: Record<string, Messages> = {
  email: EMAIL_MESSAGES,
  password: {
    required: 'Enter a password.',
    too_short: 'Use at least 8 characters.',
    too_long: describeMaxLength(128),
  },
  rep_name: { required: 'Enter their full name.', too_long: describeMaxLength(80) },
  rep_email: EMAIL_MESSAGES,
  role: { required: 'Enter their role.', too_long: describeMaxLength(60) },
  expires_at: { required: 'Choose a date.', invalid: 'Enter a complete, real date.' },
  reason: { too_long: describeMaxLength(MAX_REASON_LENGTH) },
  name: {
    required: 'Enter your company’s name.',
    invalid: 'Use at least one letter or digit.',
    too_long: describeMaxLength(100),
  },
  website: { invalid: 'Enter a web address like company.com.' },
  description: { too_long: describeMaxLength(MAX_DESCRIPTION_LENGTH) },
};

/** Errors that concern one field, although the API reports them for the whole request. */
const FIELDS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, string>> = {
  invalid_code: 'code',
  already_company_admin: 'email',
  duplicate_company_name: 'name',
};

export function getFieldMessage(field: string, code: FieldErrorCode): string {
  return FIELD_MESSAGES[field]?.[code] ?? DEFAULT_MESSAGES[code];
}

/** The message for each field that the server rejected, keyed by the API's field name. */
export function getFieldMessages(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) return {};
  const invalidField = FIELDS_BY_ERROR_CODE[error.code];
  if (invalidField) return { [invalidField]: getErrorMessage(error) };
  return Object.fromEntries(
    Object.entries(error.fieldErrors).map(([field, code]) => [field, getFieldMessage(field, code)]),
  );
}

/** A Mantine form rule. The server checks everything else about a value. */
export function validateRequired(value: string, _values: unknown, field: string): string | null {
  return value.trim() ? null : getFieldMessage(field, 'required');
}
