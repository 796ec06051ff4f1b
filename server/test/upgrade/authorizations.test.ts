import { describe, expect, it } from 'vitest';
import { getSearchText } from '../../src/database/derivedColumns.ts';
import { authorizations } from '../../src/database/schema/authorizations.ts';
import { JPEG_IMAGE, request } from '../support/index.ts';
import values from './format-1/values.json' with { type: 'json' };
import { signInAs, startUpgradedInstance } from './format1.ts';

const { active, pending, rejected, revoked } = values.authorizations;

describe('authorizations that release 1.0.0 stored', () => {
  it.each([
    ['lukasz oneil', 'Łukasz O’Neil'],
    ['soren odegard', 'Søren Ødegård'],
    ['surveyor', 'Maya Okafor'],
  ])('are found by the search "%s"', async (search, expectedName) => {
    const admin = await signInAs(await startUpgradedInstance(), 'ops@cedar.example');

    const { body } = await admin.get('/company/authorizations').query({ search });

    expect(body.items).toMatchObject([{ rep_name: expectedName }]);
  });

  it('get the same search text as new ones', async () => {
    const { context } = await startUpgradedInstance(`
      update authorizations set rep_name = 'Ian O''Neil-Day', rep_email = 'i.o''neil@cedar.example'
      where id = '${pending.id}'`);

    const rows = await context.database.select().from(authorizations);

    expect(rows.map((row) => row.searchText)).toEqual(rows.map(getSearchText));
  });

  it('keep their photo when the representative changes it', async () => {
    const instance = await startUpgradedInstance();
    const representative = await signInAs(instance, 'maya@cedar.example');
    const { body: profile } = await representative.get('/me');

    await representative.put('/me/photo').attach('file', JPEG_IMAGE, 'new.jpg').expect(200);

    const { body } = await request({ instance }).get(`/verify/${active.publicId}`);
    expect(body.rep_photo_url).toBe(profile.photo_url);
  });

  it('list the checks after their end apart', async () => {
    const admin = await signInAs(await startUpgradedInstance(), 'ops@cedar.example');

    const { body } = await admin.get(`/company/authorizations/${revoked.id}/events`);

    expect(body.items.slice(0, 3)).toMatchObject([
      { kind: 'viewed_by_verifier', is_after_end: true },
      { kind: 'revoked' },
      { kind: 'viewed_by_verifier', is_after_end: false },
    ]);
  });

  it('count as reported after such a check', async () => {
    const admin = await signInAs(await startUpgradedInstance(), 'ops@cedar.example');

    const { body } = await admin.get('/company/authorizations?filter=reported');

    expect(body.items).toMatchObject([{ id: revoked.id }]);
  });

  it('leave the list when an account that was since deleted had claimed them', async () => {
    const instance = await startUpgradedInstance(`
      update authorization_events set actor_user_id = null
      where authorization_id = '${rejected.id}' and kind in ('claimed', 'rejected')`);
    const representative = await signInAs(instance, 'maya@cedar.example');

    const { body } = await representative.get('/authorizations');

    expect(body.items.map((item) => item.effective_status).toSorted()).toEqual([
      'active',
      'expired',
      'revoked',
    ]);
  });

  it('are listed up to 1,000 when one company left a backlog for an address', async () => {
    const instance = await startUpgradedInstance(`
      insert into authorizations
        (public_id, company_id, rep_name, rep_email, role, role_key, search_text, issued_at)
      select 'AU-2222-' || translate(number::text, '01', 'AB'), company_id, rep_name, rep_email,
        'Role ' || number, 'role ' || number, search_text, issued_at
      from authorizations, generate_series(1000, 2099) number where id = '${active.id}'`);
    const representative = await signInAs(instance, 'maya@cedar.example');

    const { body } = await representative.get('/authorizations');

    expect(body.items.filter((item) => item.effective_status === 'pending')).toHaveLength(1000);
  });
});
