import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/accounts.ts';
import {
  countStatuses,
  createUser,
  database,
  generateEmail,
  listMail,
  PASSWORD,
  request,
  runQueuedJobs,
} from '../support/index.ts';

describe('account privacy', () => {
  it.each([
    ['/auth/signup', 202],
    ['/auth/otp/request', 202],
    ['/auth/otp/verify', 400],
    ['/auth/confirm-email', 400],
    ['/auth/reset-password', 400],
    ['/auth/login', 401],
  ])('answers alike for known and unknown addresses on %s', async (path, expectedStatus) => {
    const { email } = await createUser({ password: PASSWORD });
    const knownBody = { email, code: '123456', password: 'a-wrong-password' };
    const unknownBody = { ...knownBody, email: generateEmail() };

    const knownResponse = await request().post(path).send(knownBody);
    const unknownResponse = await request().post(path).send(unknownBody);

    expect(countStatuses([knownResponse, unknownResponse])).toEqual({ [expectedStatus]: 2 });
    expect(unknownResponse.text).toBe(knownResponse.text);
  });

  it('tells the owner by email, without a code, that the account exists', async () => {
    const { email } = await createUser();

    await request().post('/auth/signup').send({ email });
    await runQueuedJobs();

    const [mail] = listMail(email);
    expect(mail.text).toContain('You already have an account');
    expect(mail.text).not.toMatch(/\d{6}/);
  });

  it('tells the owner by email, without a code, that no account exists', async () => {
    const email = generateEmail();

    await request().post('/auth/otp/request').send({ email });
    await runQueuedJobs();

    const [mail] = listMail(email);
    expect(mail.text).toContain('No account for this address');
    expect(mail.text).not.toMatch(/\d{6}/);
  });

  it.each(['/auth/otp/request', '/auth/otp/verify', '/auth/login'])(
    'creates no account on %s',
    async (path) => {
      const email = generateEmail();

      await request().post(path).send({ email, code: '123456', password: PASSWORD });
      await runQueuedJobs();

      expect(await database.$count(users, eq(users.email, email))).toBe(0);
    },
  );
});
