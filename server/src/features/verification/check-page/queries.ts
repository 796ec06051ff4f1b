import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { companies, type CompanyRow } from '../../../database/schema/companies.ts';

/** Branches may confirm the same `domain`. The oldest of them gives the page its name and logo. */
export async function findCompanyByVerifiedDomain(
  database: Executor,
  domain: string,
): Promise<Pick<CompanyRow, 'name' | 'logoKey'> | undefined> {
  const [company] = await database
    .select({ name: companies.name, logoKey: companies.logoKey })
    .from(companies)
    .where(and(eq(companies.verifiedDomain, domain), isNull(companies.suspendedAt)))
    .orderBy(companies.createdAt, companies.id)
    .limit(1);
  return company;
}
