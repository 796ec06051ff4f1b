import { describe, expect, it } from 'vitest';
import { dailyEmailCounts } from '../../src/database/schema/limits.ts';
import { getUtcDay } from '../../src/lib/time.ts';
import {
  clock,
  countStatuses,
  createAuthorization,
  createCompany,
  database,
  dumpDatabase,
  expectError,
  generateEmail,
  inbox,
  issueAuthorization,
  NOW,
  ONE_DAY_AGO,
  requestAs,
  revokeAuthorization,
  runConcurrently,
  runQueuedJobs,
  signIn,
} from '../support/index.ts';

async function createCompanyWithEmailCount(emailCount, columns = {}) {
  const company = await createCompany(columns);
  const values = { userId: company.admin.id, day: getUtcDay(NOW), emailCount };
  await database.insert(dailyEmailCounts).values(values);
  return company;
}

describe('the daily email limit', () => {
  it.each([
    { limit: 500, domainVerifiedAt: null },
    { limit: 50_000, domainVerifiedAt: ONE_DAY_AGO },
  ])(
    'is $limit when domainVerifiedAt is $domainVerifiedAt',
    async ({ limit, domainVerifiedAt }) => {
      const columns = { domain: 'cedar.example', domainVerifiedAt };
      const { admin } = await createCompanyWithEmailCount(limit - 1, columns);
      await issueAuthorization(admin).expect(201);

      const response = await issueAuthorization(admin);

      expectError(response, 429, 'daily_email_limit');
      expect(response.body.details).toEqual({ limit, remaining: 0 });
    },
  );

  it('counts issues, resends and invitations together', async () => {
    const { admin } = await createCompanyWithEmailCount(497);
    const { body } = await issueAuthorization(admin).expect(201);
    await requestAs(admin).post(`/company/authorizations/${body.id}/resend`).expect(200);
    await requestAs(admin)
      .post('/company/invitations')
      .send({ email: generateEmail() })
      .expect(201);

    expectError(await issueAuthorization(admin), 429, 'daily_email_limit');
  });

  it('is exact for concurrent issues', async () => {
    const { admin } = await createCompanyWithEmailCount(497);

    const responses = await runConcurrently(10, () => issueAuthorization(admin));

    expect(countStatuses(responses)).toEqual({ 201: 3, 429: 7 });
  });

  it('stores neither the authorization nor the email of a refused issue', async () => {
    const { admin } = await createCompanyWithEmailCount(500);

    await issueAuthorization(admin, { rep_email: 'refused@example.test' }).expect(429);

    expect(await dumpDatabase()).not.toContain('refused@example.test');
  });

  it('does not count a refused duplicate', async () => {
    const company = await createCompanyWithEmailCount(499);
    const { repEmail, role } = await createAuthorization({ company });

    await issueAuthorization(company.admin, { rep_email: repEmail, role }).expect(409);

    expect((await issueAuthorization(company.admin)).status).toBe(201);
  });

  it('resets after Retry-After', async () => {
    const { admin } = await createCompanyWithEmailCount(500);
    const refusal = await issueAuthorization(admin).expect(429);

    clock.advanceTime({ seconds: Number(refusal.headers['retry-after']) });

    expect((await issueAuthorization(await signIn(admin))).status).toBe(201);
  });

  it('does not reset when the admin creates a new company', async () => {
    const { admin } = await createCompanyWithEmailCount(500);

    await requestAs(admin).delete('/company').expect(204);
    await requestAs(admin).put('/company').send({ name: 'Birch Water' });

    expectError(await issueAuthorization(admin), 429, 'daily_email_limit');
  });

  it('never limits revoking or its email', async () => {
    const company = await createCompanyWithEmailCount(500);

    await revokeAuthorization(await createAuthorization({ company })).expect(200);
    await runQueuedJobs();

    expect(inbox).toHaveLength(1);
  });
});
