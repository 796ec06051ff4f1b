import type { Executor } from '../../../database/client.ts';
import { queueMail } from '../../mail/queue.ts';
import { recordEvents } from '../history/queries.ts';
import { dropEarlierPhotos } from '../photos/queries.ts';
import { updateAuthorizations, type LockedRow } from '../queries.ts';
import type { ChangeScope } from './apply.ts';
import { revokeMail } from './mail.ts';
import { notifyOfMassShortening } from './notice.ts';
import { markAccountDeleted } from './queries.ts';

export async function revokeRows(
  scope: ChangeScope,
  revokeReason: string | null,
): Promise<LockedRow[]> {
  const { context, transaction, admin, rows, releaseImages } = scope;
  const now = context.clock.now();
  await updateAuthorizations(transaction, rows, {
    status: 'revoked',
    revokedAt: now,
    revokeReason,
  });
  await recordEvents(transaction, rows, {
    kind: 'revoked',
    at: now,
    actorUserId: admin.user.id,
    isShortening: true,
  });

  const userIds = rows.flatMap(({ repUserId }) => repUserId ?? []);
  await releaseImages(await dropEarlierPhotos(transaction, now, userIds));
  const mailJobs = rows.map(({ id, repEmail }) => ({ recipient: repEmail, resourceId: id }));
  await queueMail(transaction, revokeMail, mailJobs);
  await notifyOfMassShortening(scope, 'revoked', rows.length);
  return rows;
}

/** Sends no email, because the account's queued mail is deleted too. */
export async function revokeForDeletedAccount(
  transaction: Executor,
  email: string,
  now: Date,
): Promise<void> {
  const rows = await markAccountDeleted(transaction, email, now);
  const revokeReason = 'representative deleted account';
  await updateAuthorizations(transaction, rows, {
    status: 'revoked',
    revokedAt: now,
    revokeReason,
  });
  await recordEvents(transaction, rows, { kind: 'revoked', at: now });
}
