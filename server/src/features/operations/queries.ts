import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { RECIPIENT_FAULT_PREFIX } from '../../adapters/smtpError.ts';
import type { Executor } from '../../database/client.ts';
import { getOnlyRow } from '../../database/rows.ts';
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

export async function renewJobLock(executor: Executor, jobId: string): Promise<void> {
  await executor.execute(sql`
    update graphile_worker._private_jobs set locked_at = now()
    where id = ${jobId} and locked_at is not null`);
}

/** The queue's `force_unlock_workers` would also release the running jobs of the same instance. */
export async function unlockJobs(executor: Executor, lockAgeSeconds: number): Promise<void> {
  await executor.execute(sql`
    update graphile_worker._private_jobs set locked_at = null, locked_by = null
    where locked_at < now() - make_interval(secs => ${lockAgeSeconds})`);
}

/**
 * Counts the mail that has waited `minutes` because the relay fails or no worker takes it. One
 * recipient's full mailbox does not count, nor does a long queue that is being worked on.
 */
export async function countStuckMail(executor: Executor, minutes: number): Promise<number> {
  const cutoff = sql`now() - make_interval(mins => ${minutes})`;
  const isFailing = sql`
    created_at < ${cutoff} and not starts_with(last_error, ${RECIPIENT_FAULT_PREFIX})`;
  const isUnattended = sql`
    run_at < ${cutoff} and not exists (select from graphile_worker.jobs where locked_at > ${cutoff})`;
  const { rows } = await executor.execute<{ count: number }>(sql`
    select count(*)::int from graphile_worker.jobs
    where task_identifier like 'send%mail' and attempts < max_attempts
      and ((${isFailing}) or (${isUnattended}))`);
  return getOnlyRow(rows).count;
}

/** Changes nothing, but fails on a read-only database, where no check could be recorded. */
export async function assertDatabaseWritable(executor: Executor): Promise<void> {
  await executor.delete(rateLimits).where(sql`false`);
}
