import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createAdmin,
  createAuthorization,
  createCompany,
  createUser,
  hasMediaFile,
  dumpDatabase,
  expectError,
  fetchStatus,
  FINAL_STATUSES,
  listEvents,
  listMail,
  OPEN_STATUSES,
  PASSWORD,
  refreshSession,
  request,
  requestAs,
  requestSignInCode,
  runQueuedJobs,
  signIn,
  signInWithPassword,
  uploadPhoto,
} from '../support/index.ts';

function deleteAccount(user) {
  return requestAs(user).delete('/account');
}

describe('DELETE /account', () => {
  it('ends every session', async () => {
    const user = await createUser();
    const otherSession = await signIn(user);

    await deleteAccount(user).expect(204);

    expectError(await requestAs(otherSession).get('/me'), 401, 'unauthenticated');
    expectError(await refreshSession(otherSession.refreshToken), 401, 'invalid_refresh_token');
  });

  it('makes sign-in fail', async () => {
    const user = await createUser({ password: PASSWORD });

    await deleteAccount(user);

    expectError(await signInWithPassword(user.email, PASSWORD), 401, 'invalid_credentials');
  });

  it.each(OPEN_STATUSES)('revokes an authorization that is %s, with a reason', async (status) => {
    const representative = await createUser();
    const { id, company } = await createAuthorization({ status, representative });

    await deleteAccount(representative);

    const response = await requestAs(company.admin).get(`/company/authorizations/${id}`);
    expect(response.body).toMatchObject({
      effective_status: 'revoked',
      revoke_reason: 'representative deleted account',
    });
    expect(await listEvents({ id })).toMatchObject([{ kind: 'revoked', actorUserId: null }]);
  });

  it('revokes an unclaimed authorization for the address', async () => {
    const user = await createUser();
    const authorization = await createAuthorization({ repEmail: user.email });

    await deleteAccount(user);

    expect(await fetchStatus(authorization)).toBe('revoked');
  });

  it.each(FINAL_STATUSES)('keeps the status %s', async (status) => {
    const representative = await createUser();
    const authorization = await createAuthorization({ status, representative });

    await deleteAccount(representative).expect(204);

    expect(await fetchStatus(authorization)).toBe(status);
  });

  it("keeps other people's authorizations", async () => {
    const authorization = await createAuthorization({ status: 'active' });

    await deleteAccount(await createAdmin(authorization.company)).expect(204);

    expect(await fetchStatus(authorization)).toBe('active');
  });

  it('deletes the photo file', async () => {
    const user = await createUser();
    const { body } = await uploadPhoto(user);

    await deleteAccount(user);

    expect(hasMediaFile(body.photo_url)).toBe(false);
  });

  it('leaves no session, code, claim or actor link with the user ID', async () => {
    const user = await createUser();
    const { id } = await createAuthorization({ repEmail: user.email });
    await requestAs(user).post(`/authorizations/${id}/accept`).expect(200);
    await requestSignInCode(user.email);

    await deleteAccount(user);

    const dump = await dumpDatabase();
    expect(dump).toContain(id);
    expect(dump).not.toContain(user.id);
  });

  it('leaves no queued mail or invitation with the address', async () => {
    const user = await createUser();
    const { admin } = await createCompany();
    await requestAs(admin).post('/company/invitations').send({ email: user.email }).expect(201);
    await request().post('/auth/otp/request').send({ email: user.email }).expect(202);

    await deleteAccount(user);

    expect(await dumpDatabase()).not.toContain(user.email);
  });

  it('keeps the queued mail of an address that starts with the deleted one', async () => {
    const user = await createUser({ email: 'maya@mail.example' });
    await request().post('/auth/signup').send({ email: 'maya@mail.example.test' });

    await deleteAccount(user);
    await runQueuedJobs();

    expect(listMail('maya@mail.example.test')).toHaveLength(1);
  });

  it.each([...OPEN_STATUSES, ...FINAL_STATUSES])(
    'hides an authorization that was %s from a later account at the address',
    async (status) => {
      const representative = await createUser();
      await createAuthorization({ status, representative });
      await deleteAccount(representative);
      const { id } = await createAuthorization({ repEmail: representative.email });

      const laterUser = await createUser({ email: representative.email });

      expect((await requestAs(laterUser).get('/authorizations')).body.items).toMatchObject([
        { id },
      ]);
    },
  );

  it('still lets a later account at the address claim its authorizations', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });
    await deleteAccount(representative);

    const laterUser = await createUser({ email: representative.email });

    expect((await listEvents(authorization)).at(-1)).toMatchObject({
      kind: 'claimed',
      actorUserId: laterUser.id,
    });
  });

  it("changes nothing for a company's last admin", async () => {
    const { admin } = await createCompany();
    const authorization = await createAuthorization({ status: 'active', representative: admin });

    const response = await deleteAccount(admin);

    expectError(response, 409, 'last_company_admin');
    expect(await fetchStatus(authorization)).toBe('active');
  });

  it('succeeds once the last admin has removed the company', async () => {
    const { admin } = await createCompany();
    await requestAs(admin).delete('/company');

    expect((await deleteAccount(admin)).status).toBe(204);
  });

  it('keeps one of two admins who delete their accounts at once', async () => {
    const company = await createCompany();
    const admins = [company.admin, await createAdmin(company)];

    const responses = await Promise.all(admins.map(deleteAccount));

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
  });
});
