import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createAdmin,
  createAuthorization,
  createCompany,
  expectError,
  FINAL_STATUSES,
  generateEmail,
  issueAuthorization,
  OPEN_STATUSES,
  runConcurrently,
} from '../support/index.ts';

async function createRoles(roleCount, columns = {}) {
  const person = { company: await createCompany(), repEmail: generateEmail() };
  await runConcurrently(roleCount, (index) =>
    createAuthorization({ ...person, ...columns, role: `Role ${index}` }),
  );
  return person;
}

describe('the limit of open authorizations for one company and address', () => {
  it.each(OPEN_STATUSES)('refuses another when 20 are %s', async (status) => {
    const { company, repEmail } = await createRoles(20, { status });

    const response = await issueAuthorization(company.admin, { rep_email: repEmail });

    expectError(response, 409, 'authorization_limit');
    expect(response.body.details).toEqual({ limit: 20 });
  });

  it.each(FINAL_STATUSES)('does not count those that are %s', async (status) => {
    const { company, repEmail } = await createRoles(20, { status });

    expect((await issueAuthorization(company.admin, { rep_email: repEmail })).status).toBe(201);
  });

  it('does not apply to another company', async () => {
    const { repEmail } = await createRoles(20);
    const { admin } = await createCompany();

    expect((await issueAuthorization(admin, { rep_email: repEmail })).status).toBe(201);
  });

  it('is exact when several admins issue at once', { repeats: 3 }, async () => {
    const { company, repEmail } = await createRoles(18);
    const admins = await runConcurrently(6, () => createAdmin(company));

    const responses = await Promise.all(
      admins.map((admin, index) =>
        issueAuthorization(admin, { rep_email: repEmail, role: `New ${index}` }),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 201: 2, 409: 4 });
  });
});
