// Every job that the worker runs: the kinds of mail, the other tasks and their schedule.
import type { Task, TaskList } from 'graphile-worker';
import type { Context } from './context.ts';
import { reauthenticationMail, signInMail, signUpMail } from './features/auth/mail.ts';
import { correctionMail, revokeMail } from './features/authorizations/change/mail.ts';
import { issueMail } from './features/authorizations/issue/mail.ts';
import { deleteExpiredCardPhotos } from './features/authorizations/photos/cardPhotos.ts';
import { photoDeclinedMail } from './features/authorizations/photos/mail.ts';
import { claimBacklog } from './features/authorizations/representative/claiming.ts';
import { recheckDomains } from './features/companies/domain/confirmation.ts';
import { invitationMail } from './features/companies/invitations/mail.ts';
import { queueDailySummaries } from './features/companies/summary/summary.ts';
import { noticeMail } from './features/mail/notice.ts';
import { deliverMail } from './features/mail/queue.ts';
import { sweepImages } from './features/media/deletion.ts';
import { unlockAbandonedJobs } from './features/operations/jobLocks.ts';
import { pruneExpiredRows } from './features/operations/maintenance.ts';

const MAIL_KINDS = [
  signUpMail,
  signInMail,
  reauthenticationMail,
  issueMail,
  revokeMail,
  correctionMail,
  photoDeclinedMail,
  invitationMail,
  noticeMail,
];

export const CRONTAB = `
* * * * * unlock_abandoned_jobs
* * * * * sweep_images
*/10 * * * * prune_expired_rows
*/10 * * * * delete_expired_card_photos
17 3 * * * recheck_domains ?fill=1d
47 6 * * * queue_daily_summaries ?fill=1d
`;

export function createTaskList(context: Context): TaskList {
  const mailTasks = MAIL_KINDS.map((kind): [string, Task] => [
    kind.taskName,
    (payload, { job }) => deliverMail(context, kind, payload, job.attempts),
  ]);
  return {
    ...Object.fromEntries(mailTasks),
    unlock_abandoned_jobs: () => unlockAbandonedJobs(context),
    prune_expired_rows: () => pruneExpiredRows(context),
    sweep_images: () => sweepImages(context),
    delete_expired_card_photos: () => deleteExpiredCardPhotos(context),
    claim_backlog: (payload) => claimBacklog(context, payload),
    recheck_domains: () => recheckDomains(context),
    queue_daily_summaries: () => queueDailySummaries(context),
  };
}
