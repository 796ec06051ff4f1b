import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { ErrorCode, FieldErrors } from '../../src/lib/errors.ts';
import { logLines } from './logger.ts';

export function expectError(response: Response, status: number, code: ErrorCode): void {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

export function expectFieldErrors(response: Response, fieldErrors: FieldErrors): void {
  expectError(response, 400, 'validation_failed');
  expect(response.body.field_errors).toEqual(fieldErrors);
}

export function expectAbsentFromLogs(...values: string[]): void {
  expect(logLines).not.toEqual([]);
  for (const value of values) expect(logLines.join('')).not.toContain(value);
}
