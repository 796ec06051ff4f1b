// A notice describes something that has happened, so its text is fixed when it is queued.
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/client.ts';
import { queueMail, type MailKind } from './queue.ts';
import type { MailContent } from './render.ts';

export const noticeMail: MailKind = {
  taskName: 'send_notice_mail',
  priority: 'normal',
  composeMail: async (_context, job) => job.content ?? null,
};

/** Counts against no daily limit, because a limit would let its cause suppress the notice. */
export async function queueNotice(
  transaction: Executor,
  recipients: string[],
  content: MailContent,
): Promise<void> {
  // One at a time, so that a notice to many admins is not ranked as bulk mail.
  for (const recipient of recipients) {
    await queueMail(transaction, noticeMail, [{ recipient, resourceId: randomUUID(), content }]);
  }
}

export function notifyOperator(
  { config }: Context,
  transaction: Executor,
  notice: Omit<MailContent, 'footnote'>,
): Promise<void> {
  const footnote =
    'You get this email as Sentby’s operator. To see or suspend a company, use “npm run operator”.';
  return queueNotice(transaction, [config.supportEmail], { ...notice, footnote });
}
