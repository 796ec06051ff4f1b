import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { invitations, users } from '../../database/schema/index.ts';

/** Returns the photo key. The foreign keys delete sessions and codes, and clear every other link. */
export async function deleteUser(executor: Executor, userId: string): Promise<string | null> {
  const [user] = await executor.delete(users).where(eq(users.id, userId)).returning();
  return user?.photoKey ?? null;
}

export async function deleteReceivedInvitations(executor: Executor, email: string): Promise<void> {
  await executor.delete(invitations).where(eq(invitations.email, email));
}
