import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createAuthorization,
  createAuthorizations,
  createCompany,
  createUser,
  fetchStatus,
  refreshSession,
  request,
  requestAs,
  requestSignInCode,
  revokeAuthorization,
  signInWithCode,
} from '../support/index.ts';

// The interleaving differs from run to run, so each race is repeated.
describe('concurrent changes', { repeats: 8 }, () => {
  it('ends revoked when an accept races a revoke', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });

    await Promise.all([
      requestAs(representative).post(`/authorizations/${authorization.id}/accept`),
      revokeAuthorization(authorization).expect(200),
    ]);

    expect(await fetchStatus(authorization)).toBe('revoked');
  });

  it('applies only one answer when an accept races a reject', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });

    const responses = await Promise.all([
      requestAs(representative).post(`/authorizations/${authorization.id}/accept`),
      requestAs(representative).post(`/authorizations/${authorization.id}/reject`),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
    expect(await fetchStatus(authorization)).toBe(responses[0].ok ? 'active' : 'rejected');
  });

  it("ends revoked when an accept races the account's deletion", async () => {
    const user = await createUser();
    const authorization = await createAuthorization({ repEmail: user.email });

    const [acceptResponse] = await Promise.all([
      requestAs(user).post(`/authorizations/${authorization.id}/accept`),
      requestAs(user).delete('/account').expect(204),
    ]);

    expect(acceptResponse.status).toBeLessThan(500);
    expect(await fetchStatus(authorization)).toBe('revoked');
  });

  it("leaves no session when a sign-in races the account's deletion", async () => {
    const user = await createUser();
    const code = await requestSignInCode(user.email);
    await createAuthorization({ repEmail: user.email });

    const [signInResponse] = await Promise.all([
      signInWithCode(user.email, code),
      requestAs(user).delete('/account').expect(204),
    ]);

    expect(signInResponse.status).toBeLessThan(500);
    expect((await refreshSession(signInResponse.body.refresh_token)).status).toBe(401);
  });

  it("deletes every authorization when a bulk revoke races the company's removal", async () => {
    const company = await createCompany();
    const authorizations = await createAuthorizations(200, { company });
    const ids = authorizations.map(({ id }) => id);

    const [revokeResponse] = await Promise.all([
      requestAs(company.admin).post('/company/bulk/revoke').send({ ids }),
      requestAs(company.admin).delete('/company').expect(204),
    ]);

    expect(revokeResponse.status).toBeOneOf([200, 404]);
    expect((await request().get(`/verify/${authorizations[0].publicId}`)).status).toBe(404);
  });
});
