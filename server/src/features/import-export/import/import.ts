import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { getDuplicateKey, issueAuthorizations } from '../../authorizations/issue/issue.ts';
import { checkDailyEmailLimit, getDailyEmailAllowance } from '../../mail/dailyLimit.ts';
import { mapInBatches } from './batches.ts';
import { compareWithToday } from './comparison.ts';
import {
  findLatestRevocations,
  findListedAuthorizations,
  findUnlistedAuthorizations,
} from './queries.ts';
import { readStaffList } from './reading/staffList.ts';
import {
  isValidRow,
  markDuplicates,
  markInactiveEmployees,
  markPreviouslyRevoked,
  markRowsOverLimit,
} from './rowStatuses.ts';
import type { ImportInput, ImportResult, ImportRow } from './schemas.ts';
import { validateMember } from './validation.ts';

async function reviewStaffList(
  { bulkDatabase, clock }: Context,
  companyId: string,
  input: ImportInput,
): Promise<Omit<ImportResult, 'daily_email_limit'>> {
  const now = clock.now();
  const { members, description } = await readStaffList(input, now);
  let rows = await mapInBatches(members, (member) => validateMember(member, now));

  // PostgreSQL refuses a NUL character, which the email of an invalid row can hold.
  const emails = rows.map((row) => row.rep_email).filter((email) => !email.includes('\0'));
  // Other requests run during each query, so the passes over the rows are spread between them.
  const listed = await findListedAuthorizations(bulkDatabase, companyId, emails, now);
  rows = markInactiveEmployees(rows, input);
  rows = markDuplicates(rows, listed);

  const revocations = await findLatestRevocations(bulkDatabase, companyId, emails);
  rows = markPreviouslyRevoked(rows, revocations, input);
  rows = markRowsOverLimit(rows, listed);

  const unlisted = await findUnlistedAuthorizations(bulkDatabase, companyId, emails, now);
  const comparison = compareWithToday(rows, listed, unlisted, description.has_expiry_column);
  return { ...description, rows, comparison };
}

async function issueRows(
  context: Context,
  admin: AdminCaller,
  rows: ImportRow[],
  rowNumbers: Set<number> | undefined,
): Promise<ImportRow[]> {
  const isSelected = (row: ImportRow): boolean =>
    isValidRow(row) && (!rowNumbers || rowNumbers.has(row.row_number));
  const selectedRows = rows.filter(isSelected);
  await checkDailyEmailLimit(context, admin, selectedRows.length);

  const { issued } = await runInTransaction(context.bulkDatabase, (transaction) =>
    issueAuthorizations(context, transaction, admin, selectedRows),
  );
  const issuedKeys = new Set(issued.map(getDuplicateKey));
  return rows.map((row) => {
    if (!isSelected(row)) return row;
    // A concurrent request may have issued the same authorization since the rows were checked.
    return { ...row, row_status: issuedKeys.has(getDuplicateKey(row)) ? 'issued' : 'duplicate' };
  });
}

export async function importStaffList(
  context: Context,
  admin: AdminCaller,
  input: ImportInput,
): Promise<ImportResult> {
  const { rows, ...review } = await reviewStaffList(context, admin.company.id, input);
  return {
    ...review,
    rows: input.dry_run ? rows : await issueRows(context, admin, rows, input.row_numbers),
    daily_email_limit: await getDailyEmailAllowance(context, admin),
  };
}
