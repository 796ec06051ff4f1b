import type { Context } from '../../context.ts';
import { addDuration } from '../../lib/time.ts';
import { deleteExhaustedJobs, deleteExpiredRows, deleteUnconfirmedUsers } from './queries.ts';

const UNCONFIRMED_ACCOUNT_DAYS = 7;

export async function pruneExpiredRows({ bulkDatabase, clock }: Context): Promise<void> {
  const now = clock.now();
  await deleteExpiredRows(bulkDatabase, now);
  await deleteUnconfirmedUsers(bulkDatabase, addDuration(now, { days: -UNCONFIRMED_ACCOUNT_DAYS }));
  await deleteExhaustedJobs(bulkDatabase);
}
