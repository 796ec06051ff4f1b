import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import {
  clock,
  createAuthorization,
  createAuthorizations,
  createCompany,
  createUser,
  fetchStatus,
  FINAL_STATUSES,
  ONE_DAY_AGO,
  OPEN_STATUSES,
  requestAs,
} from '../support/index.ts';

async function listOwnAuthorizations(user) {
  const response = await requestAs(user).get('/authorizations').expect(200);
  return response.body.items;
}

describe('GET /authorizations', () => {
  it('lists every status, from every company', async () => {
    const representative = await createUser();
    const statuses = [...OPEN_STATUSES, ...FINAL_STATUSES];
    for (const status of statuses) await createAuthorization({ status, representative });

    const items = await listOwnAuthorizations(representative);

    expect(items.map((item) => item.effective_status).toSorted()).toEqual(statuses.toSorted());
  });

  it('lists every open authorization, but only the newest 100 past ones', async () => {
    const representative = await createUser();
    const issuedAt = new Date('2029-01-01');
    const oldActive = await createAuthorization({ status: 'active', representative, issuedAt });
    await createAuthorization({ status: 'expired', representative, issuedAt });
    const recent = await createAuthorizations(100, { status: 'rejected', representative });

    const items = await listOwnAuthorizations(representative);

    expect(new Set(items.map(({ id }) => id))).toEqual(
      new Set([oldActive, ...recent].map(({ id }) => id)),
    );
  });

  it('only reads when there is nothing to claim', async () => {
    const representative = await createUser();
    await createAuthorization({ status: 'active', representative });
    const query = vi.spyOn(pg.Client.prototype, 'query');

    await listOwnAuthorizations(representative);

    expect(query.mock.calls.map(([statement]) => statement)).toMatchObject([
      { name: 'find_caller' },
      { name: 'list_own_authorizations' },
    ]);
  });

  it('includes the company and its verified domain before the answer', async () => {
    const representative = await createUser();
    const company = await createCompany({
      logoKey: 'logos/cedar.png',
      domain: 'cedar.example',
      domainVerifiedAt: ONE_DAY_AGO,
    });
    await createAuthorization({ status: 'pending', company, representative });

    expect(await listOwnAuthorizations(representative)).toMatchObject([
      {
        company_name: company.name,
        company_logo_url: 'http://sentby.test/media/logos/cedar.png',
        company_verified_domain: 'cedar.example',
      },
    ]);
  });

  it('has no last_checked_at before the first verification', async () => {
    const user = await createUser();
    await createAuthorization({ repEmail: user.email });

    expect(await listOwnAuthorizations(user)).toMatchObject([{ last_checked_at: null }]);
  });

  it('has the time of the latest verification as last_checked_at', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });
    await fetchStatus(authorization);
    clock.advanceTime({ minutes: 5 });
    await fetchStatus(authorization);

    const [item] = await listOwnAuthorizations(representative);

    expect(item.last_checked_at).toBe(clock.now().toISOString());
  });

  it("omits the authorizations of an admin's team", async () => {
    const { company } = await createAuthorization();

    expect(await listOwnAuthorizations(company.admin)).toEqual([]);
  });
});
