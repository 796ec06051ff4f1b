import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { users, type UserRow } from '../../database/schema/accounts.ts';

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

export async function insertUserIfAbsent(
  executor: Executor,
  email: string,
  now: Date,
): Promise<void> {
  await executor.insert(users).values({ email, createdAt: now }).onConflictDoNothing();
}

/** Changes nothing for a user who is already confirmed. */
export async function confirmUser(
  executor: Executor,
  userId: string,
  passwordHash: string | null,
): Promise<void> {
  await executor
    .update(users)
    .set({ emailVerified: true, passwordHash })
    .where(and(eq(users.id, userId), eq(users.emailVerified, false)));
}

export async function replacePassword(
  executor: Executor,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await executor
    .update(users)
    .set({ emailVerified: true, passwordHash })
    .where(eq(users.id, userId));
}

/** Returns the current password hash, and keeps it from changing until the transaction ends. */
export async function lockPasswordHash(
  transaction: Executor,
  userId: string,
): Promise<string | null> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('share');
  return user?.passwordHash ?? null;
}
