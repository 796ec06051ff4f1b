import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { dailyEmailCounts } from '../../database/schema/limits.ts';

/** The fields of graphile-worker's `job_spec` type that mail uses. */
interface JobSpec {
  identifier: string;
  payload: object;
  job_key: string;
  priority: number;
  max_attempts: number;
}

/** A job replaces a queued one with the same key. */
export async function insertJobs(executor: Executor, jobs: JobSpec[]): Promise<void> {
  await executor.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)})
    ))`);
}

export async function deleteJobsByKeyPrefix(executor: Executor, prefix: string): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs
    where starts_with(key, ${prefix})`);
}

export async function findEmailCount(
  executor: Executor,
  userId: string,
  day: string,
): Promise<number> {
  const [row] = await executor
    .select()
    .from(dailyEmailCounts)
    .where(and(eq(dailyEmailCounts.userId, userId), eq(dailyEmailCounts.day, day)));
  return row?.emailCount ?? 0;
}

/** Returns the day's new total. */
export async function increaseEmailCount(
  executor: Executor,
  userId: string,
  day: string,
  emailCount: number,
): Promise<number> {
  const rows = await executor
    .insert(dailyEmailCounts)
    .values({ userId, day, emailCount })
    .onConflictDoUpdate({
      target: [dailyEmailCounts.userId, dailyEmailCounts.day],
      set: { emailCount: sql`${dailyEmailCounts.emailCount} + ${emailCount}` },
    })
    .returning();
  return getOnlyRow(rows).emailCount;
}
