import type { ErrorBody } from './types';

export type ApiErrorCode =
  ErrorBody['code'] | 'network_error' | 'unknown_outcome' | 'unexpected_response';

type ApiErrorBody = Omit<ErrorBody, 'code'> & { code: ApiErrorCode };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: NonNullable<ErrorBody['field_errors']>;
  readonly details: NonNullable<ErrorBody['details']>;
  readonly retryAfterSeconds: number | undefined;

  constructor(body: ApiErrorBody, retryAfterSeconds?: number) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.field_errors ?? {};
    this.details = body.details ?? {};
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
