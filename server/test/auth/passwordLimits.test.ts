import { like } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { rateLimits } from '../../src/database/schema/limits.ts';
import { AUTH_REQUEST_LIMIT } from '../../src/features/auth/limits.ts';
import {
  advanceRateLimitTime,
  countStatuses,
  createUser,
  database,
  expectError,
  generateClientIp,
  generateEmail,
  PASSWORD,
  refreshSession,
  request,
  requestSignInCode,
  runConcurrently,
  signInWithPassword,
} from '../support/index.ts';

function sendWrongPasswords(attemptCount, email, clientIp = undefined) {
  return runConcurrently(attemptCount, () => signInWithPassword(email, 'wrong', clientIp));
}

describe('password failures for one address and IP', () => {
  it('checks exactly 10 of 15 concurrent attempts', async () => {
    const { email } = await createUser({ password: PASSWORD });

    const responses = await sendWrongPasswords(15, email);

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 5 });
  });

  it.each([
    [13, 429],
    [15, 200],
  ])('%i minutes after 10 failures, the right password gets %i', async (minutes, status) => {
    const { email } = await createUser({ password: PASSWORD });
    await sendWrongPasswords(10, email);

    await advanceRateLimitTime({ minutes });

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(status);
  });

  it('does not count successful sign-ins', async () => {
    const { email } = await createUser({ password: PASSWORD });
    await sendWrongPasswords(9, email);

    await signInWithPassword(email, PASSWORD).expect(200);

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });

  it('does not let one IP lock the owner out', async () => {
    const { email } = await createUser({ password: PASSWORD });

    await sendWrongPasswords(110, email, generateClientIp());

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });

  it('does not affect another address behind the same IP', async () => {
    const { email } = await createUser({ password: PASSWORD });

    await sendWrongPasswords(10, generateEmail());

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });

  it('keeps existing sessions during a lockout', async () => {
    const user = await createUser({ password: PASSWORD });

    await sendWrongPasswords(11, user.email);

    expect((await refreshSession(user.refreshToken)).status).toBe(200);
  });
});

describe('100 password failures for one address', () => {
  async function createLockedOutUser() {
    const { email } = await createUser({ password: PASSWORD });
    const clientIps = Array.from({ length: 10 }, generateClientIp);
    for (const clientIp of clientIps) await sendWrongPasswords(10, email, clientIp);
    return { email, clientIps };
  }

  it('lock every IP out', async () => {
    const { email } = await createLockedOutUser();

    expectError(await signInWithPassword(email, PASSWORD), 429, 'rate_limited');
  });

  it('do not count against the password that a reset has set', async () => {
    const { email, clientIps } = await createLockedOutUser();
    const body = { email, code: await requestSignInCode(email), password: 'amber-lantern-57' };

    await request().post('/auth/reset-password').send(body).expect(200);

    expect((await signInWithPassword(email, body.password, clientIps[0])).status).toBe(200);
  });
});

describe('auth requests from one IP', () => {
  function signUp() {
    return request().post('/auth/signup').send({ email: generateEmail() });
  }

  async function exhaustLimit() {
    const { name, maxCount } = AUTH_REQUEST_LIMIT;
    await signUp();
    await database
      .update(rateLimits)
      .set({ points: maxCount })
      .where(like(rateLimits.key, `${name}:%`));
  }

  it('lets an office of 200 people sign up', async () => {
    const responses = [];
    while (responses.length < 200) responses.push(...(await runConcurrently(10, signUp)));

    expect(countStatuses(responses)).toEqual({ 202: 200 });
  });

  it('refuses requests above the limit', async () => {
    await exhaustLimit();

    expectError(await signUp(), 429, 'rate_limited');
  });

  it('still refreshes sessions above the limit', async () => {
    const user = await createUser();
    await exhaustLimit();

    expect((await refreshSession(user.refreshToken)).status).toBe(200);
  });
});
