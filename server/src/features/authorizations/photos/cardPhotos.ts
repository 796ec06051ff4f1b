// What the representative's actions do to the photo that each company shows. Callers hold the lock
// of the user's row, which orders an acceptance and an upload.
import type { Context } from '../../../context.ts';
import type { Executor } from '../../../database/client.ts';
import type { UserRow } from '../../../database/schema/accounts.ts';
import { runWithImageCleanup } from '../../media/deletion.ts';
import { recordEvents } from '../history/queries.ts';
import {
  dropEarlierPhotos,
  findActiveAuthorizations,
  lockUserCardPhotos,
  updateCardPhoto,
  upsertCardPhoto,
} from './queries.ts';

/** Shows the user's photo if it is the company's first. A later one stays as the company left it. */
export async function attachCardPhoto(
  transaction: Executor,
  authorization: { id: string; companyId: string },
  { id: userId, photoKey }: UserRow,
  now: Date,
): Promise<void> {
  const cardPhoto = await upsertCardPhoto(transaction, {
    companyId: authorization.companyId,
    userId,
  });
  const source = { at: now, actorUserId: userId };

  if (photoKey && !cardPhoto.addedAt) {
    const firstPhoto = { latestKey: photoKey, visibleKey: photoKey, addedAt: now };
    await updateCardPhoto(transaction, cardPhoto, { ...firstPhoto, status: 'visible' });
    await recordEvents(transaction, [authorization], { ...source, kind: 'photo_added' });
  } else if (cardPhoto.status === 'pending_review') {
    await recordEvents(transaction, [authorization], { ...source, kind: 'photo_changed' });
  }
}

/** Gives a new photo to each company that the user has represented. Returns the dropped keys. */
export async function submitPhoto(
  transaction: Executor,
  userId: string,
  key: string,
  now: Date,
): Promise<(string | null)[]> {
  const source = { at: now, actorUserId: userId };
  const photo = { latestKey: key, addedAt: now };

  for (const cardPhoto of await lockUserCardPhotos(transaction, userId)) {
    const authorizations = await findActiveAuthorizations(transaction, cardPhoto, now);
    if (cardPhoto.addedAt) {
      await updateCardPhoto(transaction, cardPhoto, { ...photo, status: 'pending_review' });
      await recordEvents(transaction, authorizations, { ...source, kind: 'photo_changed' });
    } else if (authorizations.length > 0) {
      await updateCardPhoto(transaction, cardPhoto, {
        ...photo,
        status: 'visible',
        visibleKey: key,
      });
      await recordEvents(transaction, authorizations, { ...source, kind: 'photo_added' });
    }
  }
  return dropEarlierPhotos(transaction, now, [userId]);
}

/** Takes the user's photos off every card at once. Returns the dropped keys. */
export async function removeCardPhotos(
  transaction: Executor,
  userId: string,
  now: Date,
): Promise<(string | null)[]> {
  const cardPhotos = await lockUserCardPhotos(transaction, userId);
  for (const cardPhoto of cardPhotos.filter(({ status }) => status !== 'none')) {
    const authorizations = await findActiveAuthorizations(transaction, cardPhoto, now);
    await updateCardPhoto(transaction, cardPhoto, {
      status: 'none',
      latestKey: null,
      visibleKey: null,
    });
    await recordEvents(transaction, authorizations, {
      kind: 'photo_removed',
      at: now,
      actorUserId: userId,
    });
  }
  return cardPhotos.map(({ visibleKey }) => visibleKey);
}

/** No request marks an expiry, so a scheduled job deletes the photos that one leaves unused. */
export function deleteExpiredCardPhotos(context: Context): Promise<void> {
  return runWithImageCleanup(context, context.bulkDatabase, async (transaction, releaseImages) => {
    await releaseImages(await dropEarlierPhotos(transaction, context.clock.now()));
  });
}
