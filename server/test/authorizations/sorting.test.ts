import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createAuthorizations,
  createCompany,
  expectFieldErrors,
  NOW,
  requestAs,
  TOMORROW,
} from '../support/index.ts';

function fetchPage(company, query) {
  return requestAs(company.admin).get('/company/authorizations').query(query);
}

/** Follows the cursor through pages of two rows. */
async function fetchAllItems(company, query) {
  const { body } = await fetchPage(company, { ...query, limit: 2 }).expect(200);
  if (!body.next_cursor) return body.items;
  return [...body.items, ...(await fetchAllItems(company, { ...query, cursor: body.next_cursor }))];
}

async function createTeam(column, values) {
  const company = await createCompany();
  for (const value of values.toReversed()) await createAuthorization({ company, [column]: value });
  return company;
}

describe('sorting the table', () => {
  it('orders names without regard to case or accents', async () => {
    const names = ['adam Ek', 'Ann Lee', 'Ann Lee Adams', 'Ánna Bo', 'Łukasz Wu', 'Zoë Ek', '李明'];
    const company = await createTeam('repName', names);

    const items = await fetchAllItems(company, { sort: 'rep_name' });

    expect(items.map((item) => item.rep_name)).toEqual(names);
  });

  it.each([
    [undefined, [NOW, TOMORROW, null, null, null]],
    ['desc', [null, null, null, TOMORROW, NOW]],
  ])('takes no expiry as the latest in the order %s', async (order, expiries) => {
    const company = await createTeam('expiresAt', expiries);

    const items = await fetchAllItems(company, { sort: 'expires_at', order });

    expect(items.map((item) => item.expires_at && new Date(item.expires_at))).toEqual(expiries);
  });

  it.each(['issued_at', 'rep_name', 'expires_at'])(
    'returns each row once when they share their %s',
    async (sort) => {
      const company = await createCompany();
      const rows = await createAuthorizations(5, { company, expiresAt: new Date('9999-12-31') });

      const items = await fetchAllItems(company, { sort });

      expect(items.map(({ id }) => id).toSorted()).toEqual(rows.map(({ id }) => id).toSorted());
    },
  );

  it('skips `offset` rows', async () => {
    const company = await createTeam('repName', ['Ann Lee', 'Bo Ek', 'Cy Wu']);

    const { body } = await fetchPage(company, { sort: 'rep_name', offset: 1, limit: 1 });

    expect(body.items).toMatchObject([{ rep_name: 'Bo Ek' }]);
  });

  it.each([
    ['issued_at', 'rep_name'],
    ['rep_name', 'expires_at'],
  ])('refuses a cursor of %s when sorting by %s', async (cursorSort, sort) => {
    const company = await createTeam('repName', ['Ann Lee', 'Bo Ek']);
    const { body } = await fetchPage(company, { sort: cursorSort, limit: 1 });

    const response = await fetchPage(company, { sort, cursor: body.next_cursor });

    expectFieldErrors(response, { cursor: 'invalid' });
  });
});
