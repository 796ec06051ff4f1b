import { and, eq, isNotNull } from 'drizzle-orm';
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

export function findVerifiedCompanies(executor: Executor): Promise<CompanyRow[]> {
  return executor.select().from(companies).where(isNotNull(companies.domainVerifiedAt));
}
