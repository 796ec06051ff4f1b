import DataLoader from 'dataloader';

/**
 * Combines the calls of one event loop iteration into one call of `loadBatch`, so concurrent
 * requests share a statement and its commit. It caches nothing, and keeps repeated keys.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
}
