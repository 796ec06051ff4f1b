import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { authorizationEvents } from '../../src/database/schema/authorizations.ts';
import {
  createAuthorization,
  database,
  ONE_DAY_AGO,
  request,
  runConcurrently,
} from '../support/index.ts';
import { createConfirmedCompany } from './confirmedCompany.ts';

const UNKNOWN_ID = 'AU-ZZZZ-ZZZZ';
const ACTIVE_HEADING = '<h1>Active</h1>';
const NOT_CONFIRMED_TITLE = 'No confirmed company at this web address';

async function createActiveId(company) {
  return (await createAuthorization({ company, status: 'active' })).publicId;
}

function countEvents({ id }) {
  return database.$count(authorizationEvents, eq(authorizationEvents.authorizationId, id));
}

it("shows the company's logo, name and domain", async () => {
  const { domain } = await createConfirmedCompany({ name: 'Northgate', logoKey: 'logos/n.png' });

  const { text } = await request().get(`/check/${domain}`).expect(200);

  expect(text).toContain('/media/logos/n.png');
  expect(text).toContain('Is this visitor from Northgate?');
  expect(text).toContain(`>${domain}<`);
});

it.each([
  ['upper case', (domain) => domain.toUpperCase()],
  ['www.', (domain) => `WWW.${domain}`],
  ['a trailing slash', (domain) => `${domain}/`],
  ['a full stop', (domain) => `${domain}.`],
])('accepts the domain with %s', async (_variant, getParameter) => {
  const { domain } = await createConfirmedCompany();

  const response = await request().get(`/check/${getParameter(domain)}`);

  expect(response.status).toBe(200);
});

it("redirects a longer path to the company's page", async () => {
  const response = await request().get('/check/northgate.example/about');

  expect(response.headers.location).toBe('/check/northgate.example');
});

it('accepts a non-ASCII domain as people write it', async () => {
  await createConfirmedCompany({ domain: 'xn--bcher-kva.example' });

  const response = await request().get(encodeURI('/check/Bücher.example'));

  expect(response.status).toBe(200);
});

it.each([
  ['user name', (domain) => `northgate.example@${domain}`],
  ['path', (domain) => `${domain}%2Fnorthgate.example`],
])("refuses a domain with another company's as its %s", async (_part, getParameter) => {
  const { domain } = await createConfirmedCompany();

  const response = await request().get(`/check/${getParameter(domain)}`);

  expect(response.text).toContain(NOT_CONFIRMED_TITLE);
});

it.each([
  ['%00', 404],
  ['%E0', 400],
])('answers the malformed domain %s with a %i page', async (parameter, status) => {
  const response = await request().get(`/check/${parameter}`);

  expect(response).toMatchObject({ status, type: 'text/html' });
});

it("gives the usual result for the company's own ID, and records the check", async () => {
  const company = await createConfirmedCompany();
  const authorization = await createAuthorization({ company, status: 'active' });

  const response = await request().get(`/check/${company.domain}?id=${authorization.publicId}`);

  expect(response.text).toContain(ACTIVE_HEADING);
  expect(await countEvents(authorization)).toBe(1);
});

it('answers an unknown ID as the general page does', async () => {
  const { domain } = await createConfirmedCompany();

  const response = await request().get(`/check/${domain}?id=${UNKNOWN_ID}`).expect(404);

  expect(response.text).toContain('No authorization found with this ID');
});

describe('with branches that confirmed the same domain', () => {
  it("accepts a branch's ID", async () => {
    const { domain } = await createConfirmedCompany();
    const publicId = await createActiveId(await createConfirmedCompany({ domain }));

    const response = await request().get(`/check/${domain}?id=${publicId}`);

    expect(response.text).toContain(ACTIVE_HEADING);
  });

  it('has the name of the oldest one that is not suspended', async () => {
    const { domain } = await createConfirmedCompany({ name: 'First', suspendedAt: ONE_DAY_AGO });
    await createConfirmedCompany({ domain, name: 'Second' });
    await createConfirmedCompany({ domain, name: 'Third' });

    const response = await request().get(`/check/${domain}`);

    expect(response.text).toContain('Is this visitor from Second?');
  });
});

