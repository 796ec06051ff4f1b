import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Job, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { SMTP_CONNECTION_COUNT } from './adapters/mailTransport.ts';
import type { Context } from './context.ts';
import { isDatabaseUnavailable, isReadOnlyError } from './database/client.ts';
import { createPool } from './database/pools.ts';
import { addLockRenewal } from './features/operations/jobLocks.ts';
import { createTaskList, CRONTAB } from './jobs.ts';
import { describeErrorForLog } from './lib/errorDetails.ts';

const RESTART_DELAY_MS = 1000;
const DRAIN_POLL_INTERVAL_MS = 10;

interface Worker {
  stop(): Promise<void>;
}

/** Drops the queue's own messages, because they quote the messages of errors. */
function createQueueLogger({ logger }: Context): Logger {
  return new Logger(() => (level, _message, metadata) => {
    if (level !== 'error') return;
    const error = describeErrorForLog(metadata?.error);
    const job = metadata?.job as Job | undefined;
    logger.error({ task: job?.task_identifier, attempt: job?.attempts, error }, 'Job queue error');
  });
}

function createTasksWithLockRenewal(context: Context): TaskList {
  const tasks = Object.entries(createTaskList(context));
  return Object.fromEntries(
    tasks.map(([name, task]) => [name, task && addLockRenewal(context, task)]),
  );
}

/**
 * Rejects with a failure to fetch jobs that the runner would repeat indefinitely: it caches the
 * failure of its first fetch, and it keeps its connections to a server that has become read-only.
 */
function waitForLastingFailure({ events }: Runner): Promise<never> {
  let hasFetched = false;
  events.once('worker:getJob:empty', () => (hasFetched = true));
  events.once('job:start', () => (hasFetched = true));
  return new Promise((_resolve, reject) => {
    events.on('worker:getJob:error', ({ error }) => {
      if (!hasFetched || isReadOnlyError(error)) reject(error);
    });
  });
}

/** `end` alone would drop the queries that await a connection, such as the last jobs' outcomes. */
async function drainPool(pool: Pool): Promise<void> {
  while (pool.waitingCount > 0) await sleep(DRAIN_POLL_INTERVAL_MS);
  await pool.end();
}

export function startWorker(context: Context): Worker {
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  // The queue does not await the query that records a job's outcome. Its batching options do, but
  // can hang the queue after an outage. Throwing any other rejection ends the process.
  function tolerateLostDatabase(error: unknown): void {
    if (!isDatabaseUnavailable(error)) throw error;
    context.logger.error({ error: describeErrorForLog(error) }, 'Job outcome not recorded');
  }

  function logFailure(error: unknown): void {
    context.logger.error({ error: describeErrorForLog(error) }, 'Job queue stopped');
  }

  async function runQueue(pgPool: Pool): Promise<void> {
    const runner = await run({
      pgPool,
      taskList: createTasksWithLockRenewal(context),
      crontab: CRONTAB,
      concurrency: SMTP_CONNECTION_COUNT,
      logger: createQueueLogger(context),
      noHandleSignals: true,
    });
    const mustStop = Promise.race([stopRequested, waitForLastingFailure(runner).catch(logFailure)]);
    await Promise.race([runner.promise, mustStop.then(() => runner.stop())]);
  }

  // Starts the queue again, on new connections, whenever it fails to start or stops.
  async function runQueueUntilStopped(): Promise<void> {
    // Never removed, because such a query can still fail after the queue has stopped.
    process.on('unhandledRejection', tolerateLostDatabase);
    while (!stopController.signal.aborted) {
      const pgPool = createPool(context.config.databaseUrl, 'queue');
      await runQueue(pgPool).catch(logFailure);
      await drainPool(pgPool);
      await Promise.race([sleep(RESTART_DELAY_MS, null, { ref: false }), stopRequested]);
    }
  }

  const stopped = runQueueUntilStopped();
  return {
    stop() {
      stopController.abort();
      return stopped;
    },
  };
}
