import { eq, sql } from 'drizzle-orm';
import { memoizeByReference } from '../lib/memoize.ts';
import type { Executor } from './client.ts';
import { rateLimits } from './schema/limits.ts';

export type Counter = typeof rateLimits.$inferSelect;

const getIncrementStatement = memoizeByReference((database: Executor) => {
  const { points, expiresAt } = rateLimits;
  const hasEnded = sql`${expiresAt} <= ${sql.placeholder('now')}`;
  // Concurrent statements deadlock unless they lock their rows in the same order.
  const increments = sql`
    select key, count(*), ${sql.placeholder('windowEnd')}
    from unnest(${sql.placeholder('keys')}::text[]) as key
    group by key order by key`;

  return database
    .insert(rateLimits)
    .select(increments)
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        points: sql`case when ${hasEnded} then 0 else ${points} end + excluded.points`,
        expiresAt: sql`case when ${hasEnded} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning()
    .prepare('increment_counters');
});

/**
 * Adds one point for each of `keys`, and returns the counter after each addition. A key that
 * occurs twice thus yields two consecutive values. A new or ended window lasts until `windowEnd`.
 */
export async function incrementCounters(
  database: Executor,
  keys: readonly string[],
  now: Date,
  windowEnd: Date,
): Promise<Counter[]> {
  const counters = await getIncrementStatement(database).execute({ keys, now, windowEnd });
  const countersByKey = new Map(counters.map((counter) => [counter.key, counter]));

  // The statement returns each key's last value, so the earlier ones are counted back from it.
  const lastFirst = keys.toReversed().map((key) => {
    const counter = countersByKey.get(key);
    if (!counter) throw new Error(`increment_counters returned no row for ${key}`);
    countersByKey.set(key, { ...counter, points: counter.points - 1 });
    return counter;
  });
  return lastFirst.reverse();
}

/** Points above `maxPoints` stand for refused requests, so they are dropped too. */
export async function decrementCounter(
  database: Executor,
  key: string,
  maxPoints: number,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ points: sql`least(${rateLimits.points}, ${maxPoints}) - 1` })
    .where(eq(rateLimits.key, key));
}
