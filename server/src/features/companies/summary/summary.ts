import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { addDuration } from '../../../lib/time.ts';
import { noticeMail } from '../../mail/notice.ts';
import { queueMail, type MailKind } from '../../mail/queue.ts';
import type { MailSection } from '../../mail/render.ts';
import {
  advanceSummarizedAt,
  findDueCompanies,
  findSummaryRecipients,
  findSummaryRows,
  TOPICS,
  type Topic,
} from './queries.ts';

// A job that runs again on the same day skips the companies that it has finished.
const MIN_INTERVAL_HOURS = 12;
const MAX_NAME_COUNT = 12;

// Every company's summary is queued at the same time, and must not delay single mail.
const summaryMail: MailKind = { ...noticeMail, priority: 'low' };

const SECTIONS: Record<Topic, { title: string; tableQuery: string }> = {
  checked_after_end: { title: 'Ended cards that were checked', tableQuery: 'filter=reported' },
  photo_changed: { title: 'Photos to review', tableQuery: 'filter=photo_pending_review' },
  photo_added: { title: 'Photos added', tableQuery: 'status=active' },
  photo_removed: { title: 'Photos removed', tableQuery: 'filter=no_photo' },
  expiring_soon: { title: 'Expiring soon', tableQuery: 'filter=expiring_soon' },
  email_failed: { title: 'Emails that failed', tableQuery: 'filter=email_failed' },
};

async function buildSections(
  { bulkDatabase, config }: Context,
  company: CompanyRow,
  now: Date,
): Promise<MailSection[]> {
  const tableUrl = `${config.publicUrl}/dashboard/authorizations`;
  const sections: MailSection[] = [];
  for (const topic of TOPICS) {
    const rows = await findSummaryRows(
      bulkDatabase,
      { company, topic, limit: MAX_NAME_COUNT },
      now,
    );
    const totalCount = rows[0]?.totalCount;
    if (!totalCount) continue;

    const url = `${tableUrl}?${SECTIONS[topic].tableQuery}`;
    const items = rows.map(({ id, repName }) => ({ label: repName, url: `${tableUrl}/${id}` }));
    if (totalCount > rows.length) items.push({ label: 'See all', url });
    sections.push({
      label: `${SECTIONS[topic].title} (${totalCount.toLocaleString('en')})`,
      url,
      items,
    });
  }
  return sections;
}

async function queueSummary(context: Context, company: CompanyRow, now: Date): Promise<void> {
  const sections = await buildSections(context, company, now);
  await runInTransaction(context.bulkDatabase, async (transaction) => {
    const isFirstRun = await advanceSummarizedAt(transaction, company, now);
    if (!isFirstRun || sections.length === 0) return;

    const content = {
      subject: `Daily summary for ${company.name}`,
      heading: 'Your daily summary',
      paragraphs: [`Here’s what’s new at ${company.name}.`],
      sections,
      footnote: `We send this only when something is new. You can turn it off in your account: ${context.config.publicUrl}/dashboard/account`,
    };
    const recipients = await findSummaryRecipients(transaction, company.id);
    const jobs = recipients.map((recipient) => ({
      recipient,
      resourceId: now.toISOString(),
      content,
    }));
    await queueMail(transaction, summaryMail, jobs);
  });
}

export async function queueDailySummaries(context: Context): Promise<void> {
  const now = context.clock.now();
  const summarizedBefore = addDuration(now, { hours: -MIN_INTERVAL_HOURS });
  for (const company of await findDueCompanies(context.bulkDatabase, summarizedBefore)) {
    await queueSummary(context, company, now);
  }
}
