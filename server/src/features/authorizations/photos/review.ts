import type { Context } from '../../../context.ts';
import type { CardPhotoRow } from '../../../database/schema/media.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { ApiError } from '../../../lib/errors.ts';
import { queueMail } from '../../mail/queue.ts';
import { runWithImageCleanup } from '../../media/deletion.ts';
import { getMediaUrl } from '../../media/storage.ts';
import { recordEvents } from '../history/queries.ts';
import type { CompanyAuthorization } from '../schemas.ts';
import { getAuthorization } from '../table/list.ts';
import { photoDeclinedMail } from './mail.ts';
import { findActiveAuthorizations, lockActiveCardPhoto, updateCardPhoto } from './queries.ts';
import type { PhotoReview } from './schemas.ts';

function createPhotoChangedError(): ApiError {
  return new ApiError('photo_changed', 'photo_url is neither the visible nor the pending photo');
}

/** Returns null for the approval of a photo that is already visible. */
function getReviewChanges(
  context: Context,
  { status, latestKey, visibleKey }: CardPhotoRow,
  { photo_url: photoUrl, decision }: PhotoReview,
): Partial<CardPhotoRow> | null {
  const hasPendingPhoto = status === 'pending_review';
  if (hasPendingPhoto && photoUrl === getMediaUrl(context, latestKey)) {
    return decision === 'approve'
      ? { status: 'visible', visibleKey: latestKey }
      : { status: 'declined' };
  }
  if (photoUrl !== getMediaUrl(context, visibleKey)) throw createPhotoChangedError();
  if (decision === 'approve') return null;
  return { visibleKey: null, status: hasPendingPhoto ? 'pending_review' : 'declined' };
}

/** The decision applies to all of the representative's authorizations from this company. */
export async function reviewPhoto(
  context: Context,
  admin: AdminCaller,
  id: string,
  review: PhotoReview,
): Promise<CompanyAuthorization> {
  const { rep_email: recipient } = await getAuthorization(context, admin.company.id, id);

  await runWithImageCleanup(context, context.database, async (transaction, releaseImages) => {
    const now = context.clock.now();
    const cardPhoto = await lockActiveCardPhoto(transaction, id, now);
    if (!cardPhoto) throw createPhotoChangedError();
    const changes = getReviewChanges(context, cardPhoto, review);
    if (!changes) return;

    const isDeclined = review.decision === 'decline';
    await updateCardPhoto(transaction, cardPhoto, changes);
    await releaseImages([cardPhoto.visibleKey]);
    await recordEvents(transaction, await findActiveAuthorizations(transaction, cardPhoto, now), {
      kind: isDeclined ? 'photo_declined' : 'photo_approved',
      at: now,
      actorUserId: admin.user.id,
    });
    if (isDeclined)
      await queueMail(transaction, photoDeclinedMail, [{ recipient, resourceId: id }]);
  });
  return getAuthorization(context, admin.company.id, id);
}
