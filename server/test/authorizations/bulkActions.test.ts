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
  ONE_MINUTE_AGO,
  OPEN_STATUSES,
  requestAs,
  runConcurrently,
  runQueuedJobs,
  TOMORROW,
} from '../support/index.ts';

function postBulkAction(company, action, authorizations, fields = {}) {
  const ids = authorizations.map(({ id }) => id);
  return requestAs(company.admin)
    .post(`/company/bulk/${action}`)
    .send({ ids, reason: 'Contract ended', expires_at: TOMORROW, ...fields });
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

    expect(response.body).toMatchObject({ updated_count: 300, skipped_count: 0 });
  });

  it('skips final authorizations', async () => {
    const company = await createCompany();
    const authorizations = await Promise.all(
      [...OPEN_STATUSES, ...FINAL_STATUSES].map((status) =>
        createAuthorization({ company, status }),
      ),
    );

    const response = await postBulkAction(company, action, authorizations);

    expect(response.body).toMatchObject({ updated_count: 2, skipped_count: 3 });
  });

  it('skips and names an authorization that is no longer in expected_status', async () => {
    const company = await createCompany();
    const pending = await createAuthorization({ company, status: 'pending' });
    const accepted = await createAuthorization({ company, status: 'active' });

    const response = await postBulkAction(company, action, [pending, accepted], {
      expected_status: 'pending',
    });

    expect(response.body).toEqual({
      updated_count: 1,
      skipped_count: 1,
      skipped_ids: [accepted.id],
    });
    expect(await listEvents(accepted)).toEqual([]);
  });

  it('counts and records a repeated ID once', async () => {
    const { id, company } = await createAuthorization();

    const response = await postBulkAction(company, action, [{ id }, { id: id.toUpperCase() }]);

    expect(response.body).toMatchObject({ updated_count: 1, skipped_count: 0 });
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

describe('POST /company/bulk/expiry', () => {
  it.each([
    ['an earlier expiry', new Date('2030-06-16T00:00:00Z'), 1],
    ['the same expiry', TOMORROW, 0],
    ['a later expiry', new Date('2035-01-01T00:00:00Z'), 0],
    ['no expiry', null, 0],
  ])('with extend_only, handles a row with %s', async (_description, expiresAt, updatedCount) => {
    const authorization = await createAuthorization({ expiresAt });

    const response = await postBulkAction(authorization.company, 'expiry', [authorization], {
      extend_only: true,
    });

    expect(response.body.updated_count).toBe(updatedCount);
    expect(await listEvents(authorization)).toHaveLength(updatedCount);
  });
});

describe('POST /company/bulk/resend', () => {
  it('emails only the pending rows that were not just resent', async () => {
    const company = await createCompany();
    const failed = await createAuthorization({ company, emailStatus: 'failed' });
    const active = await createAuthorization({ company, status: 'active' });
    const resent = await createAuthorization({ company, emailResentAt: ONE_MINUTE_AGO });

    const response = await postBulkAction(company, 'resend', [failed, active, resent]);
    await runQueuedJobs();

    expect(response.body.skipped_ids).toEqual([active.id, resent.id]);
    expect(inbox.flatMap((mail) => mail.recipients)).toEqual([failed.repEmail]);
  });

  it('sends nothing when the emails would exceed the daily limit', async () => {
    const company = await createCompany();

    const response = await postBulkAction(
      company,
      'resend',
      await createAuthorizations(501, { company }),
    );
    await runQueuedJobs();

    expectError(response, 429, 'daily_email_limit');
    expect(inbox).toEqual([]);
  });

  it("refuses another company's authorization", async () => {
    const response = await postBulkAction(await createCompany(), 'resend', [
      await createAuthorization(),
    ]);

    expectError(response, 404, 'not_found');
  });
});

describe('GET /company/authorization-ids', () => {
  it('returns the matches that are not final', async () => {
    const company = await createCompany();
    const { id } = await createAuthorization({ company, repName: 'Noor Haddad' });
    await createAuthorization({ company, repName: 'Noor Haddad', status: 'expired' });
    await createAuthorization({ company, repName: 'Maya Okafor' });

    const response = await requestAs(company.admin).get('/company/authorization-ids?search=noor');

    expect(response.body).toMatchObject({
      ids: [id],
      items: [{ id, rep_name: 'Noor Haddad', effective_status: 'pending' }],
      is_truncated: false,
    });
  });

  it('reports that it truncated more than 10,000 matches', async () => {
    const company = await createCompany();
    await runConcurrently(3, () => createAuthorizations(3334, { company }));

    const { body } = await requestAs(company.admin).get('/company/authorization-ids');

    expect(body.ids).toHaveLength(10_000);
    expect(body.is_truncated).toBe(true);
  });
});
