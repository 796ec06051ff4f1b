import type { Context } from '../../context.ts';
import type { UserRow } from '../../database/schema/accounts.ts';
import { removeCardPhotos, submitPhoto } from '../authorizations/photos/cardPhotos.ts';
import { PHOTO } from '../media/images.ts';
import { getMediaUrl, replaceImage } from '../media/storage.ts';
import { lockUser, updateProfile } from './queries.ts';
import type { User } from './schemas.ts';

export function formatUser(context: Context, user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    display_name: user.displayName,
    photo_url: getMediaUrl(context, user.photoKey),
  };
}

export async function setDisplayName(
  context: Context,
  user: UserRow,
  displayName: string,
): Promise<User> {
  await updateProfile(context.database, user.id, { displayName });
  return formatUser(context, { ...user, displayName });
}

/** Removes the photo when `upload` is null. */
export async function setPhoto(
  context: Context,
  user: UserRow,
  upload: Buffer | null,
): Promise<User> {
  const photoKey = await replaceImage(context, PHOTO, upload, async (transaction, key) => {
    const lockedUser = await lockUser(transaction, user.id);
    await updateProfile(transaction, user.id, { photoKey: key });
    const now = context.clock.now();
    const droppedKeys = key
      ? await submitPhoto(transaction, user.id, key, now)
      : await removeCardPhotos(transaction, user.id, now);
    return [lockedUser.photoKey, ...droppedKeys];
  });
  return formatUser(context, { ...user, photoKey });
}
