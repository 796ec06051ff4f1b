import { getDuplicateKey, MAX_OPEN_COUNT_PER_EMAIL } from '../../authorizations/issue/issue.ts';
import type { Revocation } from './queries.ts';
import type { ComparedAuthorization, ImportInput, ImportRow } from './schemas.ts';

export function isValidRow(row: ImportRow): boolean {
  return row.row_status === 'valid';
}

export function markInactiveEmployees(rows: ImportRow[], input: ImportInput): ImportRow[] {
  return rows.map((row) => {
    const isExcluded = row.exclusion_reason && !input.included_row_numbers?.has(row.row_number);
    return isExcluded ? { ...row, row_status: 'inactive_employee' } : row;
  });
}

/** Marks the valid rows that repeat an earlier row or a pending or active authorization. */
export function markDuplicates(
  rows: ImportRow[],
  openAuthorizations: ComparedAuthorization[],
): ImportRow[] {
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
export function markPreviouslyRevoked(
  rows: ImportRow[],
  revocations: Revocation[],
  input: ImportInput,
): ImportRow[] {
  const revokedKeys = new Set(revocations.map(getDuplicateKey));
  const revokedEmails = new Set(
    revocations
      .filter(({ isLatestForEmail }) => isLatestForEmail)
      .map(({ rep_email }) => rep_email),
  );

  return rows.map((row) => {
    const isRevoked = revokedEmails.has(row.rep_email) || revokedKeys.has(getDuplicateKey(row));
    if (!isValidRow(row) || !isRevoked) return row;
    const isIncluded = input.include_revoked || input.included_row_numbers?.has(row.row_number);
    return {
      ...row,
      row_status: isIncluded ? 'valid' : 'previously_revoked',
      exclusion_reason: row.exclusion_reason ?? 'revoked',
    };
  });
}

/** Marks the valid rows that would give one address too many pending or active authorizations. */
export function markRowsOverLimit(
  rows: ImportRow[],
  openAuthorizations: ComparedAuthorization[],
): ImportRow[] {
  const countsByEmail = new Map<string, number>();

  function increaseCount(email: string): number {
    const count = (countsByEmail.get(email) ?? 0) + 1;
    countsByEmail.set(email, count);
    return count;
  }

  for (const { rep_email } of openAuthorizations) increaseCount(rep_email);
  return rows.map((row) => {
    const isOverLimit = isValidRow(row) && increaseCount(row.rep_email) > MAX_OPEN_COUNT_PER_EMAIL;
    return isOverLimit ? { ...row, row_status: 'authorization_limit' } : row;
  });
}
