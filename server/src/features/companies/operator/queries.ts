import { desc, eq, inArray, or, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { companies, type CompanyRow } from '../../../database/schema/companies.ts';
import { reports } from '../../../database/schema/reports.ts';
import { getCompanyNameKey } from '../../../lib/companyName.ts';
import { parsePublicId } from '../../../lib/publicId.ts';

export function findReports(executor: Executor, limit: number): Promise<object[]> {
  return executor
    .select({
      at: reports.at,
      reason: reports.reason,
      claimed_domain: reports.claimedDomain,
      authorization_id: authorizations.publicId,
      company: companies.name,
      company_id: companies.id,
    })
    .from(reports)
    .innerJoin(authorizations, eq(authorizations.id, reports.authorizationId))
    .innerJoin(companies, eq(companies.id, authorizations.companyId))
    .orderBy(desc(reports.at))
    .limit(limit);
}

/** `text` is part of a name or website, a company's ID, or one of its authorization IDs. */
export function searchCompanies(executor: Executor, text: string): Promise<CompanyRow[]> {
  const issuerIds = executor
    .select({ id: authorizations.companyId })
    .from(authorizations)
    .where(eq(authorizations.publicId, parsePublicId(text) ?? ''));
  return executor
    .select()
    .from(companies)
    .where(
      or(
        sql`strpos(${companies.nameKey}, ${getCompanyNameKey(text) || null}) > 0`,
        sql`strpos(${companies.website}, ${text.toLowerCase()}) > 0`,
        sql`${companies.id}::text = ${text}`,
        inArray(companies.id, issuerIds),
      ),
    )
    .orderBy(companies.createdAt);
}
