import { eq, like, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { oneTimeCodes, sessions } from '../../src/database/schema/accounts.ts';
import { rateLimits } from '../../src/database/schema/limits.ts';
import {
  clock,
  createAuthorization,
  createCompany,
  createUser,
  database,
  dumpDatabase,
  fetchStatus,
  generateEmail,
  ONE_MINUTE_AGO,
  PASSWORD,
  requestAs,
  requestSignInCode,
  requestSignUpCode,
  runScheduledTask,
  signInWithCode,
  signInWithPassword,
  startInstanceWithWorker,
  TOMORROW,
} from '../support/index.ts';

async function pruneAfter(duration) {
  clock.advanceTime(duration);
  await runScheduledTask('prune_expired_rows');
}

describe('the worker', () => {
  it('schedules the maintenance tasks', async () => {
    const query = sql`select identifier from graphile_worker._private_known_crontabs order by 1`;

    await startInstanceWithWorker();

    await expect
      .poll(async () => (await database.execute(query)).rows.map(({ identifier }) => identifier))
      .toEqual(
        expect.arrayContaining([
          'prune_expired_rows',
          'queue_daily_summaries',
          'recheck_domains',
          'unlock_abandoned_jobs',
        ]),
      );
  });
});

describe('pruning', () => {
  it.each([
    [9, 1],
    [11, 0],
  ])('after %i minutes leaves %i codes', async (minutes, expectedCount) => {
    const user = await createUser();
    await requestSignInCode(user.email);

    await pruneAfter({ minutes });

    expect(await database.$count(oneTimeCodes, eq(oneTimeCodes.userId, user.id))).toBe(
      expectedCount,
    );
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('after %i days leaves %i sessions', async (days, expectedCount) => {
    const user = await createUser();

    await pruneAfter({ days });

    expect(await database.$count(sessions, eq(sessions.userId, user.id))).toBe(expectedCount);
  });

  it('deletes only the expired rate limit counters', async () => {
    await database.insert(rateLimits).values([
      { key: 'test:expired', points: 1, expire: ONE_MINUTE_AGO.getTime() },
      { key: 'test:current', points: 1, expire: TOMORROW.getTime() },
    ]);

    await runScheduledTask('prune_expired_rows');

    const rows = await database.select().from(rateLimits).where(like(rateLimits.key, 'test:%'));
    expect(rows).toMatchObject([{ key: 'test:current' }]);
  });

  it('deletes the address of an account that was never confirmed', async () => {
    const email = generateEmail();
    await requestSignUpCode(email);

    await pruneAfter({ days: 8 });

    expect(await dumpDatabase()).not.toContain(email);
  });

  it('keeps an old unconfirmed account that is about to confirm', async () => {
    const email = generateEmail();
    await requestSignUpCode(email);
    clock.advanceTime({ days: 8 });
    const code = await requestSignUpCode(email);

    await pruneAfter({ minutes: 1 });

    expect((await signInWithCode(email, code)).status).toBe(200);
  });

  it('deletes the address of an expired invitation', async () => {
    const email = generateEmail();
    const { admin } = await createCompany();
    await requestAs(admin).post('/company/invitations').send({ email }).expect(201);

    await pruneAfter({ days: 8 });

    expect(await dumpDatabase()).not.toContain(email);
  });

  it('keeps confirmed accounts and expired authorizations', async () => {
    const representative = await createUser({ password: PASSWORD });
    const authorization = await createAuthorization({ status: 'expired', representative });

    await pruneAfter({ years: 5 });

    expect((await signInWithPassword(representative.email, PASSWORD)).status).toBe(200);
    expect(await fetchStatus(authorization)).toBe('expired');
  });
});
