import { describe, expect, it } from 'vitest';
import { authorizationEvents } from '../../src/database/schema/authorizations.ts';
import { addDuration } from '../../src/lib/time.ts';
import {
  createAdmin,
  createAuthorization,
  createCompany,
  createUser,
  database,
  expectFieldErrors,
  fetchStatus,
  issueAuthorization,
  listEvents,
  NOW,
  request,
  requestAs,
  revokeAuthorization,
  runConcurrently,
  TOMORROW,
} from '../support/index.ts';

function fetchHistory({ id, company }, query = {}) {
  return requestAs(company.admin).get(`/company/authorizations/${id}/events`).query(query);
}

async function fetchAllItems(authorization, query = {}) {
  const { body } = await fetchHistory(authorization, query).expect(200);
  if (!body.next_cursor) return body.items;
  return [
    ...body.items,
    ...(await fetchAllItems(authorization, { ...query, cursor: body.next_cursor })),
  ];
}

async function insertEvents({ id }, kind, times) {
  const rows = times.map((time) => ({ authorizationId: id, kind, at: new Date(time) }));
  await database.insert(authorizationEvents).values(rows);
}

/** Returns `timeCount` times, `intervalHours` apart, from midnight in Tokyo onwards. */
function listTimes(timeCount, intervalHours) {
  const startTime = new Date('2030-01-01T00:00+09:00');
  return Array.from({ length: timeCount }, (_, index) =>
    addDuration(startTime, { hours: index * intervalHours }),
  );
}

