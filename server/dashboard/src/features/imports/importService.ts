import { ApiError } from '../../api/apiError';
import { api } from '../../api/client';
import { invalidateAuthorizations } from '../../api/queryClient';
import { createUpload, getData } from '../../api/request';
import type { ImportResult } from '../../api/types';
import { getTimeZone } from '../../lib/dates';
import { isReady, type ReviewRow } from './rows/reviewRows';
import type { ImportChange, Review, ReviewRequest, Sheet } from './types';
import { isWorkbook, readWorkbook } from './upload/workbook';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_ROW_COUNT = 10_000;

interface AppliedChanges {
  appliedCount: number;
  failure?: { change: ImportChange; error: unknown };
}

function assertFileSize({ size }: File): void {
  if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ApiError({ code: 'payload_too_large', message: `file has ${size} bytes` });
  }
}

function sendImport(
  { sheet, settings }: ReviewRequest,
  options: { dry_run: boolean; allow_incomplete?: boolean; row_numbers?: string },
): Promise<ImportResult> {
  const fields = {
    ...options,
    time_zone: getTimeZone(),
    encoding: settings.encoding,
    column_mapping: JSON.stringify(settings.columnMapping),
    default_role: settings.defaultRole,
    date_order: settings.dateOrder,
    status_meanings: JSON.stringify(settings.statusMeanings),
    included_row_numbers: settings.includedRowNumbers?.join(),
  };
  return getData(api.POST('/company/imports', createUpload(sheet.csv, fields)));
}

export async function fetchReview(request: ReviewRequest): Promise<Review> {
  assertFileSize(request.sheet.csv);
  return { ...request, ...(await sendImport(request, { dry_run: true, allow_incomplete: true })) };
}

/** Returns copies, so that what was reviewed is what is issued, even if the file changes on disk. */
async function readSheets(file: File): Promise<Sheet[]> {
  assertFileSize(file);
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (isWorkbook(file.name, bytes)) return readWorkbook(bytes);
  return [{ name: file.name, csv: new File([bytes], file.name) }];
}

export async function reviewFile(file: File): Promise<Review> {
  const sheets = await readSheets(file);
  if (!sheets[0]) throw new ApiError({ code: 'empty_file', message: 'workbook has no rows' });
  return fetchReview({ fileName: file.name, sheets, sheet: sheets[0], settings: {} });
}

/** Issues the ready ones of `rows`, and returns every row with its outcome. */
export async function issueRows({
  review,
  rows,
}: {
  review: Review;
  rows: ReviewRow[];
}): Promise<ReviewRow[]> {
  const rowNumbers = rows.filter(isReady).map((row) => row.row_number);
  const result = await sendImport(review, { dry_run: false, row_numbers: rowNumbers.join() });
  await invalidateAuthorizations();
  return rows.map((row, index) => {
    const outcome = result.rows[index];
    return outcome && isReady(row) ? { ...outcome, status: outcome.row_status } : row;
  });
}

/** Stops at the first change that fails. */
export async function applyChanges(changes: ImportChange[]): Promise<AppliedChanges> {
  const result: AppliedChanges = { appliedCount: 0 };
  for (const change of changes) {
    try {
      const params = { path: { id: change.authorization.id } };
      await api.PATCH('/company/authorizations/{id}', { params, body: change.new_values });
      result.appliedCount++;
    } catch (error) {
      result.failure = { change, error };
      break;
    }
  }
  await invalidateAuthorizations();
  return result;
}
