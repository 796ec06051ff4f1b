import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import type { UserRow } from '../../../database/schema/accounts.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { ApiError } from '../../../lib/errors.ts';
import { addDuration } from '../../../lib/time.ts';
import { assertReauthenticated } from '../../auth/reauthentication.ts';
import { assertCooldownElapsed } from '../../mail/cooldown.ts';
import { consumeDailyEmailLimit } from '../../mail/dailyLimit.ts';
import { queueMail } from '../../mail/queue.ts';
import { joinCompany, listAdmins } from '../admins/admins.ts';
import type { Invitation } from '../admins/schemas.ts';
import { formatCompany } from '../profile/profile.ts';
import type { Company } from '../profile/schemas.ts';
import { INVITATION_LIFETIME, invitationMail } from './mail.ts';
import {
  deleteInvitation,
  findReceivedInvitations,
  upsertInvitation,
  type InvitationOwner,
} from './queries.ts';
import type { ReceivedInvitation } from './schemas.ts';

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `The caller has no open invitation with id ${id}`);
}

/** Inviting an address again renews its invitation and resends the email. */
export async function inviteAdmin(
  context: Context,
  admin: AdminCaller,
  email: string,
): Promise<Invitation> {
  const now = context.clock.now();
  const { admins, invitations } = await listAdmins(context, admin.company.id);
  if (admins.some((existingAdmin) => existingAdmin.email === email)) {
    throw new ApiError('already_company_admin', 'email belongs to an admin of this company');
  }
  assertCooldownElapsed(invitations.find((sent) => sent.email === email)?.created_at, now);
  assertReauthenticated(context, admin);

  const expiresAt = addDuration(now, INVITATION_LIFETIME);
  return runInTransaction(context.database, async (transaction) => {
    const id = await upsertInvitation(transaction, {
      companyId: admin.company.id,
      invitedByUserId: admin.user.id,
      email,
      createdAt: now,
      expiresAt,
      emailStatus: 'pending',
    });
    await queueMail(transaction, invitationMail, [{ recipient: email, resourceId: id }]);
    await consumeDailyEmailLimit(transaction, admin, 1, now);
    return {
      id,
      email,
      created_at: now,
      expires_at: expiresAt,
      email_status: 'pending',
      invited_by_user_id: admin.user.id,
    };
  });
}

export async function listReceivedInvitations(
  context: Context,
  email: string,
): Promise<ReceivedInvitation[]> {
  const rows = await findReceivedInvitations(context.database, email, context.clock.now());
  return rows.map((row) => {
    const company = formatCompany(context, row.company);
    return {
      id: row.id,
      company_name: company.name,
      company_logo_url: company.logo_url,
      company_website: company.website,
      company_verified_domain: company.verified_domain,
      invited_by_email: row.inviterEmail,
      expires_at: row.expiresAt,
    };
  });
}

export async function removeInvitation(
  executor: Executor,
  owner: InvitationOwner,
  id: string,
): Promise<void> {
  const isDeleted = await deleteInvitation(executor, owner, id);
  if (!isDeleted) throw createNotFoundError(id);
}

export function acceptInvitation(context: Context, user: UserRow, id: string): Promise<Company> {
  const now = context.clock.now();
  return runInTransaction(context.database, async (transaction) => {
    const invitations = await findReceivedInvitations(transaction, user.email, now);
    const invitation = invitations.find((received) => received.id === id);
    if (!invitation) throw createNotFoundError(id);

    const { company, inviterEmail } = invitation;
    await removeInvitation(transaction, { email: user.email }, id);
    await joinCompany(context, transaction, { company, user, addedBy: inviterEmail });
    return formatCompany(context, company);
  });
}
