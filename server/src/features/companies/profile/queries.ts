import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import { companies, type CompanyRow } from '../../../database/schema/companies.ts';

export async function insertCompany(
  executor: Executor,
  company: typeof companies.$inferInsert,
): Promise<CompanyRow> {
  return getOnlyRow(await executor.insert(companies).values(company).returning());
}

export async function findCompanyForUpdate(
  transaction: Executor,
  id: string,
): Promise<CompanyRow | undefined> {
  const [company] = await transaction
    .select()
    .from(companies)
    .where(eq(companies.id, id))
    .for('no key update');
  return company;
}

/** Returns the companies whose name key starts `text`. A suspended one's name is free for others. */
export function findCompaniesByKeyPrefix(executor: Executor, text: string): Promise<CompanyRow[]> {
  const prefixes = [...text].map((_, index, characters) => characters.slice(0, index + 1).join(''));
  return executor
    .select()
    .from(companies)
    .where(and(inArray(companies.nameKey, prefixes), isNull(companies.suspendedAt)))
    .orderBy(companies.createdAt);
}

export async function updateCompany(
  executor: Executor,
  id: string,
  changes: Partial<CompanyRow>,
): Promise<CompanyRow> {
  const rows = await executor
    .update(companies)
    .set(changes)
    .where(eq(companies.id, id))
    .returning();
  return getOnlyRow(rows);
}

export async function deleteCompany(executor: Executor, id: string): Promise<void> {
  await executor.delete(companies).where(eq(companies.id, id));
}
