import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import type { UserRow } from '../../../database/schema/accounts.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { assertNotSuspended, type AdminCaller } from '../../../lib/caller.ts';
import { ApiError } from '../../../lib/errors.ts';
import { assertReauthenticated } from '../../auth/reauthentication.ts';
import { notifyAdmins } from './notices.ts';
import {
  deleteAccessLoss,
  deleteAdmin,
  findAdmins,
  findOpenInvitations,
  insertAccessLosses,
  insertAdmin,
  lockAdmins,
} from './queries.ts';
import type { AdminList } from './schemas.ts';

export async function listAdmins(
  { database, clock }: Context,
  companyId: string,
): Promise<AdminList> {
  const [admins, invitations] = await Promise.all([
    findAdmins(database, companyId),
    findOpenInvitations(database, companyId, clock.now()),
  ]);
  return { admins, invitations };
}

export async function addAdmin(
  transaction: Executor,
  companyId: string,
  userId: string,
  now: Date,
): Promise<void> {
  const isInserted = await insertAdmin(transaction, { companyId, userId, addedAt: now });
  if (!isInserted) {
    throw new ApiError('already_company_admin', `User ${userId} already administers a company`);
  }
  await deleteAccessLoss(transaction, userId);
}

/** Adds `user` to an existing company, and emails every admin. */
export async function joinCompany(
  context: Context,
  transaction: Executor,
  { company, user, addedBy }: { company: CompanyRow; user: UserRow; addedBy: string },
): Promise<void> {
  await addAdmin(transaction, company.id, user.id, context.clock.now());
  await notifyAdmins(context, transaction, company.id, {
    subject: `${company.name} has a new admin`,
    heading: 'An admin joined',
    paragraphs: [
      `They can now issue and revoke authorizations for ${company.name}, and change its profile and admins.`,
    ],
    details: [
      { label: 'New admin', value: user.email },
      { label: 'Added by', value: addedBy },
    ],
  });
}

/** The last admin can leave only a suspended company, because they cannot remove it. */
export async function leaveCompany(
  context: Context,
  transaction: Executor,
  company: CompanyRow,
  user: UserRow,
): Promise<void> {
  const admins = await lockAdmins(transaction, company.id);
  if (!admins.some(({ id }) => id === user.id)) return;
  if (admins.length === 1 && !company.suspendedAt) {
    throw new ApiError('last_company_admin', `User ${user.id} is the company's last admin`);
  }
  await notifyAdmins(context, transaction, company.id, {
    subject: `An admin left ${company.name}`,
    heading: 'An admin left',
    paragraphs: [
      `${user.email} is no longer an admin of ${company.name}. The authorizations they issued stay as they are.`,
    ],
  });
  await deleteAdmin(transaction, company.id, user.id);
}

async function removeOtherAdmin(
  context: Context,
  transaction: Executor,
  caller: AdminCaller,
  userId: string,
): Promise<void> {
  const { company, user: actor } = caller;
  const admins = await lockAdmins(transaction, company.id);
  // Of two admins who remove each other at once, one must remain.
  if (!admins.some(({ id }) => id === actor.id)) {
    throw new ApiError('company_not_found', 'The caller no longer administers the company');
  }
  const removedAdmin = admins.find(({ id }) => id === userId);
  if (!removedAdmin) throw new ApiError('not_found', `The company has no admin with id ${userId}`);
  assertNotSuspended(caller);
  assertReauthenticated(context, caller);

  await notifyAdmins(context, transaction, company.id, {
    subject: `An admin was removed from ${company.name}`,
    heading: 'An admin was removed',
    paragraphs: [
      `The admin below can no longer manage ${company.name}. The authorizations they issued stay as they are.`,
    ],
    details: [
      { label: 'Removed admin', value: removedAdmin.email },
      { label: 'Removed by', value: actor.email },
    ],
  });
  await deleteAdmin(transaction, company.id, userId);
  await insertAccessLosses(transaction, [userId], {
    reason: 'admin_removed',
    companyName: company.name,
    actorUserId: actor.id,
    at: context.clock.now(),
  });
}

export function removeAdmin(context: Context, caller: AdminCaller, userId: string): Promise<void> {
  return runInTransaction(context.database, (transaction) =>
    userId === caller.user.id
      ? leaveCompany(context, transaction, caller.company, caller.user)
      : removeOtherAdmin(context, transaction, caller, userId),
  );
}
