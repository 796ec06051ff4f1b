import { inArray, lte, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/client.ts';
import { equalsAny } from '../../database/rows.ts';
import { users } from '../../database/schema/accounts.ts';
import { companies } from '../../database/schema/companies.ts';
import { cardPhotos, mediaDeletions } from '../../database/schema/media.ts';

export async function insertDeletions(
  executor: Executor,
  keys: string[],
  dueAt: Date,
): Promise<void> {
  if (keys.length === 0) return;
  await executor.execute(sql`
    insert into ${mediaDeletions} (key, due_at) select unnest(${sql.param(keys)}::text[]), ${dueAt}`);
}

export function findDueDeletions(
  executor: Executor,
  now: Date,
  limit: number,
): Promise<{ id: number; key: string }[]> {
  return executor
    .select()
    .from(mediaDeletions)
    .where(lte(mediaDeletions.dueAt, now))
    .orderBy(mediaDeletions.id)
    .limit(limit);
}

export async function completeDeletions(executor: Executor, ids: number[]): Promise<void> {
  await executor.delete(mediaDeletions).where(inArray(mediaDeletions.id, ids));
}

/** Returns those of `keys` that no user, company or card refers to. */
export async function findUnusedKeys(executor: Executor, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const { photoKey } = users;
  const { logoKey } = companies;
  const { visibleKey } = cardPhotos;
  const rows = await unionAll(
    executor.select({ key: photoKey }).from(users).where(equalsAny(photoKey, keys)),
    executor.select({ key: logoKey }).from(companies).where(equalsAny(logoKey, keys)),
    executor.select({ key: visibleKey }).from(cardPhotos).where(equalsAny(visibleKey, keys)),
  );
  const usedKeys = new Set(rows.map((row) => row.key));
  return keys.filter((key) => !usedKeys.has(key));
}