describe.each([
  ['a confirmed look-alike', (domain) => ({ domain: `x-${domain}` })],
  ['a company that only claims the domain', (domain) => ({ domain, domainVerifiedAt: null })],
])('the ID of %s', (_impostor, getColumns) => {
  async function checkImpostor() {
    const { domain } = await createConfirmedCompany({ name: 'Northgate' });
    const company = await createConfirmedCompany({ name: 'Impostor', ...getColumns(domain) });
    const authorization = await createAuthorization({ company, status: 'active' });
    const { text } = await request().get(`/check/${domain}?id=${authorization.publicId}`);
    return { authorization, text };
  }

  it('is not from the company', async () => {
    const { text } = await checkImpostor();

    expect(text).toMatch(/Not from <bdi[^>]*>Northgate</);
  });

  it('reveals nothing about its person or company', async () => {
    const { text } = await checkImpostor();

    expect(text).not.toMatch(/Impostor|Maya|Technician|Active/);
  });

  it('gets no recorded check', async () => {
    const { authorization } = await checkImpostor();

    expect(await countEvents(authorization)).toBe(0);
  });
});

it.each([
  ['is not confirmed', { domainVerifiedAt: null }],
  ['is suspended', { suspendedAt: ONE_DAY_AGO }],
])('gives no result when the company %s', async (_state, columns) => {
  const company = await createConfirmedCompany(columns);
  const publicId = await createActiveId(company);

  const { text } = await request().get(`/check/${company.domain}?id=${publicId}`).expect(404);

  expect(text).toContain(NOT_CONFIRMED_TITLE);
  expect(text).not.toContain('Maya');
});

it.each([
  ['the form', async () => ''],
  ['an invalid ID', async () => '?id=0'],
  ['an unknown ID', async () => `?id=${UNKNOWN_ID}`],
  ['a result', async (company) => `?id=${(await createAuthorization({ company })).publicId}`],
  ["another company's ID", async () => `?id=${(await createAuthorization()).publicId}`],
  ['a sent report', async () => '/reports/sent'],
])("keeps every form and link of %s on the company's page", async (_state, getSuffix) => {
  const company = await createConfirmedCompany();
  const pagePath = `/check/${company.domain}`;

  const { text } = await request().get(pagePath + (await getSuffix(company)));

  const linkedPages = text.match(/(?<=(href|action)=")\/check(\/[^/"]+)?/g);
  expect(new Set(linkedPages)).toEqual(new Set([pagePath]));
});

describe('the verification limit', () => {
  it('refuses a check, with a retry on the same page', async () => {
    const { domain } = await createConfirmedCompany();
    await runConcurrently(30, () => request().get(`/verify/${UNKNOWN_ID}`));

    const response = await request().get(`/check/${domain}?id=${UNKNOWN_ID}`).expect(429);

    expect(response.text).toContain(`action="/check/${domain}"`);
  });

  it("counts another company's ID", async () => {
    const { domain } = await createConfirmedCompany();
    const { publicId } = await createAuthorization();
    await runConcurrently(30, () => request().get(`/check/${domain}?id=${publicId}`).expect(200));

    const response = await request().get(`/verify/${publicId}`);

    expect(response.status).toBe(429);
  });

  it('counts an unconfirmed domain', async () => {
    await runConcurrently(30, () => request().get('/check/unconfirmed.example'));

    const response = await request().get(`/verify/${UNKNOWN_ID}`);

    expect(response.status).toBe(429);
  });

  it('does not count opening the form', async () => {
    const { domain } = await createConfirmedCompany();
    await runConcurrently(30, () => request().get(`/check/${domain}`));

    const response = await request().get(`/verify/${UNKNOWN_ID}`);

    expect(response.status).toBe(404);
  });
});
