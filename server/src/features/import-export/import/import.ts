import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { getDuplicateKey, issueAuthorizations } from '../../authorizations/issue/issue.ts';
import { checkDailyEmailLimit } from '../../mail/dailyLimit.ts';
import { mapInBatches } from './batches.ts';
import { readExpiryColumn } from './expiryColumn.ts';
import { listIgnoredColumns } from './header.ts';
import { isValidRow, markDuplicates, markPreviouslyRevoked } from './rowStatuses.ts';
import type { ImportInput, ImportResult, ImportRow } from './schemas.ts';
import { readStaffList } from './staffList.ts';
import { validateRecord } from './validation.ts';

async function issueValidRows(
  context: Context,
  admin: AdminCaller,
  rows: ImportRow[],
): Promise<ImportRow[]> {
  const { issued } = await runInTransaction(context.bulkDatabase, (transaction) =>
    issueAuthorizations(context, transaction, admin, rows.filter(isValidRow)),
  );
  const issuedKeys = new Set(issued.map(getDuplicateKey));
  return rows.map((row) => {
    if (!isValidRow(row)) return row;
    // A concurrent request may have issued the same authorization since the rows were checked.
    return { ...row, row_status: issuedKeys.has(getDuplicateKey(row)) ? 'issued' : 'duplicate' };
  });
}

export async function importStaffList(
  context: Context,
  admin: AdminCaller,
  input: ImportInput,
): Promise<ImportResult> {
  const { header, records } = await readStaffList(input.file);
  const expiryTexts = records.map((record) => record.expiry);
  const expiries = await readExpiryColumn(expiryTexts, input.time_zone, input.date_order);

  let rows = await mapInBatches(records, (record) =>
    validateRecord(record, expiries.get(record.expiry) ?? null, context.clock.now()),
  );
  rows = await markDuplicates(context, admin.company.id, rows);
  if (!input.include_revoked) rows = await markPreviouslyRevoked(context, admin.company.id, rows);
  await checkDailyEmailLimit(context, admin, rows.filter(isValidRow).length);

  return {
    rows: input.dry_run ? rows : await issueValidRows(context, admin, rows),
    has_expiry_column: header.columns.expiry.length > 0,
    ignored_columns: listIgnoredColumns(header),
  };
}
