import { ApiError, type ApiErrorCode } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessages';

/** Keyed by the API's field names and field error codes, so both validations use the same messages. */
export const FIELD_MESSAGES = {
  email: {
    required: 'Enter your work email.',
    invalid: 'Enter an email like name@company.com.',
  },
  password: {
    required: 'Enter your password.',
    too_short: 'Use at least 8 characters.',
    too_long: 'Use at most 128 characters.',
    common_password: 'That password is too easy to guess. Try a few unrelated words.',
  },
  code: { invalid: 'Enter all 6 digits.' },
  display_name: {
    required: 'Enter your name.',
    too_long: 'Use at most 80 characters.',
    forbidden_characters: 'This name contains a hidden character. Clear it and type it again.',
  },
};

const FIELDS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, string>> = {
  invalid_credentials: 'password',
  invalid_code: 'code',
};

type FieldError = { field: string; message: string };

/** Returns null when `error` is about the request as a whole. */
export function findFieldError(error: unknown): FieldError | null {
  if (!(error instanceof ApiError)) return null;
  const impliedField = FIELDS_BY_ERROR_CODE[error.code];
  if (impliedField) return { field: impliedField, message: getErrorMessage(error) };

  const [field, code] = Object.entries(error.fieldErrors)[0] ?? [];
  if (!field || !code) return null;
  const messages: Record<string, Record<string, string>> = FIELD_MESSAGES;
  return { field, message: messages[field]?.[code] ?? 'Check this and try again.' };
}
