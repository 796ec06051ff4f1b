import type { ImportResult, ImportRow } from '../../../api/types';
import type { ImportChange } from '../types';

export type RowStatus = ImportRow['row_status'] | 'changed' | 'unknown_status' | 'over_daily_limit';

export interface ReviewRow extends ImportRow {
  /** The server's status, refined by the comparison and the daily limit. */
  status: RowStatus;
  change?: ImportChange;
}

export function isReady(row: ReviewRow): boolean {
  return row.status === 'valid';
}

/**
 * A row with a new role changes the person's authorization instead of adding one, unless that
 * authorization's ID is in `keptIds`.
 */
export function listReviewRows(result: ImportResult, keptIds: ReadonlySet<string>): ReviewRow[] {
  const changes = new Map(result.comparison.changed.map((change) => [change.row_number, change]));
  let validCount = 0;

  function getStatus(row: ImportRow, change: ImportChange | undefined): RowStatus {
    if (change && !(row.row_status === 'valid' && keptIds.has(change.authorization.id))) {
      return 'changed';
    }
    if (row.row_status === 'inactive_employee' && row.exclusion_reason === 'unknown_status') {
      return 'unknown_status';
    }
    if (row.row_status !== 'valid') return row.row_status;
    validCount++;
    return validCount > result.daily_email_limit.remaining ? 'over_daily_limit' : 'valid';
  }

  return result.rows.map((row) => {
    const change = changes.get(row.row_number);
    return { ...row, change, status: getStatus(row, change) };
  });
}
