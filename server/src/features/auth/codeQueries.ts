import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { oneTimeCodes, users, type CodePurpose } from '../../database/schema/accounts.ts';

export interface CodeKey {
  userId: string;
  purpose: CodePurpose;
}

function hasKey({ userId, purpose }: CodeKey): SQL | undefined {
  return and(eq(oneTimeCodes.userId, userId), eq(oneTimeCodes.purpose, purpose));
}

export async function findCodeSeed(executor: Executor, key: CodeKey): Promise<string | null> {
  const [code] = await executor.select().from(oneTimeCodes).where(hasKey(key));
  return code?.seed ?? null;
}

export async function upsertCode(
  executor: Executor,
  code: typeof oneTimeCodes.$inferInsert,
): Promise<void> {
  await executor
    .insert(oneTimeCodes)
    .values(code)
    .onConflictDoUpdate({ target: [oneTimeCodes.userId, oneTimeCodes.purpose], set: code });
}

export async function deleteCodeByEmail(
  executor: Executor,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const userIds = executor.select({ id: users.id }).from(users).where(eq(users.email, email));
  await executor
    .delete(oneTimeCodes)
    .where(and(inArray(oneTimeCodes.userId, userIds), eq(oneTimeCodes.purpose, purpose)));
}

/** Counts one attempt. Returns false when there is no unexpired code with attempts left. */
export async function countCodeAttempt(
  executor: Executor,
  key: CodeKey,
  maxAttemptCount: number,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(
      and(
        hasKey(key),
        lt(oneTimeCodes.attemptCount, maxAttemptCount),
        gt(oneTimeCodes.expiresAt, now),
      ),
    );
  return rowCount === 1;
}

/** Returns whether the code matched. Of concurrent calls, only one can delete it. */
export async function deleteMatchingCode(
  executor: Executor,
  key: CodeKey,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(oneTimeCodes)
    .where(and(hasKey(key), eq(oneTimeCodes.codeHash, codeHash)));
  return rowCount === 1;
}
