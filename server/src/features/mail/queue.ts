import { z } from 'zod';
import type { DeliveryStatus, MailMessage } from '../../adapters/mailTransport.ts';
import { SmtpError } from '../../adapters/smtpError.ts';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/client.ts';
import { describeErrorForLog } from '../../lib/errorDetails.ts';
import { deleteJobsByKeyPrefix, insertJobs } from './queries.ts';
import { renderMail, type MailContent } from './render.ts';

// With the queue's exponential backoff, the last attempt is about four days after the first.
const MAX_ATTEMPT_COUNT = 25;
// After small batches, but not after a large import.
const LOW_PRIORITY_NUMBER = 100;

const mailJobSchema = z.object({
  recipient: z.string(),
  resourceId: z.string().default(''),
  content: z.custom<MailContent>().optional(),
  /** Set when the delivery has ended, and only this status remains to be recorded. */
  status: z.enum(['sent', 'failed']).optional(),
});

/** `resourceId` is the authorization or invitation that the mail is about; codes have none. */
export type MailJob = z.output<typeof mailJobSchema>;
type MailJobInput = z.input<typeof mailJobSchema>;

export interface MailKind {
  /** Queued jobs store it, so renaming it needs a migration. */
  taskName: `send_${string}_mail`;
  /** `high` is for codes, for which someone is waiting, and `low` for scheduled mail. */
  priority: 'high' | 'normal' | 'low';
  /** Runs before each delivery attempt. Null drops the mail, which then counts as failed. */
  composeMail(context: Context, job: MailJob): Promise<MailContent | null>;
  recordDelivery?(context: Context, job: MailJob, status: DeliveryStatus): Promise<void>;
}

function getJobKeyPrefix(recipient: string): string {
  return `${recipient} `;
}

function getJobKey(kind: MailKind, job: MailJobInput): string {
  const { recipient, resourceId = '', status = '' } = job;
  return `${getJobKeyPrefix(recipient)}${kind.taskName} ${resourceId}${status}`;
}

/** The queue runs lower numbers first: codes, single mail, then scheduled and bulk mail. */
function getPriorityNumber(kind: MailKind, batchSize: number): number {
  return { high: 0, normal: batchSize, low: LOW_PRIORITY_NUMBER }[kind.priority];
}

/** Pass the transaction of the change that causes the mail, so that both commit or neither. */
export async function queueMail(
  transaction: Executor,
  kind: MailKind,
  jobs: MailJobInput[],
): Promise<void> {
  const jobSpecs = jobs.map((job) => ({
    identifier: kind.taskName,
    payload: job,
    job_key: getJobKey(kind, job),
    priority: getPriorityNumber(kind, jobs.length),
    max_attempts: MAX_ATTEMPT_COUNT,
  }));
  await insertJobs(transaction, jobSpecs);
}

export async function cancelQueuedMail(transaction: Executor, recipient: string): Promise<void> {
  await deleteJobsByKeyPrefix(transaction, getJobKeyPrefix(recipient));
}

async function attemptDelivery(
  { mailTransport, logger }: Context,
  kind: MailKind,
  message: MailMessage,
  attemptNumber: number,
): Promise<DeliveryStatus> {
  try {
    await mailTransport.sendMail(message);
    return 'sent';
  } catch (error) {
    const isPermanent = error instanceof SmtpError && error.isPermanent;
    if (!isPermanent && attemptNumber < MAX_ATTEMPT_COUNT) throw error;
    logger.warn({ task: kind.taskName, error: describeErrorForLog(error) }, 'Mail delivery failed');
    return 'failed';
  }
}

/** Runs one queued job. It rejects on a temporary failure, which makes the queue retry. */
export async function deliverMail(
  context: Context,
  kind: MailKind,
  payload: unknown,
  attemptNumber: number,
): Promise<void> {
  const job = mailJobSchema.parse(payload);
  if (job.status) return kind.recordDelivery?.(context, job, job.status);

  const content = await kind.composeMail(context, job);
  const message = content && renderMail(job.recipient, content);
  const status = message ? await attemptDelivery(context, kind, message, attemptNumber) : 'failed';
  try {
    await kind.recordDelivery?.(context, job, status);
  } catch {
    // A retry of this job would send the mail again, for as long as its row stayed locked.
    await queueMail(context.bulkDatabase, kind, [{ ...job, status }]);
  }
}
