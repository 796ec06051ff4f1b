import { describe, expect, it } from 'vitest';
import {
  createUser,
  expectError,
  generateEmail,
  getWrongCode,
  listMail,
  PASSWORD,
  readCode,
  request,
  requestSignInCode,
  requestSignUpCode,
  runQueuedJobs,
  signInWithCode,
  signInWithPassword,
} from '../support/index.ts';

const OTHER_PASSWORD = 'chosen-by-someone-else';

function confirmEmail(body) {
  return request().post('/auth/confirm-email').send(body);
}

describe('sign-up', () => {
  it('returns a session when the emailed code confirms the address', async () => {
    const email = generateEmail();
    const code = await requestSignUpCode(email, PASSWORD);

    const response = await confirmEmail({ email, code, password: PASSWORD });

    expect(response.body).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      user: { id: expect.any(String), email, display_name: null, photo_url: null },
    });
  });

  it('stores the password that arrives with the code', async () => {
    const email = generateEmail();
    const code = await requestSignUpCode(email, PASSWORD);

    await confirmEmail({ email, code, password: PASSWORD });

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });

  it('refuses a wrong code', async () => {
    const email = generateEmail();
    const code = await requestSignUpCode(email);

    const response = await confirmEmail({ email, code: getWrongCode(code) });

    expectError(response, 400, 'invalid_code');
  });

  it('creates a code-only account without a password', async () => {
    const email = generateEmail();
    await confirmEmail({ email, code: await requestSignUpCode(email) }).expect(200);

    const response = await signInWithCode(email, await requestSignInCode(email));

    expect(response.status).toBe(200);
  });

  it('trims and lower-cases the address', async () => {
    await request().post('/auth/signup').send({ email: ' Maya.Okafor@Example.TEST ' });
    const code = await readCode('maya.okafor@example.test');

    const response = await confirmEmail({ email: 'MAYA.OKAFOR@example.test', code });

    expect(response.body.user.email).toBe('maya.okafor@example.test');
  });

  it('gives an unconfirmed account no password', async () => {
    const email = generateEmail();
    await requestSignUpCode(email, PASSWORD);

    const response = await signInWithPassword(email, PASSWORD);

    expectError(response, 401, 'invalid_credentials');
  });

  it('confirms an unconfirmed account on a code sign-in', async () => {
    const email = generateEmail();
    await requestSignUpCode(email);
    await signInWithCode(email, await requestSignInCode(email)).expect(200);

    await request().post('/auth/signup').send({ email });
    await runQueuedJobs();

    expect(listMail(email).at(-1).subject).toBe('You already have a Sentby account');
  });

  it.each(['/auth/confirm-email', '/auth/otp/verify'])(
    "discards the password of someone else's earlier sign-up when the owner uses %s",
    async (path) => {
      const email = generateEmail();
      await requestSignUpCode(email, OTHER_PASSWORD);
      const code = await requestSignUpCode(email);

      await request().post(path).send({ email, code }).expect(200);

      expectError(await signInWithPassword(email, OTHER_PASSWORD), 401, 'invalid_credentials');
    },
  );

  it('never changes the password of a confirmed account', async () => {
    const { email } = await createUser({ password: PASSWORD });

    await request().post('/auth/signup').send({ email, password: OTHER_PASSWORD });
    await confirmEmail({ email, code: await requestSignInCode(email), password: OTHER_PASSWORD });

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });
});

describe('an address with misplaced dots', () => {
  it('cannot sign up', async () => {
    const response = await request()
      .post('/auth/signup')
      .send({ email: 'tom..ashby@larch.example' });

    expect(response.body.field_errors).toEqual({ email: 'invalid' });
  });

  it('still signs in to an account that exists', async () => {
    const { email } = await createUser({ email: 'nora..quill@larch.example', password: PASSWORD });

    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });
});
