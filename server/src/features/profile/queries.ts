import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { users, type UserRow } from '../../database/schema/index.ts';

export async function lockUser(
  transaction: Executor,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

export async function updateProfile(
  executor: Executor,
  userId: string,
  changes: Partial<Pick<UserRow, 'displayName' | 'photoKey'>>,
): Promise<void> {
  await executor.update(users).set(changes).where(eq(users.id, userId));
}
