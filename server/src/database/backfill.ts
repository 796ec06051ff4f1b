// Fills in the derived columns that SQL cannot compute, where a migration has left them null.
import { eq, isNull } from 'drizzle-orm';
import { getCompanyNameKey } from '../lib/companyName.ts';
import type { Executor } from './client.ts';
import { companies } from './schema/companies.ts';

async function backfillCompanies(executor: Executor): Promise<void> {
  const rows = await executor.select().from(companies).where(isNull(companies.nameKey));
  for (const { id, name } of rows) {
    await executor
      .update(companies)
      .set({ nameKey: getCompanyNameKey(name) })
      .where(eq(companies.id, id));
  }
}

export async function backfillDerivedColumns(executor: Executor): Promise<void> {
  await backfillCompanies(executor);
}
