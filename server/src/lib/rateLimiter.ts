import type { Clock } from '../adapters/clock.ts';
import type { Database } from '../database/client.ts';
import { decrementCounter, incrementCounters } from '../database/counters.ts';
import { createBatchLoader } from './batchLoader.ts';
import { ApiError } from './errors.ts';
import { computeKeyedHash } from './keyedHash.ts';
import { memoizeByReference } from './memoize.ts';
import { addDuration } from './time.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use of `limit` by `subject`, and throws `rate_limited` above the limit. */
  consumePoint(limit: RateLimit, subject: string): Promise<void>;
  /** Reverses `consumePoint`, for limits on failures, after an attempt that succeeded. */
  refundPoint(limit: RateLimit, subject: string): Promise<void>;
}

/**
 * Counts in PostgreSQL, so that every instance sees the same counters. Concurrent requests share
 * one statement, which the PostgreSQL stores of rate limit libraries do not offer.
 */
export function createRateLimiter(database: Database, clock: Clock, secret: string): RateLimiter {
  const getCounterLoader = memoizeByReference((limit: RateLimit) =>
    createBatchLoader((keys: readonly string[]) => {
      const now = clock.now();
      const windowEnd = addDuration(now, { seconds: limit.windowSeconds });
      return incrementCounters(database, keys, now, windowEnd);
    }),
  );

  // Subjects are email and IP addresses, which the table must not hold.
  function getKey(limit: RateLimit, subject: string): string {
    return `${limit.name}:${computeKeyedHash(secret, 'rate-limit', subject)}`;
  }

  return {
    async consumePoint(limit, subject) {
      const { points, expiresAt } = await getCounterLoader(limit).load(getKey(limit, subject));
      if (points <= limit.maxCount) return;

      const message = `Exceeded ${limit.name}: ${limit.maxCount} in ${limit.windowSeconds} s`;
      const retryAfterMs = expiresAt.getTime() - clock.now().getTime();
      throw new ApiError('rate_limited', message, { retryAfterMs });
    },
    refundPoint: (limit, subject) =>
      decrementCounter(database, getKey(limit, subject), limit.maxCount),
  };
}
