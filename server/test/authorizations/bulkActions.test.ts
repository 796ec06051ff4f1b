import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createAuthorizations,
  createCompany,
  expectError,
  FINAL_STATUSES,
  inbox,
  listEvents,
  OPEN_STATUSES,
  requestAs,
  runConcurrently,
  runQueuedJobs,
  TOMORROW,
} from '../support/index.ts';

function postBulkAction(company, action, authorizations) {
  const ids = authorizations.map(({ id }) => id);
  return requestAs(company.admin)
    .post(`/company/bulk/${action}`)
    .send({ ids, reason: 'Contract ended', expires_at: TOMORROW });
}

describe.each([
  {
    action: 'revoke',
    expectedKind: 'revoked',
    expectedFields: { effective_status: 'revoked', revoke_reason: 'Contract ended' },
  },
  {
    action: 'expiry',
    expectedKind: 'expiry_changed',
    expectedFields: { effective_status: 'pending', expires_at: TOMORROW.toISOString() },
  },
])('the bulk action $action', ({ action, expectedKind, expectedFields }) => {
  it('changes the selected authorizations and no other', async () => {
    const company = await createCompany();
    const [selected, unselected] = await createAuthorizations(2, { company });

    await postBulkAction(company, action, [selected]);

    const { items } = (await requestAs(company.admin).get('/company/authorizations')).body;
    expect(items.find(({ id }) => id === selected.id)).toMatchObject(expectedFields);
    expect(items.find(({ id }) => id === unselected.id)).not.toMatchObject(expectedFields);
  });

  it('changes a team of 300 in one request', async () => {
    const company = await createCompany();
    const authorizations = await createAuthorizations(300, { company, status: 'active' });

    const response = await postBulkAction(company, action, authorizations);

    expect(response.body).toEqual({ updated_count: 300, skipped_count: 0 });
  });

  it('skips final authorizations', async () => {
    const company = await createCompany();
    const authorizations = await Promise.all(
      [...OPEN_STATUSES, ...FINAL_STATUSES].map((status) =>
        createAuthorization({ company, status }),
      ),
    );

    const response = await postBulkAction(company, action, authorizations);

    expect(response.body).toEqual({ updated_count: 2, skipped_count: 3 });
  });

  it('counts and records a repeated ID once', async () => {
    const { id, company } = await createAuthorization();

    const response = await postBulkAction(company, action, [{ id }, { id: id.toUpperCase() }]);

    expect(response.body).toEqual({ updated_count: 1, skipped_count: 0 });
    expect(await listEvents({ id })).toMatchObject([
      { kind: expectedKind, actorUserId: company.admin.id },
    ]);
  });

  it('changes nothing when one ID belongs to another company', async () => {
    const own = await createAuthorization();
    const foreign = await createAuthorization();

    const response = await postBulkAction(own.company, action, [own, foreign]);

    expectError(response, 404, 'not_found');
    expect([await listEvents(own), await listEvents(foreign)]).toEqual([[], []]);
  });

  it.each([0, 10_001])('refuses %i IDs', async (idCount) => {
    const authorizations = Array.from({ length: idCount }, () => ({ id: randomUUID() }));

    const response = await postBulkAction(await createCompany(), action, authorizations);

    expectError(response, 400, 'validation_failed');
  });
});

describe('POST /company/bulk/revoke', () => {
  it('emails only the representatives whose authorization it revoked', async () => {
    const company = await createCompany();
    const active = await createAuthorization({ company, status: 'active' });
    const expired = await createAuthorization({ company, status: 'expired' });

    await postBulkAction(company, 'revoke', [active, expired]);
    await runQueuedJobs();

    expect(inbox.flatMap((mail) => mail.recipients)).toEqual([active.repEmail]);
  });

  it('revokes each once when concurrent requests list them in opposite orders', async () => {
    const company = await createCompany();
    const authorizations = await createAuthorizations(200, { company });

    const [first, second] = await Promise.all([
      postBulkAction(company, 'revoke', authorizations),
      postBulkAction(company, 'revoke', authorizations.toReversed()),
    ]);

    expect(first.body.updated_count + second.body.updated_count).toBe(200);
  });
});

describe('GET /company/authorization-ids', () => {
  it('returns the matches that are not final', async () => {
    const company = await createCompany();
    const { id } = await createAuthorization({ company, repName: 'Noor Haddad' });
    await createAuthorization({ company, repName: 'Noor Haddad', status: 'expired' });
    await createAuthorization({ company, repName: 'Maya Okafor' });

    const response = await requestAs(company.admin).get('/company/authorization-ids?search=noor');

    expect(response.body).toEqual({ ids: [id], is_truncated: false });
  });

  it('reports that it truncated more than 10,000 matches', async () => {
    const company = await createCompany();
    await runConcurrently(3, () => createAuthorizations(3334, { company }));

    const { body } = await requestAs(company.admin).get('/company/authorization-ids');

    expect(body.ids).toHaveLength(10_000);
    expect(body.is_truncated).toBe(true);
  });
});
