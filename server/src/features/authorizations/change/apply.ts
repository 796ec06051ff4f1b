import type { Context } from '../../../context.ts';
import type { Database, Executor } from '../../../database/client.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import type { ReleaseImages } from '../../media/deletion.ts';
import { createTransitionError } from '../errors.ts';
import { isIssuedBy, type LockedRow } from '../queries.ts';
import type { BulkResult, CompanyAuthorization } from '../schemas.ts';
import { getAuthorization } from '../table/list.ts';
import { createBulkResult, isOpenRow, runBeforeExpiry } from '../transitions.ts';
import type { BulkSelection } from './schemas.ts';

export interface ChangeScope {
  context: Context;
  transaction: Executor;
  admin: AdminCaller;
  /** Pending or active, and locked. */
  rows: LockedRow[];
  releaseImages: ReleaseImages;
}

export async function changeAuthorization(
  context: Context,
  admin: AdminCaller,
  id: string,
  change: (scope: ChangeScope) => Promise<unknown>,
): Promise<CompanyAuthorization> {
  const target = { database: context.database, isOwned: isIssuedBy(admin.company.id), ids: [id] };
  await runBeforeExpiry(context, target, (transaction, rows, releaseImages) => {
    const row = getOnlyRow(rows);
    if (!isOpenRow(row)) throw createTransitionError('change', row.status);
    return change({ context, transaction, admin, rows, releaseImages });
  });
  return getAuthorization(context, admin.company.id, id);
}

/** Changes nothing unless the company owns every one of `ids`. `change` returns what it changed. */
export async function changeAuthorizations(
  context: Context,
  database: Database,
  admin: AdminCaller,
  { ids, expected_status: expectedStatus }: BulkSelection,
  change: (scope: ChangeScope) => Promise<LockedRow[]>,
): Promise<BulkResult> {
  const target = { database, isOwned: isIssuedBy(admin.company.id), ids };
  const changedRows = await runBeforeExpiry(
    context,
    target,
    (transaction, lockedRows, releaseImages) => {
      const rows = lockedRows
        .filter(isOpenRow)
        .filter(({ status }) => !expectedStatus || status === expectedStatus);
      return change({ context, transaction, admin, rows, releaseImages });
    },
  );
  return createBulkResult(ids, changedRows);
}
