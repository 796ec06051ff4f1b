import { ApiError } from './errors.ts';
import { memoizeByReference } from './memoize.ts';

const RETRY_AFTER_MS = 5000;

export interface ConcurrencyLimit {
  maxCount: number;
  /** Below `maxCount`, so that one user cannot hold every slot. */
  maxCountPerUser: number;
}

export interface ConcurrencyLimiter {
  /** Runs `task` in a slot of `limit`. Throws `server_busy` at once when none is free. */
  runTask(limit: ConcurrencyLimit, userId: string, task: () => Promise<void>): Promise<void>;
}

/** Counts in memory, because it protects this instance's memory and connections. */
export function createConcurrencyLimiter(): ConcurrencyLimiter {
  const getSlotHolders = memoizeByReference<ConcurrencyLimit, string[]>(() => []);

  return {
    async runTask(limit, userId, task) {
      const holders = getSlotHolders(limit);
      const userCount = holders.filter((holder) => holder === userId).length;
      if (holders.length >= limit.maxCount || userCount >= limit.maxCountPerUser) {
        const message = `At most ${limit.maxCount} such requests run at once, and ${limit.maxCountPerUser} for one user`;
        throw new ApiError('server_busy', message, { retryAfterMs: RETRY_AFTER_MS });
      }

      holders.push(userId);
      try {
        await task();
      } finally {
        holders.splice(holders.indexOf(userId), 1);
      }
    },
  };
}
