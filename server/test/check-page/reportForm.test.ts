import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { reports } from '../../src/database/schema/reports.ts';
import {
  context,
  createAuthorization,
  database,
  request,
  runConcurrently,
} from '../support/index.ts';
import { createConfirmedCompany } from './confirmedCompany.ts';

const COMPANY_REASONS = ['identity_mismatch', 'misconduct'];
const OPERATOR_REASONS = ['fake_company', 'offensive_content'];

function submitForm(fields, pagePath = '/check') {
  return request()
    .post(`${pagePath}/reports`)
    .set('Origin', context.config.publicUrl)
    .type('form')
    .send(fields);
}

function listReports({ id }) {
  return database.select().from(reports).where(eq(reports.authorizationId, id));
}

async function listOfferedReasons(path) {
  const { text } = await request().get(path);
  return text.match(/(?<=name="reason" value=")\w+/g);
}

it.each([
  ['active', [...COMPANY_REASONS, ...OPERATOR_REASONS]],
  ['pending', ['inactive_authorization', ...COMPANY_REASONS, ...OPERATOR_REASONS]],
  ['revoked', ['inactive_authorization', ...COMPANY_REASONS, ...OPERATOR_REASONS]],
])('offers the reasons that fit a %s result', async (status, expectedReasons) => {
  const { publicId } = await createAuthorization({ status });

  expect(await listOfferedReasons(`/check?id=${publicId}`)).toEqual(expectedReasons);
});

it("offers only impersonation for another company's ID", async () => {
  const { domain } = await createConfirmedCompany();
  const { publicId } = await createAuthorization();

  expect(await listOfferedReasons(`/check/${domain}?id=${publicId}`)).toEqual(['impersonation']);
});

it('says that a report about an unconfirmed company goes to whoever registered it', async () => {
  const { publicId } = await createAuthorization();

  const response = await request().get(`/check?id=${publicId}`);

  expect(response.text).toContain('Goes to whoever registered “');
});

it('stores the report and redirects to the confirmation', async () => {
  const authorization = await createAuthorization();

  const response = await submitForm({ id: authorization.publicId, reason: 'misconduct' }).expect(
    303,
  );

  expect(response.headers.location).toBe('/check/reports/sent');
  expect(await listReports(authorization)).toMatchObject([{ reason: 'misconduct' }]);
});

it("names the page's domain in a report of impersonation", async () => {
  const { domain } = await createConfirmedCompany();
  const authorization = await createAuthorization();

  await submitForm({ id: authorization.publicId, reason: 'impersonation' }, `/check/${domain}`);

  expect(await listReports(authorization)).toMatchObject([
    { reason: 'impersonation', claimedDomain: domain },
  ]);
});

it("accepts a report of the company's own ID on its page", async () => {
  const company = await createConfirmedCompany();
  const authorization = await createAuthorization({ company });

  await submitForm(
    { id: authorization.publicId, reason: 'misconduct' },
    `/check/${company.domain}`,
  );

  expect(await listReports(authorization)).toMatchObject([
    { reason: 'misconduct', claimedDomain: null },
  ]);
});

it.each(['https://other.example', 'null', ''])('refuses the origin "%s"', async (origin) => {
  const authorization = await createAuthorization();

  await submitForm({ id: authorization.publicId, reason: 'misconduct' })
    .set('Origin', origin)
    .expect(403);

  expect(await listReports(authorization)).toEqual([]);
});

it.each([
  ['no fields', undefined, 400],
  ['an unknown reason', { id: 'AU-ZZZZ-ZZZZ', reason: 'other' }, 400],
  ['an unknown ID', { id: 'AU-ZZZZ-ZZZZ', reason: 'misconduct' }, 404],
])('says that a report with %s was not sent', async (_case, fields, status) => {
  const response = await submitForm(fields).expect(status);

  expect(response.text).toContain('The report wasn&#39;t sent');
});

it("shares the API's limit, and keeps the reason for a retry", async () => {
  const { publicId } = await createAuthorization();
  await runConcurrently(5, () =>
    request().post(`/verify/${publicId}/reports`).send({ reason: 'misconduct' }),
  );

  const response = await submitForm({ id: publicId, reason: 'fake_company' }).expect(429);

  expect(response.text).toContain('Too many reports');
  expect(response.text).toContain('name="reason" value="fake_company"');
});
