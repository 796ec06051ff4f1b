import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import type { DeliveryStatus } from '../../../adapters/mailTransport.ts';
import type { Executor } from '../../../database/client.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import { users } from '../../../database/schema/accounts.ts';
import { companies, invitations, type CompanyRow } from '../../../database/schema/companies.ts';

interface ReceivedInvitationRow {
  id: string;
  expiresAt: Date;
  inviterEmail: string;
  company: CompanyRow;
}

/** Renews the company's earlier invitation to the same address, if any. Returns the ID. */
export async function upsertInvitation(
  executor: Executor,
  invitation: typeof invitations.$inferInsert,
): Promise<string> {
  const rows = await executor
    .insert(invitations)
    .values(invitation)
    .onConflictDoUpdate({ target: [invitations.email, invitations.companyId], set: invitation })
    .returning();
  return getOnlyRow(rows).id;
}

export function findReceivedInvitations(
  executor: Executor,
  email: string,
  now: Date,
): Promise<ReceivedInvitationRow[]> {
  return executor
    .select({
      id: invitations.id,
      expiresAt: invitations.expiresAt,
      inviterEmail: users.email,
      company: companies,
    })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .innerJoin(users, eq(users.id, invitations.invitedByUserId))
    .where(
      and(
        eq(invitations.email, email),
        gt(invitations.expiresAt, now),
        isNull(companies.suspendedAt),
      ),
    )
    .orderBy(desc(invitations.createdAt));
}

export async function updateEmailStatus(
  executor: Executor,
  id: string,
  emailStatus: DeliveryStatus,
): Promise<void> {
  await executor.update(invitations).set({ emailStatus }).where(eq(invitations.id, id));
}

export type InvitationOwner = { companyId: string } | { email: string };

/** Returns false when `owner` neither sent nor received an invitation with `id`. */
export async function deleteInvitation(
  executor: Executor,
  owner: InvitationOwner,
  id: string,
): Promise<boolean> {
  const isOwned =
    'email' in owner
      ? eq(invitations.email, owner.email)
      : eq(invitations.companyId, owner.companyId);
  const { rowCount } = await executor
    .delete(invitations)
    .where(and(isOwned, eq(invitations.id, id)));
  return rowCount === 1;
}
