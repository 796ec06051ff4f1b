import { describe, expect, it } from 'vitest';
import {
  clock,
  createAuthorization,
  expectError,
  expectFieldErrors,
  fetchStatus,
  FINAL_STATUSES,
  listEvents,
  ONE_MINUTE_AGO,
  OPEN_STATUSES,
  requestAs,
  TOMORROW,
} from '../support/index.ts';

const NEXT_YEAR = new Date('2031-06-15T12:00:00Z');

function changeExpiry({ id, company }, expiresAt) {
  return requestAs(company.admin)
    .patch(`/company/authorizations/${id}`)
    .send({ expires_at: expiresAt });
}

describe('PATCH /company/authorizations/:id', () => {
  it.each(OPEN_STATUSES)('keeps an authorization %s past its previous expiry', async (status) => {
    const authorization = await createAuthorization({ status, expiresAt: TOMORROW });

    await changeExpiry(authorization, NEXT_YEAR);
    clock.advanceTime({ days: 2 });

    expect(await fetchStatus(authorization)).toBe(status);
  });

  it('records the admin and the new expiry', async () => {
    const authorization = await createAuthorization();

    await changeExpiry(authorization, NEXT_YEAR);

    expect(await listEvents(authorization)).toMatchObject([
      { kind: 'expiry_changed', expiresAt: NEXT_YEAR, actorUserId: authorization.company.admin.id },
    ]);
  });

  it('removes the expiry when expires_at is null', async () => {
    const authorization = await createAuthorization({ expiresAt: TOMORROW });

    expect((await changeExpiry(authorization, null)).body.expires_at).toBeNull();
  });

  it('refuses an expiry in the past', async () => {
    const authorization = await createAuthorization({ expiresAt: TOMORROW });

    expectFieldErrors(await changeExpiry(authorization, ONE_MINUTE_AGO), { expires_at: 'in_past' });
  });

  it.each(FINAL_STATUSES)('does not reopen an authorization that is %s', async (status) => {
    const authorization = await createAuthorization({ status });

    const response = await changeExpiry(authorization, NEXT_YEAR);

    expectError(response, 409, 'invalid_transition');
    expect(await fetchStatus(authorization)).toBe(status);
  });

  it('returns 409 when an instance whose clock is ahead has issued a successor', async () => {
    const authorization = await createAuthorization({ status: 'active', expiresAt: TOMORROW });
    const { company, repEmail } = authorization;
    await createAuthorization({ company, repEmail, issuedAt: new Date(TOMORROW.getTime() + 50) });

    expect((await changeExpiry(authorization, NEXT_YEAR)).status).toBe(409);
  });
});
