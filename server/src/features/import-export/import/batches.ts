import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 100;

/** Like `items.map`, but lets the event loop serve other requests between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % BATCH_SIZE === 0) await setImmediate();
    results.push(mapItem(item));
  }
  return results;
}
