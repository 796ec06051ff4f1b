import type { ErrorBody } from './types';

export type ApiErrorCode =
  | ErrorBody['code']
  | 'network_error'
  | 'timeout'
  // A response that the API did not write, such as a proxy's error page.
  | 'unexpected_response'
  // A change got no response, and may have been applied.
  | 'unknown_outcome'
  // An emailed code was refused after an attempt with an unknown outcome.
  | 'used_code';

type ApiErrorDetails = {
  fieldErrors?: ErrorBody['field_errors'];
  retryAfterSeconds?: number;
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: NonNullable<ErrorBody['field_errors']>;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = details.fieldErrors ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}
