import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { isDatabaseUnavailable, runInTransaction, type Executor } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { encodeImage, type ImageKind } from './images.ts';

export const MAX_IMAGE_BYTES = 1024 * 1024;

export function getMediaUrl({ config }: Context, key: string | null): string | null {
  return key && `${config.publicUrl}/media/${key}`;
}

function throwMediaUnavailable(cause: unknown): never {
  throw new ApiError('media_unavailable', 'MEDIA_DIRECTORY is not writable', { cause });
}

/** Encodes and stores `upload`, and returns its key. */
export async function saveImage(
  context: Context,
  kind: ImageKind,
  upload: Buffer,
): Promise<string> {
  const key = `${kind.directory}/${randomUUID()}.${kind.extension}`;
  const content = await encodeImage(kind, upload);
  await context.mediaStorage.saveObject(key, content).catch(throwMediaUnavailable);
  return key;
}

/**
 * Call it last in the transaction that drops `key`. A file that cannot be deleted then keeps its
 * owner, instead of staying reachable with nobody able to remove it.
 */
export async function deleteImage(context: Context, key: string | null): Promise<void> {
  if (key) await context.mediaStorage.deleteObject(key).catch(throwMediaUnavailable);
}

/**
 * Replaces an image with `upload`, or removes it when `upload` is null, and returns the new key.
 * `swapKey` stores the new key on the owning row and returns the previous one.
 */
export async function replaceImage(
  context: Context,
  kind: ImageKind,
  upload: Buffer | null,
  swapKey: (transaction: Executor, key: string | null) => Promise<string | null>,
): Promise<string | null> {
  const key = upload && (await saveImage(context, kind, upload));
  try {
    await runInTransaction(context.database, async (transaction) => {
      await deleteImage(context, await swapKey(transaction, key));
    });
    return key;
  } catch (error) {
    // After a lost connection, the commit may have succeeded and the row may hold the new key.
    if (!isDatabaseUnavailable(error)) await deleteImage(context, key);
    throw error;
  }
}
