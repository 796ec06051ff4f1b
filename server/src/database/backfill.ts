// Fills in the derived columns that SQL cannot compute, where a migration has left them empty.
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { getCompanyNameKey } from '../lib/companyName.ts';
import type { Executor } from './client.ts';
import { getSearchText } from './derivedColumns.ts';
import { authorizations } from './schema/authorizations.ts';
import { companies } from './schema/companies.ts';

const BATCH_SIZE = 5000;

async function backfillCompanies(executor: Executor): Promise<void> {
  const rows = await executor.select().from(companies).where(isNull(companies.nameKey));
  for (const { id, name } of rows) {
    await executor
      .update(companies)
      .set({ nameKey: getCompanyNameKey(name) })
      .where(eq(companies.id, id));
  }
}

async function backfillSearchTexts(executor: Executor, afterId?: string): Promise<void> {
  const rows = await executor
    .select()
    .from(authorizations)
    .where(
      and(eq(authorizations.searchText, ''), afterId ? gt(authorizations.id, afterId) : undefined),
    )
    .orderBy(authorizations.id)
    .limit(BATCH_SIZE);
  if (rows.length === 0) return;

  const texts = rows.map((row) => ({ id: row.id, text: getSearchText(row) }));
  await executor.execute(sql`
    update ${authorizations} set search_text = batch.text
    from json_to_recordset(${JSON.stringify(texts)}) as batch (id uuid, text text)
    where ${authorizations.id} = batch.id`);
  return backfillSearchTexts(executor, rows.at(-1)?.id);
}

export async function backfillDerivedColumns(executor: Executor): Promise<void> {
  await backfillCompanies(executor);
  await backfillSearchTexts(executor);
}