describe('GET /company/authorizations/:id/events', () => {
  it('lists who did what, newest first', async () => {
    const company = await createCompany();
    const user = await createUser();
    const { id, public_id } = (await issueAuthorization(company.admin, { rep_email: user.email }))
      .body;
    await requestAs(user).post(`/authorizations/${id}/accept`);
    await request().get(`/verify/${public_id}`);
    await requestAs(company.admin)
      .patch(`/company/authorizations/${id}`)
      .send({ expires_at: TOMORROW });
    await requestAs(company.admin).post(`/authorizations/${id}/revoke`);

    expect(await fetchAllItems({ id, company })).toMatchObject([
      { kind: 'revoked', actor_email: company.admin.email },
      { kind: 'expiry_changed', expires_at: TOMORROW.toISOString() },
      { kind: 'viewed_by_verifier', actor_email: null },
      { kind: 'accepted', actor_email: user.email },
      { kind: 'claimed', actor_email: user.email },
      { kind: 'issued', actor_email: company.admin.email },
    ]);
  });

  it("groups a day's verifications, with their count and last time", async () => {
    const authorization = await createAuthorization();
    await insertEvents(authorization, 'viewed_by_verifier', [
      '2030-06-01T00:00:00.000Z',
      '2030-06-01T23:59:59.999Z',
      '2030-06-02T00:00:00.000Z',
    ]);

    expect(await fetchAllItems(authorization, { time_zone: 'UTC' })).toMatchObject([
      { at: '2030-06-02T00:00:00.000Z', count: 1 },
      { at: '2030-06-01T23:59:59.999Z', count: 2 },
    ]);
  });

  it('counts the checks after the end apart from the others of that day', async () => {
    const authorization = await createAuthorization({ status: 'active' });
    await fetchStatus(authorization);
    await revokeAuthorization(authorization);
    await runConcurrently(4, () => fetchStatus(authorization));

    expect(await fetchAllItems(authorization)).toMatchObject([
      { kind: 'viewed_by_verifier', is_after_end: true, count: 4 },
      { kind: 'revoked' },
      { kind: 'viewed_by_verifier', is_after_end: false, count: 1 },
    ]);
  });

  it('lists a report with its reason and no actor', async () => {
    const authorization = await createAuthorization();
    await request()
      .post(`/verify/${authorization.publicId}/reports`)
      .send({ reason: 'misconduct' });

    expect(await fetchAllItems(authorization)).toMatchObject([
      { kind: 'reported', report_reason: 'misconduct', actor_email: null, is_actor_deleted: false },
    ]);
  });

  it('marks an actor whose account was deleted', async () => {
    const authorization = await createAuthorization();
    const admin = await createAdmin(authorization.company);
    await requestAs(admin).post(`/authorizations/${authorization.id}/revoke`);
    await requestAs(admin).delete('/account');

    expect(await fetchAllItems(authorization)).toMatchObject([
      { kind: 'revoked', actor_email: null, is_actor_deleted: true },
    ]);
  });

  it("omits another authorization's verifications", async () => {
    const authorization = await createAuthorization();
    await fetchStatus(await createAuthorization({ company: authorization.company }));

    expect(await fetchAllItems(authorization)).toEqual([]);
  });

  it.each([
    ['an ordinary day', 'Asia/Kathmandu', '2030-01-10T00:00+05:45', '2030-01-11T00:00+05:45'],
    ['a 23-hour day', 'America/New_York', '2030-03-10T00:00-05:00', '2030-03-11T00:00-04:00'],
    ['a 25-hour day', 'Europe/Berlin', '2029-10-28T00:00+02:00', '2029-10-29T00:00+01:00'],
    [
      'a day without midnight',
      'America/Havana',
      '2030-03-10T01:00-04:00',
      '2030-03-11T00:00-04:00',
    ],
    ['a day with two midnights', 'Atlantic/Azores', '2029-10-28T00:00Z', '2029-10-29T00:00-01:00'],
  ])('finds the bounds of %s in %s', async (_description, timeZone, dayStart, nextDayStart) => {
    const authorization = await createAuthorization();
    const [startMs, endMs] = [Date.parse(dayStart), Date.parse(nextDayStart)];
    await insertEvents(authorization, 'viewed_by_verifier', [
      startMs - 1,
      startMs,
      endMs - 1,
      endMs,
    ]);

    const { body } = await fetchHistory(authorization, { time_zone: timeZone });

    expect(body.items.map(({ count }) => count)).toEqual([1, 2, 1]);
  });

  it('groups before paging, so that no day is split or repeated', async () => {
    const authorization = await createAuthorization();
    await insertEvents(authorization, 'viewed_by_verifier', listTimes(50 * 24, 1));
    await insertEvents(authorization, 'expiry_changed', listTimes(70, 17));

    const items = await fetchAllItems(authorization, { time_zone: 'Asia/Tokyo' });

    const days = items.filter(({ kind }) => kind === 'viewed_by_verifier');
    expect(days.map(({ count }) => count)).toEqual(Array(50).fill(24));
    expect(items).toHaveLength(120);
  });

  it('reaches every item in order when verifications are months apart', async () => {
    const authorization = await createAuthorization();
    const times = listTimes(6, -100 * 24);
    await insertEvents(authorization, 'viewed_by_verifier', [times[0], times[2], times[4]]);
    await insertEvents(authorization, 'expiry_changed', [times[1], times[3], times[5]]);

    const items = await fetchAllItems(authorization);

    expect(items.map(({ at }) => new Date(at))).toEqual(times);
  });

  it('pages through events that share one time', async () => {
    const authorization = await createAuthorization();
    await insertEvents(authorization, 'expiry_changed', Array(45).fill(NOW));

    const items = await fetchAllItems(authorization);

    const events = await listEvents(authorization);
    expect(items.map(({ id }) => id)).toEqual(events.map(({ id }) => id).toReversed());
  });

  // Browsers report these former names, which some PostgreSQL installations do not know.
  it.each(['Asia/Calcutta', 'Europe/Kiev', 'America/Buenos_Aires', 'US/Pacific-New'])(
    'accepts the time zone %s',
    async (timeZone) => {
      const authorization = await createAuthorization();
      await fetchStatus(authorization);

      expect(await fetchAllItems(authorization, { time_zone: timeZone })).toHaveLength(1);
    },
  );

  it('refuses an unknown time zone', async () => {
    const response = await fetchHistory(await createAuthorization(), { time_zone: 'Mars/Olympus' });

    expectFieldErrors(response, { time_zone: 'invalid' });
  });
});
