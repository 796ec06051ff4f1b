import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Job, type Task, type TaskList } from 'graphile-worker';
import type { Context } from './context.ts';
import { createPool, isDatabaseUnavailable } from './database/client.ts';
import { reauthenticationMail, signInMail, signUpMail } from './features/auth/mail.ts';
import { revokeMail } from './features/authorizations/change/mail.ts';
import { issueMail } from './features/authorizations/issue/mail.ts';
import { recheckDomains } from './features/companies/domain/confirmation.ts';
import { invitationMail } from './features/companies/invitations/mail.ts';
import { noticeMail } from './features/mail/notice.ts';
import { deliverMail } from './features/mail/queue.ts';
import { pruneExpiredRows, unlockAbandonedJobs } from './features/operations/maintenance.ts';
import { describeErrorForLog } from './lib/errorDetails.ts';

const MAIL_KINDS = [
  signUpMail,
  signInMail,
  reauthenticationMail,
  issueMail,
  revokeMail,
  invitationMail,
  noticeMail,
];

const CRONTAB = `
* * * * * unlock_abandoned_jobs
*/10 * * * * prune_expired_rows
17 3 * * * recheck_domains ?fill=1d
`;

const CONCURRENT_JOB_COUNT = 6;
const RESTART_DELAY_MS = 1000;

interface Worker {
  stop(): Promise<void>;
}

export function createTaskList(context: Context): TaskList {
  const mailTasks = MAIL_KINDS.map((kind): [string, Task] => [
    kind.taskName,
    (payload, { job }) => deliverMail(context, kind, payload, job.attempts),
  ]);
  return {
    ...Object.fromEntries(mailTasks),
    unlock_abandoned_jobs: () => unlockAbandonedJobs(context),
    prune_expired_rows: () => pruneExpiredRows(context),
    recheck_domains: () => recheckDomains(context),
  };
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
  const pgPool = createPool(context.config.databaseUrl, CONCURRENT_JOB_COUNT);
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
