import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { companies } from '../../src/database/schema/companies.ts';
import {
  createAuthorization,
  createCompany,
  createUser,
  database,
  expectFieldErrors,
  request,
  requestAs,
  runConcurrently,
} from '../support/index.ts';

function saveCompany(user, fields = {}) {
  return requestAs(user)
    .put('/company')
    .send({ name: 'Cedar Energy', ...fields });
}

describe('PUT /company', () => {
  it('creates the company with the caller as its admin', async () => {
    const user = await createUser();
    const fields = {
      name: 'Cedar Energy',
      website: 'https://cedar.example',
      description: 'Gas\nand power',
    };

    await saveCompany(user, fields);

    const response = await requestAs(user).get('/company');
    expect(response.body).toMatchObject({ ...fields, logo_url: null, verified_domain: null });
  });

  it('changes what verifiers see', async () => {
    const { company, publicId } = await createAuthorization();

    await saveCompany(company.admin, { name: 'Birch Water' });

    expect((await request().get(`/verify/${publicId}`)).body.company_name).toBe('Birch Water');
  });

  it('clears a blank website and description', async () => {
    const { admin } = await createCompany({ website: 'https://cedar.example', description: 'Gas' });

    const response = await saveCompany(admin, { website: ' ', description: '' });

    expect(response.body).toMatchObject({ website: null, description: null });
  });

  it('creates one company from concurrent first requests', async () => {
    const user = await createUser();

    await runConcurrently(5, () => saveCompany(user, { name: 'Concurrent Ltd' }));

    expect(await database.$count(companies, eq(companies.name, 'Concurrent Ltd'))).toBe(1);
  });

  it('accepts the longest name and description', async () => {
    const fields = { name: 'x'.repeat(100), description: 'x'.repeat(500) };

    expect((await saveCompany(await createUser(), fields)).body).toMatchObject(fields);
  });

  it.each([
    ['name', 'too_short', 'C'],
    ['name', 'too_long', 'x'.repeat(101)],
    ['name', 'forbidden_characters', 'Cedar\r\nBcc: other@example.test'],
    ['description', 'too_long', 'x'.repeat(501)],
    ['description', 'forbidden_characters', 'Gas\0'],
  ] as const)('refuses a %s as %s', async (field, expectedCode, value) => {
    const response = await saveCompany(await createUser(), { [field]: value });

    expectFieldErrors(response, { [field]: expectedCode });
  });

  it.each([
    ['example.com', 'https://example.com'],
    [' WWW.Example.com/About ', 'https://www.example.com/About'],
    ['http://example.com/', 'http://example.com'],
    ['example.com:8443', 'https://example.com:8443'],
    ['bücher.example', 'https://xn--bcher-kva.example'],
  ])('stores the website "%s" as %s', async (website, expectedWebsite) => {
    const response = await saveCompany(await createUser(), { website });

    expect(response.body.website).toBe(expectedWebsite);
  });

  it.each([
    'javascript:alert(1)',
    'JavaScript://example.com/%0Aalert(1)',
    'data:text/html,text',
    'ftp://example.com',
    'mailto:maya@example.com',
    'https://bank.example@other.example',
    'not a website',
  ])('refuses the website %s', async (website) => {
    expectFieldErrors(await saveCompany(await createUser(), { website }), { website: 'invalid' });
  });
});
