import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.ts';
import { computeKeyedHash } from './keyedHash.ts';
import { memoizeByReference } from './memoize.ts';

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

/** Counts in PostgreSQL, so that every instance sees the same counters. */
export function createRateLimiter(pool: Pool, secret: string): RateLimiter {
  const getLimiter = memoizeByReference(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      }),
  );

  // Subjects are email and IP addresses, which the table must not hold.
  const hashSubject = (subject: string): string => computeKeyedHash(secret, 'rate-limit', subject);

  return {
    async consumePoint(limit, subject) {
      try {
        await getLimiter(limit).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `Exceeded ${limit.name}: ${limit.maxCount} in ${limit.windowSeconds} s`;
        throw new ApiError('rate_limited', message, { retryAfterMs: rejection.msBeforeNext });
      }
    },
    async refundPoint(limit, subject) {
      await getLimiter(limit).reward(hashSubject(subject));
    },
  };
}
