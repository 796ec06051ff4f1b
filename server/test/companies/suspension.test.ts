import { describe, expect, it } from 'vitest';
import {
  createAdmin,
  createAuthorization,
  createCompany,
  createUser,
  createVerifiedCompany,
  environment,
  expectError,
  fetchEmailStatus,
  fetchStatus,
  generateEmail,
  issueAuthorization,
  request,
  requestAs,
  revokeAuthorization,
  runQueuedJobs,
  runScheduledTask,
  TOMORROW,
  uploadLogo,
} from '../support/index.ts';
import { deliverMailTo, publishAndVerifyDomain, runOperator, saveCompany } from './steps.ts';

const REASON = 'Imitates another company';

async function createSuspendedCompany(columns) {
  const company = await createVerifiedCompany(columns);
  const representative = await createUser();
  const authorization = await createAuthorization({ status: 'active', company, representative });
  await runOperator('suspend', company.id, REASON);
  return { ...company, representative, authorization };
}

describe('a suspended company', () => {
  it.each(['/verify/:id', '/verify/:id/company', '/check?id=:id'])(
    'answers 404 at %s',
    async (path) => {
      const { authorization } = await createSuspendedCompany();

      expect((await request().get(path.replace(':id', authorization.publicId))).status).toBe(404);
    },
  );

  it("has no cards in its representatives' lists", async () => {
    const { representative } = await createSuspendedCompany();

    expect((await requestAs(representative).get('/authorizations')).body.items).toEqual([]);
  });

  it('sends none of its queued issue mail', async () => {
    const company = await createCompany();
    const { body } = await issueAuthorization(company.admin).expect(201);

    await runOperator('suspend', company.id, REASON);

    expect(await deliverMailTo(body.rep_email)).toEqual([]);
  });

  it('leaves its name to others', async () => {
    const { name } = await createSuspendedCompany();

    expect((await saveCompany(await createUser(), { name })).status).toBe(200);
  });

  it('blocks its confirmed domain, also after the record is removed', async () => {
    const { domain } = await createSuspendedCompany();
    await runScheduledTask('recheck_domains');
    const { admin } = await createCompany({ domain });

    expectError(await publishAndVerifyDomain(admin), 403, 'domain_suspended');
  });

  it.each([
    ['login.', 403],
    ['other-', 200],
  ])('answers the confirmation of its domain after "%s" with %i', async (prefix, status) => {
    const { domain } = await createSuspendedCompany();
    const { admin } = await createCompany({ domain: prefix + domain });

    expect((await publishAndVerifyDomain(admin)).status).toBe(status);
  });

  it('does not block a domain that it entered but never confirmed', async () => {
    const { domain } = await createSuspendedCompany({ domainVerifiedAt: null });
    const { admin } = await createCompany({ domain });

    expect((await publishAndVerifyDomain(admin)).status).toBe(200);
  });

  it('has working cards again after a restore', async () => {
    const { id, authorization } = await createSuspendedCompany();

    await runOperator('restore', id);

    expect(await fetchStatus(authorization)).toBe('active');
  });

  it('is reported to the operator at a restore when another company took its name', async () => {
    const { id, name } = await createSuspendedCompany();
    const otherCompany = await createCompany({ name });

    await runOperator('restore', id);

    expect((await deliverMailTo(environment.SUPPORT_EMAIL))[0].text).toContain(otherCompany.id);
  });

  it('shows its dropped issue mail as failed, so that it can be resent after a restore', async () => {
    const { id, admin } = await createCompany();
    const { body } = await issueAuthorization(admin).expect(201);

    await runOperator('suspend', id, REASON);
    await runQueuedJobs();

    expect(await fetchEmailStatus(admin, body.id)).toBe('failed');
  });
});

describe("a suspended company's admin", () => {
  it('sees the reason', async () => {
    const { admin } = await createSuspendedCompany();

    const { body } = await requestAs(admin).get('/company');

    expect(body.suspension).toEqual({ reason: REASON, support_email: environment.SUPPORT_EMAIL });
  });

  it('is emailed the reason once', async () => {
    const { id, admin } = await createSuspendedCompany();

    await runOperator('suspend', id, REASON);

    expect(await deliverMailTo(admin.email)).toMatchObject([
      { text: expect.stringContaining(REASON) },
    ]);
  });

  it.each([
    ['issue', ({ admin }) => issueAuthorization(admin)],
    ['import', ({ admin }) => requestAs(admin).post('/company/imports')],
    [
      'change an expiry',
      ({ admin, authorization }) =>
        requestAs(admin)
          .patch(`/company/authorizations/${authorization.id}`)
          .send({ expires_at: TOMORROW }),
    ],
    ['edit the profile', ({ admin }) => saveCompany(admin, { name: 'Birch Water' })],
    ['change the logo', ({ admin }) => uploadLogo(admin)],
    [
      'invite',
      ({ admin }) => requestAs(admin).post('/company/invitations').send({ email: generateEmail() }),
    ],
    [
      'remove another admin',
      async (company) =>
        requestAs(company.admin).delete(`/company/admins/${(await createAdmin(company)).id}`),
    ],
    ['remove the company', ({ admin }) => requestAs(admin).delete('/company')],
  ])('cannot %s', async (_description, sendRequest) => {
    expectError(await sendRequest(await createSuspendedCompany()), 403, 'company_suspended');
  });

  it('can revoke', async () => {
    const { authorization } = await createSuspendedCompany();

    expect((await revokeAuthorization(authorization)).body.effective_status).toBe('revoked');
  });

  it('can delete their account as its last admin, which keeps the company', async () => {
    const { id, admin } = await createSuspendedCompany();

    await requestAs(admin).delete('/account').expect(204);

    expect(await runOperator('find', id)).toMatchObject([{ company_id: id, admins: [] }]);
  });
});
