import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import type { Caller } from '../../http/authentication.ts';
import { removeAdminUnlessLast } from '../admins/service.ts';
import { revokeForDeletedAccount } from '../lifecycle/service.ts';
import { cancelQueuedMail } from '../mail/service.ts';
import { deleteImage } from '../media/service.ts';
import { deleteReceivedInvitations, deleteUser } from './queries.ts';

export function deleteAccount(context: Context, { user, company }: Caller): Promise<void> {
  // The bulk pool, because an admin can be the actor of very many events.
  return runInTransaction(context.bulkDatabase, async (transaction) => {
    if (company) await removeAdminUnlessLast(transaction, company.id, user.id);
    await revokeForDeletedAccount(transaction, user.email, context.clock.now());
    await deleteReceivedInvitations(transaction, user.email);
    await cancelQueuedMail(transaction, user.email);
    const photoKey = await deleteUser(transaction, user.id);
    await deleteImage(context, photoKey);
  });
}
