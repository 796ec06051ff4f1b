import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { users } from '../../../database/schema/accounts.ts';
import { accessLosses, companyAdmins, invitations } from '../../../database/schema/companies.ts';
import type { AccessLoss, Admin, Invitation } from './schemas.ts';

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
      email_status: invitations.emailStatus,
      invited_by_user_id: invitations.invitedByUserId,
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

/** A concurrent removal waits, and then sees one admin fewer. */
export function lockAdmins(
  transaction: Executor,
  companyId: string,
): Promise<{ id: string; email: string }[]> {
  return transaction
    .select({ id: users.id, email: users.email })
    .from(companyAdmins)
    .innerJoin(users, eq(users.id, companyAdmins.userId))
    .where(eq(companyAdmins.companyId, companyId))
    .orderBy(companyAdmins.userId)
    .for('update', { of: companyAdmins });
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

export async function insertAccessLosses(
  executor: Executor,
  userIds: string[],
  loss: Omit<typeof accessLosses.$inferInsert, 'userId'>,
): Promise<void> {
  if (userIds.length === 0) return;
  await executor.insert(accessLosses).values(userIds.map((userId) => ({ ...loss, userId })));
}

export async function findAccessLoss(
  executor: Executor,
  userId: string,
): Promise<AccessLoss | null> {
  const [loss] = await executor
    .select({
      reason: accessLosses.reason,
      company_name: accessLosses.companyName,
      actor_email: users.email,
      at: accessLosses.at,
    })
    .from(accessLosses)
    .leftJoin(users, eq(users.id, accessLosses.actorUserId))
    .where(eq(accessLosses.userId, userId));
  return loss ?? null;
}

export async function deleteAccessLoss(executor: Executor, userId: string): Promise<void> {
  await executor.delete(accessLosses).where(eq(accessLosses.userId, userId));
}

export async function isSummaryEnabled(executor: Executor, userId: string): Promise<boolean> {
  const [admin] = await executor
    .select()
    .from(companyAdmins)
    .where(eq(companyAdmins.userId, userId));
  return admin?.isSummaryEnabled ?? false;
}

export async function updateSummaryEnabled(
  executor: Executor,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  await executor
    .update(companyAdmins)
    .set({ isSummaryEnabled: isEnabled })
    .where(eq(companyAdmins.userId, userId));
}
