import { describe, expect, it, vi } from 'vitest';
import {
  context,
  createCompany,
  createUser,
  expectError,
  expectFieldErrors,
  issueAuthorization,
  request,
  requestAs,
} from '../support/index.ts';

describe('error responses', () => {
  it('have a code, a message and the field errors', async () => {
    const response = await request().post('/auth/signup').send({ email: 'maya' });

    expect(response.body).toEqual({
      code: 'validation_failed',
      message: expect.stringContaining('email'),
      field_errors: { email: 'invalid' },
    });
  });

  it.each(['/unknown', '/verify', '/media/', '/media/photos/unknown.jpg'])(
    'distinguish the unknown path %s from an unknown ID',
    async (path) => {
      expectError(await request().get(path), 404, 'route_not_found');
    },
  );

  it('report malformed JSON as validation_failed', async () => {
    const response = await request().post('/auth/signup').type('json').send('{"email":');

    expectError(response, 400, 'validation_failed');
  });

  it('report a malformed UUID as validation_failed', async () => {
    const response = await requestAs(await createUser()).post('/authorizations/42/accept');

    expectFieldErrors(response, { id: 'invalid' });
  });

  it('report an oversized body as payload_too_large', async () => {
    const response = await request()
      .post('/auth/signup')
      .send({ email: 'x'.repeat(2_000_000) });

    expectError(response, 413, 'payload_too_large');
  });

  it('omit the cause of an unexpected error', async () => {
    vi.spyOn(context, 'generatePublicId').mockImplementation(() => {
      throw new Error('Internal detail');
    });

    const response = await issueAuthorization((await createCompany()).admin);

    expectError(response, 500, 'internal_error');
    expect(response.text).not.toContain('Internal detail');
  });
});
