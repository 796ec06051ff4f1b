import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { isDatabaseUnavailable, type Executor } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { addDuration } from '../../lib/time.ts';
import { runWithImageCleanup, tryDeletingImages } from './deletion.ts';
import { encodeImage, type ImageKind } from './images.ts';
import { insertDeletions } from './queries.ts';

export const MAX_IMAGE_BYTES = 1024 * 1024;
// Far longer than any request, so a file that has no reference by then never gets one.
const UPLOAD_GRACE_PERIOD = { minutes: 30 };

export function getMediaUrl({ config }: Context, key: string | null): string | null {
  return key && `${config.publicUrl}/media/${key}`;
}

function throwMediaUnavailable(cause: unknown): never {
  throw new ApiError('media_unavailable', 'MEDIA_DIRECTORY is not writable', { cause });
}

/** Encodes and stores `upload`, and returns its key. The sweep deletes it unless a row refers to it. */
export async function saveImage(
  context: Context,
  kind: ImageKind,
  upload: Buffer,
): Promise<string> {
  const key = `${kind.directory}/${randomUUID()}.${kind.extension}`;
  const content = await encodeImage(kind, upload);
  await insertDeletions(
    context.database,
    [key],
    addDuration(context.clock.now(), UPLOAD_GRACE_PERIOD),
  );
  await context.mediaStorage.saveObject(key, content).catch(throwMediaUnavailable);
  return key;
}

/**
 * Replaces an image with `upload`, or removes it when `upload` is null, and returns the new key.
 * `swapKey` stores the new key on the owning row and returns the keys that it dropped.
 */
export async function replaceImage(
  context: Context,
  kind: ImageKind,
  upload: Buffer | null,
  swapKey: (transaction: Executor, key: string | null) => Promise<(string | null)[]>,
): Promise<string | null> {
  const key = upload && (await saveImage(context, kind, upload));
  try {
    await runWithImageCleanup(context, context.database, async (transaction, releaseImages) => {
      await releaseImages(await swapKey(transaction, key));
    });
    return key;
  } catch (error) {
    // After a lost connection, the commit that refers to the new key may still be under way.
    if (key && !isDatabaseUnavailable(error)) await tryDeletingImages(context, [key]);
    throw error;
  }
}
