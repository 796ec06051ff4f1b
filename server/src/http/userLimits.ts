// The limits of the requests that cost much memory, CPU time or database time.
import type { Response } from 'express';
import type { Context } from '../context.ts';
import type { ConcurrencyLimit } from '../lib/concurrencyLimiter.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';

const INACTIVITY_TIMEOUT_MS = 60_000;

export interface UserLimits {
  concurrency: ConcurrencyLimit;
  rate?: RateLimit;
}

export const IMAGE_UPLOAD_LIMITS: UserLimits = {
  concurrency: { maxCount: 16, maxCountPerUser: 2 },
  rate: { name: 'image_uploads', maxCount: 20, windowSeconds: 600 },
};

export const IMPORT_LIMITS: UserLimits = {
  concurrency: { maxCount: 4, maxCountPerUser: 2 },
  rate: { name: 'imports', maxCount: 60, windowSeconds: 60 },
};

export const EXPORT_LIMITS: UserLimits = {
  concurrency: { maxCount: 6, maxCountPerUser: 2 },
  rate: { name: 'exports', maxCount: 30, windowSeconds: 600 },
};

/** No rate, because revoking must stay possible. One user cannot fill the revocation pool. */
export const BULK_CHANGE_LIMITS: UserLimits = {
  concurrency: { maxCount: 32, maxCountPerUser: 2 },
};

export function runWithinUserLimits(
  { concurrencyLimiter, rateLimiter }: Context,
  { limits, userId, response }: { limits: UserLimits; userId: string; response: Response },
  task: () => Promise<void>,
): Promise<void> {
  return concurrencyLimiter.runTask(limits.concurrency, userId, async () => {
    if (limits.rate) await rateLimiter.consumePoint(limits.rate, userId);
    // Closes the connection of a stalled upload or download, which frees its slot.
    response.setTimeout(INACTIVITY_TIMEOUT_MS);
    await task();
  });
}
