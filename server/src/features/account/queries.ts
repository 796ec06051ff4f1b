import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { users, type UserRow } from '../../database/schema/accounts.ts';
import { invitations } from '../../database/schema/companies.ts';
import { ApiError } from '../../lib/errors.ts';

/** For the caller's own account. */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw new ApiError('unauthenticated', 'The account was deleted');
  return user;
}

export async function updateProfile(
  executor: Executor,
  userId: string,
  changes: Partial<Pick<UserRow, 'displayName' | 'photoKey'>>,
): Promise<void> {
  await executor.update(users).set(changes).where(eq(users.id, userId));
}

/** The foreign keys delete sessions and codes, and clear every other link. */
export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}

export async function deleteReceivedInvitations(executor: Executor, email: string): Promise<void> {
  await executor.delete(invitations).where(eq(invitations.email, email));
}
