import type { Context } from '../../context.ts';
import { addDuration } from '../../lib/time.ts';
import {
  deleteExhaustedJobs,
  deleteExpiredRows,
  deleteUnconfirmedUsers,
  unlockWorkers,
} from './queries.ts';

const UNCONFIRMED_ACCOUNT_DAYS = 7;
// Several times the SMTP timeouts, so a job that is locked for this long has lost its worker.
const ABANDONED_LOCK_MINUTES = 3;

export async function pruneExpiredRows({ bulkDatabase, clock }: Context): Promise<void> {
  const now = clock.now();
  await deleteExpiredRows(bulkDatabase, now);
  await deleteUnconfirmedUsers(bulkDatabase, addDuration(now, { days: -UNCONFIRMED_ACCOUNT_DAYS }));
  await deleteExhaustedJobs(bulkDatabase);
}

/** The queue itself would keep a killed worker's jobs locked for four hours. */
export async function unlockAbandonedJobs({ bulkDatabase, clock }: Context): Promise<void> {
  await unlockWorkers(bulkDatabase, addDuration(clock.now(), { minutes: -ABANDONED_LOCK_MINUTES }));
}
