import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { addDuration } from '../../src/lib/time.ts';
import {
  clock,
  createAuthorization,
  createCompany,
  createUser,
  expectError,
  fetchStatus,
  listEvents,
  NOW,
  requestAs,
  TOMORROW,
} from '../support/index.ts';

const IN_ONE_MINUTE = addDuration(NOW, { minutes: 1 });

/** Lets IN_ONE_MINUTE pass after a change has updated its rows and before it commits. */
function passExpiryDuringChange() {
  const { query } = pg.Client.prototype;
  vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...parameters) {
    if (/insert into \W*authorization_events/.test(JSON.stringify(parameters[0]))) {
      clock.setTime(addDuration(IN_ONE_MINUTE, { seconds: 1 }));
    }
    return query.apply(this, parameters);
  });
}

describe('an expiry that passes during a change', () => {
  it('makes a bulk renewal skip that authorization and renew the others', async () => {
    const company = await createCompany();
    const expiring = await createAuthorization({
      company,
      status: 'active',
      expiresAt: IN_ONE_MINUTE,
    });
    const other = await createAuthorization({ company, status: 'active', expiresAt: TOMORROW });
    passExpiryDuringChange();

    const { body } = await requestAs(company.admin)
      .post('/company/bulk/expiry')
      .send({ ids: [expiring.id, other.id], expires_at: null });

    expect(body).toMatchObject({ updated_count: 1, skipped_ids: [expiring.id] });
    expect(await fetchStatus(expiring)).toBe('expired');
  });

  it('refuses a single renewal', async () => {
    const { id, company } = await createAuthorization({
      status: 'active',
      expiresAt: IN_ONE_MINUTE,
    });
    passExpiryDuringChange();

    const response = await requestAs(company.admin)
      .patch(`/company/authorizations/${id}`)
      .send({ expires_at: TOMORROW });

    expectError(response, 409, 'invalid_transition');
    expect(await listEvents({ id })).toEqual([]);
  });

  it.each(['accept', 'reject'])('refuses the answer %s', async (answer) => {
    const representative = await createUser();
    const { id } = await createAuthorization({ representative, expiresAt: IN_ONE_MINUTE });
    passExpiryDuringChange();

    const response = await requestAs(representative).post(`/authorizations/${id}/${answer}`);

    expectError(response, 409, 'invalid_transition');
    expect(await listEvents({ id })).toEqual([]);
  });

  it('refuses a renewal that leaves no time for the commit', async () => {
    const expiresAt = addDuration(NOW, { milliseconds: 100 });
    const { id, company } = await createAuthorization({ status: 'active', expiresAt });

    const response = await requestAs(company.admin)
      .patch(`/company/authorizations/${id}`)
      .send({ expires_at: TOMORROW });

    expectError(response, 409, 'invalid_transition');
  });
});
