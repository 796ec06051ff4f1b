import { describe, expect, it, vi } from 'vitest';
import {
  clock,
  context,
  countStatuses,
  createUser,
  dumpDatabase,
  expectError,
  listMail,
  readCode,
  request,
  requestSignInCode,
  runConcurrently,
  signInWithCode,
  skipRetryDelay,
  startInstance,
} from '../support/index.ts';

async function createUserWithCode() {
  const { email } = await createUser();
  return { email, code: await requestSignInCode(email) };
}

describe('a one-time code', () => {
  it('has six digits and appears in the subject and both bodies', async () => {
    const { email, code } = await createUserWithCode();

    expect(listMail(email)).toMatchObject([
      {
        subject: `${code} is your Sentby code`,
        text: expect.stringContaining(code),
        html: expect.stringContaining(code),
      },
    ]);
  });

  it('signs its user in', async () => {
    const { email, code } = await createUserWithCode();

    const response = await signInWithCode(email, code);

    expect(response.body.user.email).toBe(email);
  });

  it('is accepted with spaces, as pasted', async () => {
    const { email, code } = await createUserWithCode();

    const response = await signInWithCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('works once, even when sent concurrently', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await runConcurrently(5, () => signInWithCode(email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 4 });
  });

  it.each([
    [599, 200],
    [601, 400],
  ])('gets, after %i seconds, status %i', async (seconds, expectedStatus) => {
    const { email, code } = await createUserWithCode();

    clock.advanceTime({ seconds });

    expect((await signInWithCode(email, code)).status).toBe(expectedStatus);
  });

  it('is valid from its delivery when the mail was delayed', async () => {
    const { email } = await createUser();
    await request().post('/auth/otp/request').send({ email });
    clock.advanceTime({ minutes: 30 });

    const response = await signInWithCode(email, await readCode(email));

    expect(response.status).toBe(200);
  });

  it('is replaced by a newer code', async () => {
    const { email, code } = await createUserWithCode();

    await requestSignInCode(email);

    expectError(await signInWithCode(email, code), 400, 'invalid_code');
  });

  it('is the same when its job runs again', async () => {
    const { mailTransport } = context;
    const { sendMail } = mailTransport;
    vi.spyOn(mailTransport, 'sendMail').mockImplementationOnce(async (message) => {
      await sendMail(message);
      throw new Error('The acknowledgement was lost');
    });
    const { email, code } = await createUserWithCode();

    await skipRetryDelay();
    await readCode(email);

    expect(listMail(email).map(({ subject }) => subject.slice(0, 6))).toEqual([code, code]);
  });

  it.each(['ar-EG', 'fa-IR', 'ja-JP-u-nu-fullwide'])(
    'is accepted in the digits of %s',
    async (locale) => {
      const { email, code } = await createUserWithCode();
      const typedCode = code.replace(/\d/g, (digit) => Number(digit).toLocaleString(locale));

      expect((await signInWithCode(email, typedCode)).status).toBe(200);
    },
  );

  it('is refused for another address', async () => {
    const { code } = await createUserWithCode();
    const otherUser = await createUserWithCode();

    expectError(await signInWithCode(otherUser.email, code), 400, 'invalid_code');
  });

  it('is stored in no row, before or after delivery', async () => {
    const { email } = await createUser();
    await request().post('/auth/otp/request').send({ email });
    const dumpBeforeDelivery = await dumpDatabase();

    const code = await readCode(email);

    // The lookbehind skips the microseconds of timestamps.
    const codePattern = new RegExp(`(?<!\\.)\\b${code}\\b`);
    expect(dumpBeforeDelivery + (await dumpDatabase())).not.toMatch(codePattern);
  });

  it('is hashed with AUTH_SECRET as the key', async () => {
    const body = await createUserWithCode();
    const instance = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

    const response = await request({ instance }).post('/auth/otp/verify').send(body);

    expectError(response, 400, 'invalid_code');
  });
});
