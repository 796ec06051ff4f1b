import DataLoader from 'dataloader';

// With one batch for all waiting requests, the process would be idle while PostgreSQL works.
const MAX_BATCH_SIZE = 16;

/**
 * Combines the calls of one event loop iteration into one call of `loadBatch`, so concurrent
 * requests share a statement and its commit. It caches nothing, and keeps repeated keys.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}
