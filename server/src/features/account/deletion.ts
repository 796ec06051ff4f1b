import type { Context } from '../../context.ts';
import type { Caller } from '../../lib/caller.ts';
import { revokeForDeletedAccount } from '../authorizations/change/revoke.ts';
import { removeCardPhotos } from '../authorizations/photos/cardPhotos.ts';
import { leaveCompany } from '../companies/admins/admins.ts';
import { cancelQueuedMail } from '../mail/queue.ts';
import { runWithImageCleanup } from '../media/deletion.ts';
import { deleteReceivedInvitations, deleteUser, lockUser } from './queries.ts';

export function deleteAccount(context: Context, { user, company }: Caller): Promise<void> {
  // Not the request pool, because an admin can be the actor of very many events.
  return runWithImageCleanup(
    context,
    context.revocationDatabase,
    async (transaction, releaseImages) => {
      const now = context.clock.now();
      // First, so that an admin still gets the notice of leaving, which an intruder can cause.
      await cancelQueuedMail(transaction, user.email);
      if (company) await leaveCompany(context, transaction, company, user);
      await revokeForDeletedAccount(transaction, user.email, now);
      await deleteReceivedInvitations(transaction, user.email);

      const { photoKey } = await lockUser(transaction, user.id);
      await releaseImages([photoKey, ...(await removeCardPhotos(transaction, user.id, now))]);
      await deleteUser(transaction, user.id);
    },
  );
}
