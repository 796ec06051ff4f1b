import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { sessions, users, type SessionRow, type UserRow } from '../../database/schema/accounts.ts';

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<SessionRow> {
  return getOnlyRow(await executor.insert(sessions).values(session).returning());
}

export async function updateCodeEnteredAt(
  executor: Executor,
  sessionId: string,
  codeEnteredAt: Date,
): Promise<void> {
  await executor.update(sessions).set({ codeEnteredAt }).where(eq(sessions.id, sessionId));
}

/** Returns the session's user, unless the session has ended or is past `generation` already. */
export async function advanceSession(
  executor: Executor,
  { id, generation, expiresAt }: Pick<SessionRow, 'id' | 'generation' | 'expiresAt'>,
  now: Date,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .update(sessions)
    .set({ generation, expiresAt })
    .from(users)
    .where(
      and(
        eq(sessions.id, id),
        eq(sessions.userId, users.id),
        lte(sessions.generation, generation),
        gt(sessions.expiresAt, now),
      ),
    )
    .returning(getTableColumns(users));
  return user;
}

export async function deleteSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
}
