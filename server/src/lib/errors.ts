import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  ambiguous_date_order: 400,
  missing_columns: 400,
  empty_file: 400,
  malformed_csv: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  reauthentication_required: 403,
  company_suspended: 403,
  domain_suspended: 403,
  not_found: 404,
  company_not_found: 404,
  route_not_found: 404,
  duplicate_authorization: 409,
  authorization_limit: 409,
  duplicate_company_name: 409,
  version_conflict: 409,
  photo_changed: 409,
  invalid_transition: 409,
  last_company_admin: 409,
  already_company_admin: 409,
  website_required: 409,
  payload_too_large: 413,
  too_many_rows: 413,
  unsupported_image: 415,
  unsupported_spreadsheet: 415,
  dns_record_not_found: 422,
  dns_record_mismatch: 422,
  dns_unavailable: 422,
  rate_limited: 429,
  resend_cooldown: 429,
  daily_email_limit: 429,
  internal_error: 500,
  database_unavailable: 503,
  media_unavailable: 503,
  server_busy: 503,
  mail_delayed: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const fieldErrorCodeSchema = z
  .enum([
    'required',
    'invalid',
    'too_short',
    'too_long',
    'forbidden_characters',
    'common_password',
    'in_past',
  ])
  .meta({ id: 'FieldErrorCode' });

export const fieldErrorsSchema = z.record(z.string(), fieldErrorCodeSchema);

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string().meta({ description: 'For developers. Clients word the code themselves.' }),
    field_errors: fieldErrorsSchema.optional(),
    details: z
      .object({
        authorization_id: z.uuid(),
        limit: z.int(),
        side_limit: z.int().meta({ description: "An image's maximum width and height in pixels." }),
        remaining: z.int(),
        columns: z.array(z.string()),
        value: z.string(),
        row_number: z.int(),
        support_email: z.string(),
      })
      .partial()
      .optional(),
  })
  .meta({ id: 'ErrorBody' });

export type FieldErrorCode = z.output<typeof fieldErrorCodeSchema>;
export type FieldErrors = z.output<typeof fieldErrorsSchema>;
export type ErrorBody = z.output<typeof errorBodySchema>;

interface ApiErrorOptions extends ErrorOptions {
  fieldErrors?: FieldErrors;
  details?: ErrorBody['details'];
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors?: FieldErrors;
  readonly details?: ErrorBody['details'];
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fieldErrors = options.fieldErrors;
    this.details = options.details;
    if (options.retryAfterMs !== undefined) {
      this.retryAfterSeconds = Math.max(1, Math.ceil(options.retryAfterMs / 1000));
    }
  }
}
