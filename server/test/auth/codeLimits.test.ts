import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { oneTimeCodes } from '../../src/database/schema/accounts.ts';
import {
  advanceRateLimitTime,
  countStatuses,
  createUser,
  database,
  generateClientIp,
  generateEmail,
  getWrongCode,
  refreshSession,
  request,
  requestSignInCode,
  runConcurrently,
  signInWithCode,
} from '../support/index.ts';

function sendWrongCodes(attemptCount, email, code = '', clientIp = undefined) {
  return runConcurrently(attemptCount, () => signInWithCode(email, getWrongCode(code), clientIp));
}

function requestCodeFromNewIp(path, email) {
  return request({ clientIp: generateClientIp() }).post(path).send({ email });
}

describe('attempts for one code', () => {
  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts, the right code gets %i', async (attemptCount, expectedStatus) => {
    const { email } = await createUser();
    const code = await requestSignInCode(email);

    await sendWrongCodes(attemptCount, email, code);

    expect((await signInWithCode(email, code)).status).toBe(expectedStatus);
  });

  it('compares only 5 of 19 concurrent attempts', async () => {
    const { id, email } = await createUser();

    await sendWrongCodes(19, email, await requestSignInCode(email));

    const rows = await database.select().from(oneTimeCodes).where(eq(oneTimeCodes.userId, id));
    expect(rows).toMatchObject([{ attemptCount: 5 }]);
  });

  it('gives a new code its own attempts', async () => {
    const { email } = await createUser();
    await sendWrongCodes(5, email, await requestSignInCode(email));

    const response = await signInWithCode(email, await requestSignInCode(email));

    expect(response.status).toBe(200);
  });
});

describe('code requests for one address', () => {
  it('allows 5, across sign-up, sign-in and client IPs', async () => {
    const email = generateEmail();

    const responses = await runConcurrently(8, (index) =>
      requestCodeFromNewIp(index % 2 ? '/auth/signup' : '/auth/otp/request', email),
    );

    expect(countStatuses(responses)).toEqual({ 202: 5, 429: 3 });
  });

  it.each([
    [55, 429],
    [60, 202],
  ])('after %i minutes, a sixth request gets %i', async (minutes, expectedStatus) => {
    const email = generateEmail();
    await runConcurrently(5, () => requestCodeFromNewIp('/auth/otp/request', email));

    await advanceRateLimitTime({ minutes });

    expect((await requestCodeFromNewIp('/auth/otp/request', email)).status).toBe(expectedStatus);
  });
});

describe('failed attempts for one address', () => {
  it.each([
    { failureCount: 19, hours: 0, expectedStatus: 200 },
    { failureCount: 20, hours: 23, expectedStatus: 429 },
    { failureCount: 20, hours: 24, expectedStatus: 200 },
  ])(
    'answers the right code with $expectedStatus, $hours hours after $failureCount failures',
    async ({ failureCount, hours, expectedStatus }) => {
      const { email } = await createUser();
      await sendWrongCodes(failureCount, email);
      await advanceRateLimitTime({ hours });

      const response = await signInWithCode(email, await requestSignInCode(email));

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('does not let one network lock the owner out', async () => {
    const { email } = await createUser();

    await sendWrongCodes(70, email, '', generateClientIp());

    expect((await signInWithCode(email, await requestSignInCode(email))).status).toBe(200);
  });

  it('refuses every network after 60 failures', async () => {
    const { email } = await createUser();

    for (let networkIndex = 0; networkIndex < 3; networkIndex++) {
      await sendWrongCodes(20, email, '', generateClientIp());
    }

    expect((await signInWithCode(email, await requestSignInCode(email))).status).toBe(429);
  });

  it('keeps existing sessions during a lockout', async () => {
    const user = await createUser();

    await sendWrongCodes(21, user.email);

    expect((await refreshSession(user.refreshToken)).status).toBe(200);
  });
});
