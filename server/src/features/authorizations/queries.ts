// Queries that several kinds of change share.
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { getEffectiveStatus, type EffectiveStatus } from '../../database/expressions.ts';
import { equalsAny } from '../../database/rows.ts';
import { authorizations, type NewAuthorizationRow } from '../../database/schema/authorizations.ts';
import { createNotFoundError } from './errors.ts';

export interface LockedRow {
  id: string;
  publicId: string;
  companyId: string;
  repName: string;
  repEmail: string;
  repUserId: string | null;
  role: string;
  status: EffectiveStatus;
  expiresAt: Date | null;
  emailResentAt: Date | null;
}

/** Throws unless each of `ids` meets `isOwned`. Locking in ID order prevents deadlocks. */
export async function lockAuthorizations(
  transaction: Executor,
  isOwned: SQL | undefined,
  ids: string[],
  now: Date,
): Promise<LockedRow[]> {
  const rows = await transaction
    .select({
      id: authorizations.id,
      publicId: authorizations.publicId,
      companyId: authorizations.companyId,
      repName: authorizations.repName,
      repEmail: authorizations.repEmail,
      repUserId: authorizations.repUserId,
      role: authorizations.role,
      status: getEffectiveStatus(now),
      expiresAt: authorizations.expiresAt,
      emailResentAt: authorizations.emailResentAt,
    })
    .from(authorizations)
    .where(and(isOwned, equalsAny(authorizations.id, ids)))
    .orderBy(authorizations.id)
    .for('no key update');

  const lockedIds = new Set(rows.map(({ id }) => id));
  const unknownId = ids.find((id) => !lockedIds.has(id));
  if (unknownId) throw createNotFoundError(unknownId);
  return rows;
}

export function isIssuedBy(companyId: string): SQL {
  return eq(authorizations.companyId, companyId);
}

export async function updateAuthorizations(
  executor: Executor,
  rows: { id: string }[],
  changes: Partial<NewAuthorizationRow>,
): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await executor.update(authorizations).set(changes).where(equalsAny(authorizations.id, ids));
}
