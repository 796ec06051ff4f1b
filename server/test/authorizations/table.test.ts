import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createAuthorizations,
  createCompany,
  expectFieldErrors,
  FINAL_STATUSES,
  NOW,
  ONE_DAY_AGO,
  ONE_MINUTE_AGO,
  OPEN_STATUSES,
  requestAs,
} from '../support/index.ts';

const STATUSES = [...OPEN_STATUSES, ...FINAL_STATUSES];

function fetchPage(company, query = {}) {
  return requestAs(company.admin).get('/company/authorizations').query(query);
}

function getIds(items) {
  return items.map(({ id }) => id);
}

describe('GET /company/authorizations', () => {
  it('lists the newest first', async () => {
    const company = await createCompany();
    const newer = await createAuthorization({ company, issuedAt: ONE_MINUTE_AGO });
    const older = await createAuthorization({ company, issuedAt: ONE_DAY_AGO });
    const newest = await createAuthorization({ company, issuedAt: NOW });

    const { body } = await fetchPage(company);

    expect(getIds(body.items)).toEqual(getIds([newest, newer, older]));
  });

  it.each(STATUSES)('filters by the effective status %s', async (expectedStatus) => {
    const company = await createCompany();
    for (const status of STATUSES) await createAuthorization({ company, status });

    const { body } = await fetchPage(company, { status: expectedStatus });

    expect(body.items).toMatchObject([{ effective_status: expectedStatus }]);
  });

  it('returns 25 rows by default', async () => {
    const company = await createCompany();
    await createAuthorizations(26, { company });

    expect((await fetchPage(company)).body.items).toHaveLength(25);
  });

  it('returns each row once when rows share an issue time and one is added meanwhile', async () => {
    const company = await createCompany();
    const authorizations = await createAuthorizations(20, { company, issuedAt: ONE_DAY_AGO });

    const { body: firstPage } = await fetchPage(company, { limit: 10 });
    await createAuthorization({ company, issuedAt: NOW });
    const { body: secondPage } = await fetchPage(company, { cursor: firstPage.next_cursor });

    const items = [...firstPage.items, ...secondPage.items];
    expect(getIds(items).toSorted()).toEqual(getIds(authorizations).toSorted());
  });

  it('has no next_cursor when the last page is exactly full', async () => {
    const company = await createCompany();
    await createAuthorizations(10, { company });

    expect((await fetchPage(company, { limit: 10 })).body.next_cursor).toBeNull();
  });

  it.each([
    ['limit', '0'],
    ['limit', '101'],
    ['status', 'archived'],
    ['cursor', 'malformed'],
  ])('refuses %s=%s', async (field, value) => {
    const response = await fetchPage(await createCompany(), { [field]: value });

    expectFieldErrors(response, { [field]: 'invalid' });
  });
});

describe('GET /company/status-counts', () => {
  it('counts each effective status', async () => {
    const company = await createCompany();
    const expectedCounts = { pending: 1, active: 2, rejected: 3, revoked: 4, expired: 5 };
    for (const status of STATUSES) {
      await createAuthorizations(expectedCounts[status], { company, status });
    }

    const response = await requestAs(company.admin).get('/company/status-counts');

    expect(response.body).toMatchObject({ ...expectedCounts, total: 15 });
  });

  it('counts only the matches of the search', async () => {
    const company = await createCompany();
    await createAuthorization({ company, repName: 'Noor Haddad' });
    await createAuthorization({ company, repName: 'Maya Okafor' });

    const response = await requestAs(company.admin).get('/company/status-counts?search=noor');

    expect(response.body).toMatchObject({ total: 1, pending: 1 });
  });
});

describe('GET /company/roles', () => {
  it('lists each role once, most used first', async () => {
    const company = await createCompany();
    await createAuthorizations(1, { company, role: 'Installer' });
    await createAuthorizations(2, { company, role: 'Surveyor' });

    const response = await requestAs(company.admin).get('/company/roles');

    expect(response.body).toEqual({ items: ['Surveyor', 'Installer'] });
  });
});
