import { describe, expect, it, vi } from 'vitest';
import {
  context,
  createCompany,
  expectAbsentFromLogs,
  generateEmail,
  issueAuthorization,
  logLines,
  PASSWORD,
  refreshSession,
  request,
  requestAs,
  requestSignUpCode,
  signInWithCode,
} from '../support/index.ts';

describe('the log', () => {
  it('has one line with the route pattern for each request', async () => {
    await request().get('/verify/AU-ZZZZ-ZZZZ');

    expect(logLines.map((line) => JSON.parse(line))).toEqual([
      {
        level: 30,
        method: 'GET',
        route: '/verify/:publicId',
        status: 404,
        duration_ms: expect.any(Number),
      },
    ]);
  });

  it('holds no address, password, code or token of a sign-up', async () => {
    const email = generateEmail();
    const code = await requestSignUpCode(email, PASSWORD);

    const { body } = await signInWithCode(email, code);
    await requestAs({ accessToken: body.access_token }).get('/me');
    await refreshSession(body.refresh_token);

    expectAbsentFromLogs(email, PASSWORD, code, body.access_token, body.refresh_token);
  });

  it.each(['/company/authorizations?search=Okafor', '/unknown/Okafor', '/verify/Okafor%E0'])(
    'holds no name from the URL %s',
    async (url) => {
      await requestAs((await createCompany()).admin).get(url);

      expectAbsentFromLogs('Okafor');
    },
  );

  it('holds no part of a malformed body', async () => {
    await request().post('/auth/login').type('json').send(`{"password": ${PASSWORD}}`);

    expectAbsentFromLogs(PASSWORD);
  });

  it('holds the SQLSTATE of a failed query, but none of its parameters', async () => {
    const { admin } = await createCompany();
    vi.spyOn(context, 'generatePublicId').mockReturnValue('violates the check constraint');

    await issueAuthorization(admin, { rep_name: 'Okafor', rep_email: 'maya@example.test' });

    expect(logLines.join('')).toContain('"code":"23514"');
    expectAbsentFromLogs('Okafor', 'maya@example.test');
  });

  it("holds a programming error's message", async () => {
    const { admin } = await createCompany();
    vi.spyOn(context, 'generatePublicId').mockImplementation(() => {
      throw new TypeError('alphabet is not iterable');
    });

    await issueAuthorization(admin);

    expect(logLines.join('')).toContain('alphabet is not iterable');
  });
});
