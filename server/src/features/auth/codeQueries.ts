import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { oneTimeCodes } from '../../database/schema/accounts.ts';

export async function replaceCode(
  executor: Executor,
  code: typeof oneTimeCodes.$inferInsert,
): Promise<void> {
  await executor
    .insert(oneTimeCodes)
    .values(code)
    .onConflictDoUpdate({ target: oneTimeCodes.userId, set: { ...code, attemptCount: 0 } });
}

/** Counts one attempt. Returns false when the user has no unexpired code with attempts left. */
export async function countCodeAttempt(
  executor: Executor,
  userId: string,
  maxAttemptCount: number,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(
      and(
        eq(oneTimeCodes.userId, userId),
        lt(oneTimeCodes.attemptCount, maxAttemptCount),
        gt(oneTimeCodes.expiresAt, now),
      ),
    );
  return rowCount === 1;
}

/** Returns whether the code matched. Of concurrent calls, only one can delete it. */
export async function deleteMatchingCode(
  executor: Executor,
  userId: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(oneTimeCodes)
    .where(and(eq(oneTimeCodes.userId, userId), eq(oneTimeCodes.codeHash, codeHash)));
  return rowCount === 1;
}
