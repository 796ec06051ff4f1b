import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import { ApiError } from '../../../lib/errors.ts';
import {
  deleteAdmin,
  findAdmins,
  findOpenInvitations,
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
}

export async function removeAdminUnlessLast(
  transaction: Executor,
  companyId: string,
  userId: string,
): Promise<void> {
  const adminIds = await lockAdmins(transaction, companyId);
  if (!adminIds.includes(userId)) {
    throw new ApiError('not_found', `The company has no admin with id ${userId}`);
  }
  if (adminIds.length === 1) {
    throw new ApiError('last_company_admin', `User ${userId} is the company's last admin`);
  }
  await deleteAdmin(transaction, companyId, userId);
}

export function removeAdmin(
  { database }: Context,
  companyId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(database, (transaction) =>
    removeAdminUnlessLast(transaction, companyId, userId),
  );
}
