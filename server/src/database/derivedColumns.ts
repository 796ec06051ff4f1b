import anyAscii from 'any-ascii';
import type { NewAuthorizationRow } from './schema/authorizations.ts';

type SearchedFields = Pick<NewAuthorizationRow, 'repName' | 'role' | 'repEmail' | 'publicId'>;

/** Roles that differ only in case are the same role for the duplicate rule. */
export function getRoleKey(role: string): string {
  return role.toLowerCase();
}

/**
 * Applied to stored text and to search terms, so that "lukasz oneil" finds "Łukasz O’Neil". Other
 * scripts are not transliterated, or 李 would find Oliver. Upper case, unlike lower, also folds ς.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['`´‘’ʻʼ]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/\p{Script=Latin}+/gu, (letters) => anyAscii(letters))
    .replace(/\p{Dash}/gu, '-')
    .toUpperCase();
}

/**
 * It is also the key for sorting by name: the name comes first, and a tab sorts before a space.
 * The email's domain is left out, since a whole team shares it.
 */
export function getSearchText({ repName, role, repEmail, publicId }: SearchedFields): string {
  const [localPart] = repEmail.split('@');
  return normalizeSearchText([repName, role, localPart, publicId].join('\t'));
}

export function addDerivedColumns(
  row: Omit<NewAuthorizationRow, 'roleKey' | 'searchText'>,
): NewAuthorizationRow {
  return { ...row, roleKey: getRoleKey(row.role), searchText: getSearchText(row) };
}
