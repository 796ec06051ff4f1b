import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createAuthorization,
  createCompany,
  expectError,
  FINAL_STATUSES,
  generateEmail,
  inbox,
  issueAuthorization,
  OPEN_STATUSES,
  runConcurrently,
  runQueuedJobs,
  TOMORROW,
} from '../support/index.ts';

function issueAgain({ company, repEmail, role }, fields = {}) {
  return issueAuthorization(company.admin, { rep_email: repEmail, role, ...fields });
}

describe('the duplicate rule', () => {
  it.each(OPEN_STATUSES)('refuses a duplicate while %s, and names the original', async (status) => {
    const original = await createAuthorization({ status, expiresAt: TOMORROW });

    const response = await issueAgain(original);

    expectError(response, 409, 'duplicate_authorization');
    expect(response.body.details).toEqual({ authorization_id: original.id });
  });

  it.each([
    ['Field Technician', ' FIELD  technician '],
    ['Électricien', 'e\u0301lectricien'],
    ['Монтажник', 'МОНТАЖНИК'],
  ])('treats the roles "%s" and "%s" as equal', async (role, typedRole) => {
    const original = await createAuthorization({ role });

    expectError(await issueAgain(original, { role: typedRole }), 409, 'duplicate_authorization');
  });

  it('ignores the case of the address', async () => {
    const original = await createAuthorization();

    const response = await issueAgain(original, { rep_email: original.repEmail.toUpperCase() });

    expectError(response, 409, 'duplicate_authorization');
  });

  it.each(FINAL_STATUSES)('allows a new authorization once the first is %s', async (status) => {
    const original = await createAuthorization({ status });

    expect((await issueAgain(original)).status).toBe(201);
  });

  it('allows another role for the same address', async () => {
    const original = await createAuthorization({ role: 'Field Technician' });

    expect((await issueAgain(original, { role: 'Surveyor' })).status).toBe(201);
  });

  it('allows another company to issue the same address and role', async () => {
    const original = await createAuthorization();

    expect((await issueAgain({ ...original, company: await createCompany() })).status).toBe(201);
  });

  it('makes one authorization and one email from 50 identical concurrent issues', async () => {
    const { admin } = await createCompany();
    const fields = { rep_email: generateEmail() };

    const responses = await runConcurrently(50, () => issueAuthorization(admin, fields));
    await runQueuedJobs();

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 49 });
    expect(inbox).toHaveLength(1);
  });
});
