import { describe, expect, it } from 'vitest';
import {
  clock,
  createAdmin,
  createAuthorization,
  createCompany,
  expectError,
  generateEmail,
  getWrongCode,
  PASSWORD,
  readCode,
  refreshSession,
  request,
  requestAs,
  requestSignInCode,
  runConcurrently,
  signIn,
  signInWithCode,
  signInWithPassword,
  createUser,
} from '../support/index.ts';

async function createPasswordAdmin(company) {
  return signIn((company ?? (await createCompany())).admin, 'password');
}

async function requestCode(user) {
  await requestAs(user).post('/auth/reauthentication/request').expect(202);
  return readCode(user.email);
}

function verifyCode(user, code) {
  return requestAs(user).post('/auth/reauthentication/verify').send({ code });
}

function inviteAdmin(user) {
  return requestAs(user).post('/company/invitations').send({ email: generateEmail() });
}

describe.each([
  ['inviting an admin', inviteAdmin],
  [
    'removing another admin',
    async (admin, company) =>
      requestAs(admin).delete(`/company/admins/${(await createAdmin(company)).id}`),
  ],
  ['removing the company', (admin) => requestAs(admin).delete('/company')],
])('%s', (_description, sendRequest) => {
  it('is refused with a password alone', async () => {
    const company = await createCompany();

    const response = await sendRequest(await createPasswordAdmin(company), company);

    expectError(response, 403, 'reauthentication_required');
  });

  it('succeeds after an emailed code', async () => {
    const company = await createCompany();
    const admin = await createPasswordAdmin(company);

    await verifyCode(admin, await requestCode(admin)).expect(204);

    expect((await sendRequest(admin, company)).ok).toBe(true);
  });
});

describe('a session', () => {
  it('needs a code after POST /auth/login', async () => {
    const { email } = await createUser({ password: PASSWORD });
    const user = { accessToken: (await signInWithPassword(email, PASSWORD)).body.access_token };
    await requestAs(user).put('/company').send({ name: 'Birch Water' });

    expectError(await inviteAdmin(user), 403, 'reauthentication_required');
  });

  it.each([
    [9, 201],
    [11, 403],
  ])('that a code began %i minutes ago gets %i, even after a refresh', async (minutes, status) => {
    const { email } = (await createCompany()).admin;
    const { body: session } = await signInWithCode(email, await requestSignInCode(email));
    clock.advanceTime({ minutes });

    const { body } = await refreshSession(session.refresh_token);

    expect((await inviteAdmin({ accessToken: body.access_token })).status).toBe(status);
  });

  it("gains nothing from a code entered in the user's other session", async () => {
    const admin = await createPasswordAdmin();
    const otherSession = await signIn(admin, 'password');

    await verifyCode(admin, await requestCode(admin)).expect(204);

    expectError(await inviteAdmin(otherSession), 403, 'reauthentication_required');
  });

  it('needs no code to revoke', async () => {
    const { id, company } = await createAuthorization();
    const admin = await createPasswordAdmin(company);

    expect((await requestAs(admin).post(`/authorizations/${id}/revoke`)).status).toBe(200);
  });

  it('needs no code to leave the company', async () => {
    const admin = await signIn(await createAdmin(await createCompany()), 'password');

    expect((await requestAs(admin).delete(`/company/admins/${admin.id}`)).status).toBe(204);
  });
});

describe('a reauthentication code', () => {
  it('stops working after five wrong attempts', async () => {
    const admin = await createPasswordAdmin();
    const code = await requestCode(admin);

    await runConcurrently(5, () => verifyCode(admin, getWrongCode(code)).expect(400));

    expectError(await verifyCode(admin, code), 400, 'invalid_code');
  });

  it('signs nobody in', async () => {
    const admin = await createPasswordAdmin();

    expectError(await signInWithCode(admin.email, await requestCode(admin)), 400, 'invalid_code');
  });

  it('is not replaced by a sign-in code', async () => {
    const admin = await createPasswordAdmin();
    const code = await requestCode(admin);

    await requestSignInCode(admin.email);

    expect((await verifyCode(admin, code)).status).toBe(204);
  });

  it("works after a stranger has exhausted the public routes' limits", async () => {
    const admin = await createPasswordAdmin();
    await runConcurrently(6, () =>
      request().post('/auth/otp/request').send({ email: admin.email }),
    );
    await runConcurrently(21, () => signInWithCode(admin.email, '000000'));

    expect((await verifyCode(admin, await requestCode(admin))).status).toBe(204);
  });
});
