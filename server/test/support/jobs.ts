import { Logger, runOnce, type DbJob } from 'graphile-worker';
import { beforeEach, expect } from 'vitest';
import type { Context } from '../../src/context.ts';
import { createTaskList } from '../../src/jobs.ts';
import { context } from './instance.ts';

const pgPool = context.bulkDatabase.$client;
const silentLogger = new Logger(() => () => {});
// Without batching, `runOnce` resolves before the queue has recorded the last job's outcome.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Runs the jobs that are due, one at a time. Their mail arrives in `inbox`. */
export function runQueuedJobs(workerContext: Context = context): Promise<void> {
  return runOnce({
    pgPool: workerContext.bulkDatabase.$client,
    taskList: createTaskList(workerContext),
    preset,
    logger: silentLogger,
    noHandleSignals: true,
  });
}

/** Runs a task that the worker's schedule would start. */
export async function runScheduledTask(taskName: string): Promise<void> {
  await pgPool.query('select graphile_worker.add_job($1)', [taskName]);
  await runQueuedJobs();
}

export async function listQueuedJobs(): Promise<DbJob[]> {
  const { rows } = await pgPool.query('select * from graphile_worker._private_jobs order by id');
  return rows;
}

export async function waitForFailedAttempt(): Promise<void> {
  await expect.poll(async () => (await listQueuedJobs()).some((job) => job.last_error)).toBe(true);
}

/** Makes the jobs that await a retry due now. */
export async function skipRetryDelay(): Promise<void> {
  await pgPool.query('update graphile_worker._private_jobs set run_at = now()');
}

beforeEach(async () => {
  await pgPool.query('delete from graphile_worker._private_jobs');
});
