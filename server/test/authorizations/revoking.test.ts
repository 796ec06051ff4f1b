import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createAuthorization,
  createUser,
  expectError,
  expectFieldErrors,
  fetchStatus,
  FINAL_STATUSES,
  listEvents,
  listMail,
  NOW,
  OPEN_STATUSES,
  request,
  requestAs,
  revokeAuthorization,
  runConcurrently,
  runQueuedJobs,
} from '../support/index.ts';

describe('POST /authorizations/:id/revoke', () => {
  it.each(OPEN_STATUSES)('revokes an authorization that is %s', async (status) => {
    const authorization = await createAuthorization({ status });

    const response = await revokeAuthorization(authorization, 'Left the company');

    expect(response.body).toMatchObject({
      effective_status: 'revoked',
      revoked_at: NOW.toISOString(),
      revoke_reason: 'Left the company',
    });
  });

  it('takes effect on the next verification', async () => {
    const authorization = await createAuthorization({ status: 'active' });
    await fetchStatus(authorization);

    await revokeAuthorization(authorization);

    expect(await fetchStatus(authorization)).toBe('revoked');
  });

  it('needs no request body', async () => {
    const { id, company } = await createAuthorization();

    const response = await requestAs(company.admin).post(`/authorizations/${id}/revoke`);

    expect(response.body).toMatchObject({ effective_status: 'revoked', revoke_reason: null });
  });

  it('refuses a reason of more than 200 characters', async () => {
    const response = await revokeAuthorization(await createAuthorization(), 'x'.repeat(201));

    expectFieldErrors(response, { reason: 'too_long' });
  });

  it.each(FINAL_STATUSES)('refuses an authorization that is %s', async (status) => {
    const authorization = await createAuthorization({ status });

    const response = await revokeAuthorization(authorization);

    expectError(response, 409, 'invalid_transition');
    expect(await fetchStatus(authorization)).toBe(status);
  });

  it('succeeds and records an event for only one of concurrent requests', async () => {
    const authorization = await createAuthorization();

    const responses = await runConcurrently(5, () => revokeAuthorization(authorization));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
    expect(await listEvents(authorization)).toMatchObject([
      { kind: 'revoked', actorUserId: authorization.company.admin.id },
    ]);
  });

  it('keeps the reason from verifiers, the representative and the email', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });

    await revokeAuthorization(authorization, 'Confidential').expect(200);
    await runQueuedJobs();

    const verification = await request().get(`/verify/${authorization.publicId}`).expect(200);
    const list = await requestAs(representative).get('/authorizations').expect(200);
    const [mail] = listMail(representative.email);
    expect([verification.text, list.text, mail.text, mail.html].join()).not.toContain(
      'Confidential',
    );
  });
});
