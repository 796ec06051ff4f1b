import { sql } from 'drizzle-orm';
import { Duration, type DurationLikeObject } from 'luxon';
import { rateLimits } from '../../src/database/schema/index.ts';
import { context, database } from './instance.ts';

/** Returns the rows of every table as text, including the job queue's. */
export async function dumpDatabase(): Promise<string> {
  const { rows } = await context.bulkDatabase.execute(sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return JSON.stringify(rows);
}

/** The rate limiter reads the system clock, so this moves its windows into the past instead. */
export async function advanceRateLimitTime(duration: DurationLikeObject): Promise<void> {
  const durationMs = Duration.fromObject(duration).toMillis();
  await database.update(rateLimits).set({ expire: sql`${rateLimits.expire} - ${durationMs}` });
}
