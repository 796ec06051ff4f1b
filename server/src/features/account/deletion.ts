import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import type { Caller } from '../../lib/caller.ts';
import { revokeForDeletedAccount } from '../authorizations/change/change.ts';
import { leaveCompany } from '../companies/admins/admins.ts';
import { cancelQueuedMail } from '../mail/queue.ts';
import { deleteImage } from '../media/storage.ts';
import { deleteReceivedInvitations, deleteUser } from './queries.ts';

export function deleteAccount(context: Context, { user, company }: Caller): Promise<void> {
  // The bulk pool, because an admin can be the actor of very many events.
  return runInTransaction(context.bulkDatabase, async (transaction) => {
    if (company) await leaveCompany(context, transaction, company, user);
    await revokeForDeletedAccount(transaction, user.email, context.clock.now());
    await deleteReceivedInvitations(transaction, user.email);
    await cancelQueuedMail(transaction, user.email);
    const photoKey = await deleteUser(transaction, user.id);
    await deleteImage(context, photoKey);
  });
}
