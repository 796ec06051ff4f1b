import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { isOpen } from '../../../database/expressions.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';

/** Marks every authorization that was issued to `email`, and returns the open ones. */
export async function markAccountDeleted(
  executor: Executor,
  email: string,
  now: Date,
): Promise<{ id: string }[]> {
  const rows = await executor
    .update(authorizations)
    .set({ isAccountDeleted: true, repUserId: null })
    .where(and(eq(authorizations.repEmail, email), eq(authorizations.isAccountDeleted, false)))
    .returning({ id: authorizations.id, isOpen: isOpen(now) });
  return rows.filter((row) => row.isOpen);
}
