import type { NewAuthorizationRow } from './schema/authorizations.ts';

/** Roles that differ only in case are the same role for the duplicate rule. */
export function getRoleKey(role: string): string {
  return role.toLowerCase();
}

/**
 * Applied to stored text and to search terms, so that "zoe o'neil" finds "Zoë O’Neil". Upper case
 * also folds ı, ς and ß, which lower case does not.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/\p{Dash}/gu, '-')
    .replaceAll('’', "'");
}

export function addDerivedColumns(
  row: Omit<NewAuthorizationRow, 'roleKey' | 'searchText'>,
): NewAuthorizationRow {
  return {
    ...row,
    roleKey: getRoleKey(row.role),
    searchText: normalizeSearchText(`${row.repName} ${row.repEmail} ${row.publicId}`),
  };
}
