import { getTableName } from 'drizzle-orm';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../database/client.ts';
import { rateLimits } from '../database/schema/index.ts';
import { computeKeyedHash } from '../lib/keyedHash.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use of `limit` by `subject`, or throws `rate_limited` and counts nothing. */
  consumePoint(limit: RateLimit, subject: string): Promise<void>;
  /** Reverses `consumePoint`, for limits on failures, after an attempt that succeeded. */
  refundPoint(limit: RateLimit, subject: string): Promise<void>;
}

/** Counts in PostgreSQL, so that every instance sees the same counters. */
export function createRateLimiter(database: Database, secret: string): RateLimiter {
  const stores = new Map<RateLimit, RateLimiterPostgres>();

  function getStore(limit: RateLimit): RateLimiterPostgres {
    const store =
      stores.get(limit) ??
      new RateLimiterPostgres({
        storeClient: database.$client,
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      });
    stores.set(limit, store);
    return store;
  }

  // Subjects are email and IP addresses, which the table must not hold.
  function hashSubject(subject: string): string {
    return computeKeyedHash(secret, 'rate-limit', subject);
  }

  async function refundPoint(limit: RateLimit, subject: string): Promise<void> {
    await getStore(limit).reward(hashSubject(subject));
  }

  async function consumePoint(limit: RateLimit, subject: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await getStore(limit).penalty(hashSubject(subject));
    if (consumedPoints <= limit.maxCount) return;

    await refundPoint(limit, subject);
    const message = `Exceeded ${limit.name}: ${limit.maxCount} in ${limit.windowSeconds} s`;
    throw new ApiError('rate_limited', message, { retryAfterMs: msBeforeNext });
  }

  return { consumePoint, refundPoint };
}

/** Returns the client's IPv4 address or IPv6 /64 prefix; one subscriber controls a whole /64. */
export function getClientNetwork(request: Request): string {
  const clientIp = request.ip ?? '';
  if (!clientIp.includes(':') || !ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
