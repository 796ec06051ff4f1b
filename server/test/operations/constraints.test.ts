import { describe, expect, it } from 'vitest';
import { createAuthorization, createCompany, createUser } from '../support/index.ts';

const CHECK_VIOLATION = { cause: { code: '23514' } };

describe('the database constraints', () => {
  it.each([
    ['publicId', 'AU-0000-1111'],
    ['repName', 'M'],
    ['repName', 'x'.repeat(81)],
    ['repEmail', 'Maya@example.test'],
    ['role', 'Q'],
    ['role', 'x'.repeat(61)],
    ['revokeReason', 'x'.repeat(201)],
    ['expiresAt', new Date(0)],
  ])('refuse an authorization with an invalid %s', async (column, value) => {
    await expect(createAuthorization({ [column]: value })).rejects.toMatchObject(CHECK_VIOLATION);
  });

  it.each([
    ['name', 'C'],
    ['name', 'x'.repeat(101)],
    ['description', 'x'.repeat(501)],
  ])('refuse a company with an invalid %s', async (column, value) => {
    await expect(createCompany({ [column]: value })).rejects.toMatchObject(CHECK_VIOLATION);
  });

  it('refuse a user whose address is not in lower case', async () => {
    await expect(createUser({ email: 'Maya@example.test' })).rejects.toMatchObject(CHECK_VIOLATION);
  });
});
