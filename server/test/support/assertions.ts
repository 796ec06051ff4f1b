import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { ErrorCode, FieldErrors } from '../../src/http/errors.ts';

export function expectError(response: Response, status: number, code: ErrorCode): void {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

export function expectFieldErrors(response: Response, fieldErrors: FieldErrors): void {
  expectError(response, 400, 'validation_failed');
  expect(response.body.field_errors).toEqual(fieldErrors);
}
