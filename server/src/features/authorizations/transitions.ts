// Until a change commits, readers see the previous expiry. A change that committed after that time
// would therefore reopen an authorization that they have seen as expired.
import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Database, Executor } from '../../database/client.ts';
import { addDuration } from '../../lib/time.ts';
import { runWithImageCleanup, type ReleaseImages } from '../media/deletion.ts';
import { lockAuthorizations, type LockedRow } from './queries.ts';
import type { BulkResult } from './schemas.ts';

// Covers the COMMIT itself and the difference between the instances' clocks.
const COMMIT_MARGIN_MS = 500;

class ExpiredDuringChangeError extends Error {}

export interface Target {
  database: Database;
  isOwned: SQL | undefined;
  ids: string[];
}

export function isOpenRow({ status }: LockedRow): boolean {
  return status === 'pending' || status === 'active';
}

/**
 * Locks the target's rows and runs `change`, with each row's status as it will be at the commit.
 * If an open row's expiry comes sooner after all, it rolls back and runs again with that row expired.
 */
export async function runBeforeExpiry<Result>(
  context: Context,
  { database, isOwned, ids }: Target,
  change: (
    transaction: Executor,
    rows: LockedRow[],
    releaseImages: ReleaseImages,
  ) => Promise<Result>,
): Promise<Result> {
  const { clock } = context;
  const getCommitTime = (durationMs: number): Date =>
    addDuration(clock.now(), { milliseconds: durationMs + COMMIT_MARGIN_MS });

  let expectedDurationMs = 0;
  while (true) {
    const startTime = clock.now();
    try {
      return await runWithImageCleanup(context, database, async (transaction, releaseImages) => {
        const rows = await lockAuthorizations(
          transaction,
          isOwned,
          ids,
          getCommitTime(expectedDurationMs),
        );
        const result = await change(transaction, rows, releaseImages);

        const commitTime = getCommitTime(0);
        const hasExpired = ({ expiresAt }: LockedRow): boolean =>
          !!expiresAt && expiresAt < commitTime;
        if (rows.filter(isOpenRow).some(hasExpired)) throw new ExpiredDuringChangeError();
        return result;
      });
    } catch (error) {
      if (!(error instanceof ExpiredDuringChangeError)) throw error;
      expectedDurationMs += clock.now().getTime() - startTime.getTime();
    }
  }
}

export function createBulkResult(ids: string[], changedRows: { id: string }[]): BulkResult {
  const skippedIds = new Set(ids);
  for (const { id } of changedRows) skippedIds.delete(id);
  return {
    updated_count: changedRows.length,
    skipped_count: skippedIds.size,
    skipped_ids: [...skippedIds],
  };
}
