import { describe, expect, it, vi } from 'vitest';
import {
  createCompany,
  createUser,
  dnsResolver,
  expectError,
  NOW,
  requestAs,
  runScheduledTask,
  txtRecords,
} from '../support/index.ts';

const RECORD_NAME = '_sentby.cedar.example';

function saveWebsite(admin, website) {
  return requestAs(admin)
    .put('/company')
    .send({ name: `Cedar ${admin.id}`, website })
    .expect(200);
}

async function createAdminWithWebsite(website = 'https://cedar.example') {
  const admin = await createUser();
  await saveWebsite(admin, website);
  return admin;
}

async function fetchDomain(admin) {
  return (await requestAs(admin).get('/company/domain')).body;
}

function verifyDomain(admin) {
  return requestAs(admin).post('/company/domain/verify');
}

async function createVerifiedAdmin() {
  const admin = await createAdminWithWebsite();
  txtRecords.set(RECORD_NAME, ['unrelated=1', (await fetchDomain(admin)).record_value]);
  await verifyDomain(admin).expect(200);
  return admin;
}

describe('GET /company/domain', () => {
  it.each([
    ['https://www.cedar.example/about', 'cedar.example'],
    ['http://shop.cedar.example:8080', 'shop.cedar.example'],
    ['wwwcedar.example', 'wwwcedar.example'],
    ['bücher.example', 'xn--bcher-kva.example'],
  ])('reads the website %s as the domain %s', async (website, domain) => {
    const admin = await createAdminWithWebsite(website);

    expect(await fetchDomain(admin)).toEqual({
      domain,
      record_name: `_sentby.${domain}`,
      record_value: expect.any(String),
      verified_at: null,
    });
  });

  it('returns only null values without a website', async () => {
    const { admin } = await createCompany();

    expect(Object.values(await fetchDomain(admin))).toEqual([null, null, null, null]);
  });
});

describe('POST /company/domain/verify', () => {
  it('confirms the domain when one of its records matches', async () => {
    const admin = await createVerifiedAdmin();

    expect((await requestAs(admin).get('/company')).body.verified_domain).toBe('cedar.example');
  });

  it.each([
    ['dns_record_not_found', []],
    ['dns_record_not_found', ['v=spf1 -all']],
    ['dns_record_mismatch', ['sentby-verification=wrong']],
    ['dns_unavailable', new Error('Timeout')],
  ])('reports %s for %j', async (expectedCode, records) => {
    const admin = await createAdminWithWebsite();
    txtRecords.set(RECORD_NAME, records);

    expectError(await verifyDomain(admin), 422, expectedCode);
    expect((await fetchDomain(admin)).verified_at).toBeNull();
  });

  it('needs a website', async () => {
    const { admin } = await createCompany();

    expectError(await verifyDomain(admin), 409, 'website_required');
  });

  it("does not accept the record of another company's identical domain", async () => {
    await createVerifiedAdmin();

    expectError(await verifyDomain(await createAdminWithWebsite()), 422, 'dns_record_mismatch');
  });

  it("does not accept a copy of another company's value", async () => {
    const { record_value } = await fetchDomain(await createVerifiedAdmin());
    const admin = await createAdminWithWebsite('cedar-energy.example');
    txtRecords.set('_sentby.cedar-energy.example', [record_value]);

    expectError(await verifyDomain(admin), 422, 'dns_record_mismatch');
  });

  it('does not confirm a domain that was saved during the lookup', async () => {
    const admin = await createAdminWithWebsite();
    const { record_value } = await fetchDomain(admin);
    vi.spyOn(dnsResolver, 'resolveTxtRecords').mockImplementation(async () => {
      await saveWebsite(admin, 'bank.example');
      return [record_value];
    });

    await verifyDomain(admin);

    expect(await fetchDomain(admin)).toMatchObject({ domain: 'bank.example', verified_at: null });
  });
});

describe('changing the website', () => {
  it.each(['birch.example', null])(
    'to %s drops the confirmation and the value',
    async (website) => {
      const admin = await createVerifiedAdmin();
      const previousDomain = await fetchDomain(admin);

      await saveWebsite(admin, website);

      const domain = await fetchDomain(admin);
      expect(domain.verified_at).toBeNull();
      expect(domain.record_value).not.toBe(previousDomain.record_value);
    },
  );

  it('within the same domain keeps the confirmation', async () => {
    const admin = await createVerifiedAdmin();

    await saveWebsite(admin, 'https://www.cedar.example/contact');

    expect((await fetchDomain(admin)).verified_at).toBe(NOW.toISOString());
  });
});

describe('the daily domain check', () => {
  it.each([
    ['is gone', []],
    ['has another value', ['sentby-verification=other']],
  ])('drops the confirmation when the record %s', async (_description, records) => {
    const admin = await createVerifiedAdmin();
    txtRecords.set(RECORD_NAME, records);

    await runScheduledTask('recheck_domains');

    expect((await fetchDomain(admin)).verified_at).toBeNull();
  });

  it('keeps the confirmation while the record exists', async () => {
    const admin = await createVerifiedAdmin();

    await runScheduledTask('recheck_domains');

    expect((await fetchDomain(admin)).verified_at).toBe(NOW.toISOString());
  });

  it('keeps the confirmation when DNS fails', async () => {
    const admin = await createVerifiedAdmin();
    txtRecords.set(RECORD_NAME, new Error('Timeout'));

    await runScheduledTask('recheck_domains');

    expect((await fetchDomain(admin)).verified_at).toBe(NOW.toISOString());
  });
});
