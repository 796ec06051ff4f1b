import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Job } from 'graphile-worker';
import type { Context } from './context.ts';
import { isDatabaseUnavailable } from './database/client.ts';
import { createPool } from './database/pools.ts';
import { createTaskList, CRONTAB } from './jobs.ts';
import { describeErrorForLog } from './lib/errorDetails.ts';

const CONCURRENT_JOB_COUNT = 6;
const RESTART_DELAY_MS = 1000;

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

export function startWorker(context: Context): Worker {
  const pgPool = createPool(context.config.databaseUrl, 'queue');
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  // The queue does not await the query that records a job's outcome. Its batching options do, but
  // can hang the queue after an outage. Throwing any other rejection ends the process.
  function tolerateLostDatabase(error: unknown): void {
    if (!isDatabaseUnavailable(error)) throw error;
    context.logger.error({ error: describeErrorForLog(error) }, 'Job outcome not recorded');
  }

  async function runQueue(): Promise<void> {
    const runner = await run({
      pgPool,
      taskList: createTaskList(context),
      crontab: CRONTAB,
      concurrency: CONCURRENT_JOB_COUNT,
      logger: createQueueLogger(context),
      noHandleSignals: true,
    });
    await Promise.race([runner.promise, stopRequested.then(() => runner.stop())]);
  }

  // The queue fails to start while PostgreSQL is unreachable.
  async function runQueueUntilStopped(): Promise<void> {
    process.on('unhandledRejection', tolerateLostDatabase);
    while (!stopController.signal.aborted) {
      await runQueue().catch((error: unknown) => {
        context.logger.error({ error: describeErrorForLog(error) }, 'Job queue stopped');
      });
      await Promise.race([sleep(RESTART_DELAY_MS, null, { ref: false }), stopRequested]);
    }
    await pgPool.end();
    process.off('unhandledRejection', tolerateLostDatabase);
  }

  const stopped = runQueueUntilStopped();
  return {
    stop() {
      stopController.abort();
      return stopped;
    },
  };
}
