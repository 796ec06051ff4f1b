import { sql } from 'drizzle-orm';
import { Duration, type DurationLikeObject } from 'luxon';
import { rateLimits } from '../../src/database/schema/limits.ts';
import { database } from './instance.ts';

/** The rate limiter follows the system clock, so this moves its windows into the past instead. */
export async function advanceRateLimitTime(duration: DurationLikeObject): Promise<void> {
  const durationMs = Duration.fromObject(duration).toMillis();
  await database.update(rateLimits).set({ expire: sql`${rateLimits.expire} - ${durationMs}` });
}
