import { describe, expect, it } from 'vitest';
import {
  createAdmin,
  createAuthorization,
  createCompany,
  hasMediaFile,
  expectError,
  fetchStatus,
  issueAuthorization,
  listMail,
  listQueuedJobs,
  request,
  requestAs,
  runQueuedJobs,
  uploadLogo,
} from '../support/index.ts';

function removeCompany({ admin }) {
  return requestAs(admin).delete('/company').expect(204);
}

describe('DELETE /company', () => {
  it("makes its authorizations' IDs answer 404", async () => {
    const authorization = await createAuthorization({ status: 'active' });
    await fetchStatus(authorization);

    await removeCompany(authorization.company);

    expectError(await request().get(`/verify/${authorization.publicId}`), 404, 'not_found');
  });

  it('deletes the logo file', async () => {
    const company = await createCompany();
    const { body } = await uploadLogo(company.admin);

    await removeCompany(company);

    expect(hasMediaFile(body.logo_url)).toBe(false);
  });

  it('leaves its admins signed in, without a company', async () => {
    const company = await createCompany();
    const otherAdmin = await createAdmin(company);

    await removeCompany(company);

    expectError(await requestAs(otherAdmin).get('/company'), 404, 'company_not_found');
  });

  it('discards its queued mail', async () => {
    const company = await createCompany();
    const { body } = await issueAuthorization(company.admin).expect(201);

    await removeCompany(company);
    await runQueuedJobs();

    expect(listMail(body.rep_email)).toEqual([]);
    expect(await listQueuedJobs()).toEqual([]);
  });

  it("keeps another company's authorizations", async () => {
    const authorization = await createAuthorization({ status: 'active' });

    await removeCompany(await createCompany());

    expect(await fetchStatus(authorization)).toBe('active');
  });
});
