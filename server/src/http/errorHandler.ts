import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/client.ts';
import { describeErrorForLog, getErrorCode } from '../lib/errorDetails.ts';
import { ApiError, type ErrorBody } from '../lib/errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const EXCLUSION_VIOLATION = '23P01';

// Express and its body parser report a malformed request as an error with a 4xx status.
const requestErrorSchema = z.object({ status: z.int().min(400).max(499) });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.status === 413) {
    return new ApiError('payload_too_large', 'The request body is too large');
  }
  if (requestError) {
    return new ApiError('validation_failed', 'The request URL or body is malformed');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable', { cause: error });
  }
  if (getErrorCode(error) === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'A concurrent request deleted the resource');
  }
  if (getErrorCode(error) === EXCLUSION_VIOLATION) {
    return new ApiError('duplicate_authorization', 'A concurrent request issued a duplicate');
  }
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}

function sendJsonError(response: Response, error: ApiError): void {
  const { code, message, fieldErrors, details } = error;
  response.json({ code, message, field_errors: fieldErrors, details } satisfies ErrorBody);
}

/** Sets the status and headers for any thrown value. `sendBody` lets a page answer in HTML. */
export function createErrorHandler(
  logger: Logger,
  sendBody: (response: Response, error: ApiError) => void = sendJsonError,
): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const apiError = toApiError(error);
    if (apiError.status >= 500) logger.error({ error: describeErrorForLog(error) }, apiError.code);

    if (response.headersSent) {
      // A partial download must not look complete.
      response.destroy();
      return;
    }
    if (apiError.retryAfterSeconds) response.setHeader('Retry-After', apiError.retryAfterSeconds);
    sendBody(response.status(apiError.status), apiError);
  };
}
