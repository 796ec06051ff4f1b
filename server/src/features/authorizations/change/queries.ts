import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { isOpen } from '../../../database/expressions.ts';
import { equalsAny } from '../../../database/rows.ts';
import {
  authorizations,
  type NewAuthorizationRow,
} from '../../../database/schema/authorizations.ts';

export interface ChangedRow {
  id: string;
  repEmail: string;
}

/** Returns those of `ids` that the company owns. Locking in ID order prevents deadlocks. */
export async function lockCompanyAuthorizations(
  transaction: Executor,
  companyId: string,
  ids: string[],
): Promise<string[]> {
  const rows = await transaction
    .select({ id: authorizations.id })
    .from(authorizations)
    .where(and(eq(authorizations.companyId, companyId), equalsAny(authorizations.id, ids)))
    .orderBy(authorizations.id)
    .for('no key update');
  return rows.map((row) => row.id);
}

export async function findIdsByEmail(executor: Executor, email: string): Promise<string[]> {
  const rows = await executor
    .select({ id: authorizations.id })
    .from(authorizations)
    .where(eq(authorizations.repEmail, email));
  return rows.map((row) => row.id);
}

/** Applies `changes` to those of `ids` that are not final, and returns them. */
export function updateOpenAuthorizations(
  executor: Executor,
  ids: string[],
  changes: Partial<NewAuthorizationRow>,
  now: Date,
): Promise<ChangedRow[]> {
  return executor
    .update(authorizations)
    .set(changes)
    .where(and(equalsAny(authorizations.id, ids), isOpen(now)))
    .returning({ id: authorizations.id, repEmail: authorizations.repEmail });
}
