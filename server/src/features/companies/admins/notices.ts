import type { Context } from '../../../context.ts';
import type { Executor } from '../../../database/client.ts';
import { queueNotice } from '../../mail/notice.ts';
import type { MailContent } from '../../mail/render.ts';
import { findAdmins } from './queries.ts';

/** Emails the company's current admins, so call it before removing one. */
export async function notifyAdmins(
  { config }: Context,
  transaction: Executor,
  companyId: string,
  notice: Omit<MailContent, 'footnote'>,
): Promise<void> {
  const recipients = (await findAdmins(transaction, companyId)).map((admin) => admin.email);
  await queueNotice(transaction, recipients, {
    links: [{ label: 'Open the dashboard', url: `${config.publicUrl}/dashboard/` }],
    footnote: `Every admin gets this email. If something looks wrong and you can’t fix it, write to ${config.supportEmail}.`,
    ...notice,
  });
}
