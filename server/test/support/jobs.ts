import { Logger, runOnce, type DbJob } from 'graphile-worker';
import { beforeEach } from 'vitest';
import { createTaskList } from '../../src/worker.ts';
import { context } from './instance.ts';

const pgPool = context.bulkDatabase.$client;
const silentLogger = new Logger(() => () => {});

/** Runs the jobs that are due, one at a time. Their mail arrives in `inbox`. */
export function runQueuedJobs(): Promise<void> {
  const taskList = createTaskList(context);
  return runOnce({ pgPool, taskList, logger: silentLogger, noHandleSignals: true });
}

export async function listQueuedJobs(): Promise<DbJob[]> {
  const { rows } = await pgPool.query('select * from graphile_worker._private_jobs order by id');
  return rows;
}

/** Makes the jobs that await a retry due now. */
export async function skipRetryDelay(): Promise<void> {
  await pgPool.query('update graphile_worker._private_jobs set run_at = now()');
}

beforeEach(async () => {
  await pgPool.query('delete from graphile_worker._private_jobs');
});
