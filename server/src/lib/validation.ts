import type { z } from 'zod';
import { ApiError, fieldErrorCodeSchema, type FieldErrorCode, type FieldErrors } from './errors.ts';

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; fieldErrors: FieldErrors };

/** A refinement chooses its own code by using it as its message. */
function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_small' && issue.origin === 'string') return 'too_short';
  if (issue.code === 'too_big' && issue.origin !== 'number') return 'too_long';
  return fieldErrorCodeSchema.catch('invalid').parse(issue.message);
}

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { isValid: true, value: result.data };

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? 'body')] ??= getFieldErrorCode(issue);
  }
  return { isValid: false, fieldErrors };
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  const problems = Object.entries(fieldErrors).map(([field, code]) => `${field} (${code})`);
  return new ApiError('validation_failed', `Invalid ${problems.join(', ')}`, { fieldErrors });
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = validateInput(schema, input);
  if (!result.isValid) throw createValidationError(result.fieldErrors);
  return result.value;
}
