import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { users } from '../../../database/schema/accounts.ts';
import { companyAdmins, invitations } from '../../../database/schema/companies.ts';
import type { Admin, Invitation } from './schemas.ts';

export function findAdmins(executor: Executor, companyId: string): Promise<Admin[]> {
  return executor
    .select({
      user_id: users.id,
      email: users.email,
      display_name: users.displayName,
      added_at: companyAdmins.addedAt,
    })
    .from(companyAdmins)
    .innerJoin(users, eq(users.id, companyAdmins.userId))
    .where(eq(companyAdmins.companyId, companyId))
    .orderBy(companyAdmins.addedAt);
}

export function findOpenInvitations(
  executor: Executor,
  companyId: string,
  now: Date,
): Promise<Invitation[]> {
  return executor
    .select({
      id: invitations.id,
      email: invitations.email,
      created_at: invitations.createdAt,
      expires_at: invitations.expiresAt,
    })
    .from(invitations)
    .where(and(eq(invitations.companyId, companyId), gt(invitations.expiresAt, now)))
    .orderBy(invitations.createdAt);
}

/** Returns false when the user already administers a company. */
export async function insertAdmin(
  executor: Executor,
  admin: typeof companyAdmins.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor.insert(companyAdmins).values(admin).onConflictDoNothing();
  return rowCount === 1;
}

/** Returns the admins' user IDs. A concurrent removal waits, and then sees one admin fewer. */
export async function lockAdmins(transaction: Executor, companyId: string): Promise<string[]> {
  const rows = await transaction
    .select()
    .from(companyAdmins)
    .where(eq(companyAdmins.companyId, companyId))
    .orderBy(companyAdmins.userId)
    .for('update');
  return rows.map((row) => row.userId);
}

export async function deleteAdmin(
  executor: Executor,
  companyId: string,
  userId: string,
): Promise<void> {
  await executor
    .delete(companyAdmins)
    .where(and(eq(companyAdmins.companyId, companyId), eq(companyAdmins.userId, userId)));
}
