import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { companies, type CompanyRow } from '../../../database/schema/companies.ts';

/** Returns nothing when the domain changed since `company` was read, as during the DNS lookup. */
export async function updateVerifiedAt(
  executor: Executor,
  company: CompanyRow,
  domainVerifiedAt: Date | null,
): Promise<CompanyRow | undefined> {
  const [updatedCompany] = await executor
    .update(companies)
    .set({ domainVerifiedAt })
    .where(and(eq(companies.id, company.id), eq(companies.domainToken, company.domainToken)))
    .returning();
  return updatedCompany;
}

/** Omits suspended companies, which keep their domain so that it stays blocked. */
export function findVerifiedCompanies(executor: Executor): Promise<CompanyRow[]> {
  return executor
    .select()
    .from(companies)
    .where(and(isNotNull(companies.verifiedDomain), isNull(companies.suspendedAt)));
}

/** Only a confirmed domain counts, because a fake company can enter the genuine one's website. */
export async function isDomainSuspended(executor: Executor, domain: string): Promise<boolean> {
  const isDomainOrSubdomain = sql`${`.${domain}`} like '%.' || ${companies.verifiedDomain}`;
  const condition = and(isDomainOrSubdomain, isNotNull(companies.suspendedAt));
  return (await executor.$count(companies, condition)) > 0;
}
