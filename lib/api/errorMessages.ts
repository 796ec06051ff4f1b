import { ApiError, hasErrorCode, type ApiErrorCode } from './apiError';

const CONNECTION_MESSAGE = 'Can’t reach Sentby. Check your connection and try again.';
const FALLBACK_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: CONNECTION_MESSAGE,
  timeout: CONNECTION_MESSAGE,
  unknown_outcome: 'No answer, but this may have worked. Check your connection and try again.',
  invalid_credentials: 'Wrong email or password. Try again, or sign in with a code.',
  invalid_code: 'That code is wrong or has expired. Check the latest email, or send a new code.',
  used_code: 'That code is wrong, or your earlier try used it up. Check it, or send a new code.',
  server_busy: 'Sentby is very busy right now. Try again in a moment.',
  payload_too_large: 'That photo is too large. Choose another one.',
  unsupported_image: 'That photo couldn’t be read. Choose another one.',
  last_company_admin:
    'You’re the last admin of a company. Remove the company in the Sentby dashboard first, or add another admin.',
};

/** Returns the user-facing message for `error`, including the next step. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  if (error.code === 'rate_limited') {
    return `Too many attempts. Try again ${formatRetryDelay(error.retryAfterSeconds)}.`;
  }
  return MESSAGES[error.code] ?? FALLBACK_MESSAGE;
}

/** A password lockout does not block signing in with a code. */
export function getPasswordErrorMessage(error: unknown): string {
  const message = getErrorMessage(error);
  return hasErrorCode(error, 'rate_limited')
    ? `${message} You can still sign in with a code.`
    : message;
}

/** Of the requests that save a profile, only the photo upload has a rate limit. */
export function getProfileErrorMessage(error: unknown): string {
  return error instanceof ApiError && error.code === 'rate_limited'
    ? `You’ve uploaded a lot of photos. Try again ${formatRetryDelay(error.retryAfterSeconds)}.`
    : getErrorMessage(error);
}

export function formatRetryDelay(seconds = 0): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return 'in a minute';
  return minutes <= 60 ? `in ${minutes} minutes` : `in ${Math.ceil(minutes / 60)} hours`;
}
