import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { getEffectiveStatus, isOpen, type EffectiveStatus } from '../../database/expressions.ts';
import { equalsAny } from '../../database/rows.ts';
import { authorizations, type NewAuthorizationRow } from '../../database/schema/index.ts';

// Building a larger statement would block the event loop noticeably.
const INSERT_BATCH_SIZE = 250;

export interface Holder {
  id: string;
  rep_email: string;
  role: string;
}

const HOLDER_COLUMNS = {
  id: authorizations.id,
  rep_email: authorizations.repEmail,
  role: authorizations.role,
};

/** Returns the inserted rows. A duplicate or a colliding public ID is skipped without an error. */
export async function insertAuthorizations(
  transaction: Executor,
  rows: NewAuthorizationRow[],
): Promise<Holder[]> {
  const insertedRows: Holder[] = [];
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = await transaction
      .insert(authorizations)
      .values(rows.slice(start, start + INSERT_BATCH_SIZE))
      .onConflictDoNothing()
      .returning(HOLDER_COLUMNS);
    insertedRows.push(...batch);
  }
  return insertedRows;
}

export async function findOpenAuthorizations(
  executor: Executor,
  companyId: string,
  emails: string[],
  now: Date,
): Promise<Holder[]> {
  if (emails.length === 0) return [];
  return executor
    .select(HOLDER_COLUMNS)
    .from(authorizations)
    .where(
      and(
        eq(authorizations.companyId, companyId),
        equalsAny(authorizations.repEmail, emails),
        isOpen(now),
      ),
    );
}

interface ResendState {
  status: EffectiveStatus;
  repEmail: string;
  emailResentAt: Date | null;
}

export async function lockResendState(
  transaction: Executor,
  companyId: string,
  id: string,
  now: Date,
): Promise<ResendState | undefined> {
  const { repEmail, emailResentAt } = authorizations;
  const [state] = await transaction
    .select({ status: getEffectiveStatus(now), repEmail, emailResentAt })
    .from(authorizations)
    .where(and(eq(authorizations.companyId, companyId), eq(authorizations.id, id)))
    .for('no key update');
  return state;
}

export async function updateEmailState(
  executor: Executor,
  id: string,
  changes: Pick<NewAuthorizationRow, 'emailStatus' | 'emailResentAt'>,
): Promise<void> {
  await executor.update(authorizations).set(changes).where(eq(authorizations.id, id));
}
