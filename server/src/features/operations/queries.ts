import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { oneTimeCodes, sessions, users } from '../../database/schema/accounts.ts';
import { accessLosses, invitations } from '../../database/schema/companies.ts';
import { dailyEmailCounts, rateLimits } from '../../database/schema/limits.ts';
import { addDuration, getUtcDay } from '../../lib/time.ts';

const ACCESS_LOSS_RETENTION_DAYS = 30;

export async function deleteExpiredRows(executor: Executor, now: Date): Promise<void> {
  await executor.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
  await executor.delete(sessions).where(lt(sessions.expiresAt, now));
  await executor.delete(invitations).where(lt(invitations.expiresAt, now));
  await executor
    .delete(accessLosses)
    .where(lt(accessLosses.at, addDuration(now, { days: -ACCESS_LOSS_RETENTION_DAYS })));
  await executor.delete(dailyEmailCounts).where(lt(dailyEmailCounts.day, getUtcDay(now)));
  await executor.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

/** Keeps a user who holds a code, since they may be about to confirm. */
export async function deleteUnconfirmedUsers(
  executor: Executor,
  createdBefore: Date,
): Promise<void> {
  const code = executor.select().from(oneTimeCodes).where(eq(oneTimeCodes.userId, users.id));
  await executor
    .delete(users)
    .where(
      and(eq(users.emailVerified, false), lt(users.createdAt, createdBefore), notExists(code)),
    );
}

/** A job that has no attempts left stays in the queue, with its recipient's address. */
export async function deleteExhaustedJobs(executor: Executor): Promise<void> {
  await executor.execute(sql`
    select count(*) from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
    ))`);
}

/** Considers only mail jobs, because the other jobs have no bound on their duration. */
export async function unlockWorkers(executor: Executor, lockedBefore: Date): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${lockedBefore} and task_identifier like 'send%mail'
    ))`);
}
