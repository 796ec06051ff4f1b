import type { Context } from '../../../context.ts';
import { getDuplicateKey } from '../../authorizations/issue/issue.ts';
import { findOpenAuthorizations } from '../../authorizations/issue/queries.ts';
import { findLatestRevocations } from './queries.ts';
import type { ImportRow } from './schemas.ts';

export function isValidRow(row: ImportRow): boolean {
  return row.row_status === 'valid';
}

function listValidEmails(rows: ImportRow[]): string[] {
  return rows.filter(isValidRow).map((row) => row.rep_email);
}

/** Marks the valid rows that repeat an earlier row or a pending or active authorization. */
export async function markDuplicates(
  { bulkDatabase, clock }: Context,
  companyId: string,
  rows: ImportRow[],
): Promise<ImportRow[]> {
  const emails = listValidEmails(rows);
  const openAuthorizations = await findOpenAuthorizations(
    bulkDatabase,
    companyId,
    emails,
    clock.now(),
  );
  const openKeys = new Set(openAuthorizations.map(getDuplicateKey));
  const firstRowNumbers = new Map<string, number>();

  return rows.map((row) => {
    if (!isValidRow(row)) return row;
    const key = getDuplicateKey(row);
    if (openKeys.has(key) || firstRowNumbers.has(key)) {
      return { ...row, row_status: 'duplicate', duplicate_of_row: firstRowNumbers.get(key) };
    }
    firstRowNumbers.set(key, row.row_number);
    return row;
  });
}

/** Marks the valid rows of people whose latest authorization, overall or in that role, was revoked. */
export async function markPreviouslyRevoked(
  { bulkDatabase }: Context,
  companyId: string,
  rows: ImportRow[],
): Promise<ImportRow[]> {
  const revocations = await findLatestRevocations(bulkDatabase, companyId, listValidEmails(rows));
  const revokedKeys = new Set(revocations.map(getDuplicateKey));
  const revokedEmails = new Set(
    revocations
      .filter(({ isLatestForEmail }) => isLatestForEmail)
      .map(({ rep_email }) => rep_email),
  );

  return rows.map((row) => {
    const isRevoked = revokedEmails.has(row.rep_email) || revokedKeys.has(getDuplicateKey(row));
    return isValidRow(row) && isRevoked ? { ...row, row_status: 'previously_revoked' } : row;
  });
}
