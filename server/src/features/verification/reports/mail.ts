import { describeReportReason, type ReportReason } from '../../../../shared/reportReasons.ts';
import type { Context } from '../../../context.ts';
import type { Executor } from '../../../database/client.ts';
import { notifyAdmins } from '../../companies/admins/notices.ts';
import { notifyOperator } from '../../mail/notice.ts';
import { describeWebsite } from '../../mail/render.ts';
import type { ReportedAuthorization } from './queries.ts';

interface Report extends ReportedAuthorization {
  reason: ReportReason;
  claimedDomain: string | undefined;
}

function listDetails(report: Report): { label: string; value: string }[] {
  return [
    { label: 'Report', value: describeReportReason(report.reason, report.claimedDomain) },
    { label: 'Representative', value: `${report.repName} · ${report.role}` },
    { label: 'Authorization ID', value: report.publicId },
  ];
}

export function emailCompany(
  context: Context,
  transaction: Executor,
  report: Report,
): Promise<void> {
  const url = `${context.config.publicUrl}/dashboard/authorizations/${report.id}`;
  return notifyAdmins(context, transaction, report.company.id, {
    subject: `Someone reported a visit with ${report.repName}’s card`,
    heading: 'A visit was reported',
    paragraphs: [
      `Someone who checked a card from ${report.company.name} sent this report. It’s anonymous, and the representative doesn’t see it.`,
      'The card’s status hasn’t changed. Any further reports this hour appear in its history.',
    ],
    details: listDetails(report),
    links: [{ label: 'Open the authorization', url }],
  });
}

export function emailOperator(
  context: Context,
  transaction: Executor,
  report: Report,
): Promise<void> {
  const { company } = report;
  return notifyOperator(context, transaction, {
    subject: `Someone reported a card from ${company.name}`,
    heading: 'A card was reported',
    paragraphs: [
      'Someone who checked this card sent an anonymous report. The company hasn’t been told.',
    ],
    details: [
      ...listDetails(report),
      { label: 'Company', value: company.name },
      { label: 'Website', value: describeWebsite(company.verifiedDomain) },
      { label: 'Company ID', value: company.id },
    ],
  });
}
