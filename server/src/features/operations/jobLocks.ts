// The queue would keep a killed worker's jobs locked for four hours. So a running job renews its
// lock, and a lock that is no longer renewed is released.
import type { Task } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { describeErrorForLog } from '../../lib/errorDetails.ts';
import { renewJobLock, unlockJobs } from './queries.ts';

const RENEWAL_INTERVAL_MS = 10_000;
const ABANDONED_LOCK_SECONDS = 60;

export function addLockRenewal({ database, logger }: Context, task: Task): Task {
  return async (payload, helpers) => {
    const timer = setInterval(() => {
      renewJobLock(database, helpers.job.id).catch((error: unknown) => {
        logger.warn({ error: describeErrorForLog(error) }, 'Job lock not renewed');
      });
    }, RENEWAL_INTERVAL_MS);
    try {
      await task(payload, helpers);
    } finally {
      clearInterval(timer);
    }
  };
}

export function unlockAbandonedJobs({ database }: Context): Promise<void> {
  return unlockJobs(database, ABANDONED_LOCK_SECONDS);
}
