// A file is deleted only after the commit that drops its last reference. That transaction also
// records the deletion, so that the sweep completes it after a crash or a storage error.
import type { Context } from '../../context.ts';
import { runInTransaction, type Database, type Executor } from '../../database/client.ts';
import { describeErrorForLog } from '../../lib/errorDetails.ts';
import { completeDeletions, findDueDeletions, findUnusedKeys, insertDeletions } from './queries.ts';

const SWEEP_BATCH_SIZE = 5000;

/** Declares that the transaction drops a reference to each of `keys`. */
export type ReleaseImages = (keys: (string | null)[]) => Promise<void>;

/** Returns the keys that it failed to delete. */
async function deleteUnusedImages(context: Context, keys: string[]): Promise<Set<string>> {
  const failedKeys = new Set<string>();
  for (const key of await findUnusedKeys(context.database, keys)) {
    await context.mediaStorage.deleteObject(key).catch((error: unknown) => {
      logDeletionError(context, error);
      failedKeys.add(key);
    });
  }
  return failedKeys;
}

function logDeletionError({ logger }: Context, error: unknown): void {
  logger.error({ error: describeErrorForLog(error) }, 'Image deletion left to the next sweep');
}

/** Never rejects, because it must not change the outcome of a request that has taken effect. */
export async function tryDeletingImages(context: Context, keys: string[]): Promise<void> {
  await deleteUnusedImages(context, keys).catch((error) => logDeletionError(context, error));
}

/** Like `runInTransaction`, and then deletes the released images that nothing refers to. */
export async function runWithImageCleanup<Result>(
  context: Context,
  database: Database,
  callback: (transaction: Executor, releaseImages: ReleaseImages) => Promise<Result>,
): Promise<Result> {
  const releasedKeys = new Set<string>();
  const result = await runInTransaction(database, (transaction) =>
    callback(transaction, (nullableKeys) => {
      const keys = nullableKeys.filter((key) => key !== null);
      for (const key of keys) releasedKeys.add(key);
      return insertDeletions(transaction, keys, context.clock.now());
    }),
  );
  await tryDeletingImages(context, [...releasedKeys]);
  return result;
}

export async function sweepImages(context: Context): Promise<void> {
  const deletions = await findDueDeletions(context.database, context.clock.now(), SWEEP_BATCH_SIZE);
  const failedKeys = await deleteUnusedImages(
    context,
    deletions.map(({ key }) => key),
  );
  const completedIds = deletions.filter(({ key }) => !failedKeys.has(key)).map(({ id }) => id);
  await completeDeletions(context.database, completedIds);
}
