import { and, eq, gt } from 'drizzle-orm';
import type { ReportReason } from '../../../../shared/reportReasons.ts';
import type { Executor } from '../../../database/client.ts';
import { isUnsuspendedIssuer } from '../../../database/expressions.ts';
import { acquireAdvisoryLock } from '../../../database/rows.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { companies, type CompanyRow } from '../../../database/schema/companies.ts';
import { reports } from '../../../database/schema/reports.ts';

export interface ReportedAuthorization {
  id: string;
  publicId: string;
  repName: string;
  role: string;
  company: CompanyRow;
}

/** Orders concurrent reports with an advisory lock, because a row lock would delay a revocation. */
export async function lockReportedAuthorization(
  transaction: Executor,
  publicId: string,
): Promise<ReportedAuthorization | undefined> {
  await acquireAdvisoryLock(transaction, `reports ${publicId}`);
  const { id, repName, role } = authorizations;
  const [row] = await transaction
    .select({ id, publicId: authorizations.publicId, repName, role, company: companies })
    .from(authorizations)
    .innerJoin(companies, isUnsuspendedIssuer())
    .where(eq(authorizations.publicId, publicId));
  return row;
}

export async function findEmailedReasons(
  executor: Executor,
  authorizationId: string,
  startTime: Date,
): Promise<ReportReason[]> {
  const rows = await executor
    .select({ reason: reports.reason })
    .from(reports)
    .where(
      and(
        eq(reports.authorizationId, authorizationId),
        gt(reports.at, startTime),
        reports.isEmailed,
      ),
    );
  return rows.map((row) => row.reason);
}

export async function isVerifiedDomain(executor: Executor, domain: string): Promise<boolean> {
  return (await executor.$count(companies, eq(companies.verifiedDomain, domain))) > 0;
}

export async function insertReport(
  executor: Executor,
  report: typeof reports.$inferInsert,
): Promise<void> {
  await executor.insert(reports).values(report);
}
