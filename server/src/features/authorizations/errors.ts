import type { EffectiveStatus } from '../../database/expressions.ts';
import { ApiError, type FieldErrors } from '../../lib/errors.ts';
import { createValidationError } from '../../lib/validation.ts';

export function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `The caller has no authorization with id ${id}`);
}

export function createTransitionError(action: string, status: EffectiveStatus): ApiError {
  return new ApiError('invalid_transition', `Cannot ${action} an authorization that is ${status}`);
}

export function createDuplicateError(duplicateId: string | undefined): ApiError {
  return new ApiError(
    'duplicate_authorization',
    'A pending or active authorization has the same rep_email and role',
    { details: { authorization_id: duplicateId } },
  );
}

export function getExpiryErrors(expiresAt: Date | null | undefined, now: Date): FieldErrors | null {
  return expiresAt && expiresAt <= now ? { expires_at: 'in_past' } : null;
}

export function assertFutureExpiry(expiresAt: Date | null | undefined, now: Date): void {
  const fieldErrors = getExpiryErrors(expiresAt, now);
  if (fieldErrors) throw createValidationError(fieldErrors);
}
