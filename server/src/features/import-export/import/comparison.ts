import { getRoleKey } from '../../../database/derivedColumns.ts';
import type { UnlistedAuthorizations } from './queries.ts';
import { isValidRow } from './rowStatuses.ts';
import type { Change, ComparedAuthorization, Comparison, ImportRow } from './schemas.ts';

function groupByEmail<Item extends { rep_email: string }>(items: Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.rep_email);
    if (group) group.push(item);
    else groups.set(item.rep_email, [item]);
  }
  return groups;
}

/** A row with an unknown status or an invalid value is no evidence that the person has left. */
function isCurrentRow({ row_status, exclusion_reason, field_errors }: ImportRow): boolean {
  const hasLeft = row_status === 'inactive_employee' && exclusion_reason !== 'unknown_status';
  return !hasLeft && field_errors.expires_at !== 'in_past';
}

function hasSameRole(row: ImportRow, authorization: ComparedAuthorization): boolean {
  return getRoleKey(row.role) === getRoleKey(authorization.role);
}

/** Pairs each of one person's authorizations with the row of its role, or else with a new role. */
function pairWithRows(
  authorizations: ComparedAuthorization[],
  rows: ImportRow[],
): [ComparedAuthorization, ImportRow | undefined][] {
  const newRoleRows = rows.filter(
    (row) =>
      !row.duplicate_of_row &&
      !authorizations.some((authorization) => hasSameRole(row, authorization)),
  );
  return authorizations.map((authorization) => [
    authorization,
    rows.find((row) => hasSameRole(row, authorization)) ?? newRoleRows.shift(),
  ]);
}

function getEndTime({ expires_at }: Pick<ImportRow, 'expires_at'>): number {
  return expires_at?.getTime() ?? Infinity;
}

function findChange(
  row: ImportRow,
  authorization: ComparedAuthorization,
  hasExpiryColumn: boolean,
): Change | undefined {
  if (row.row_status !== 'valid' && row.row_status !== 'duplicate') return undefined;

  const newValues: Change['new_values'] = {};
  if (row.rep_name !== authorization.rep_name) newValues.rep_name = row.rep_name;
  if (!hasSameRole(row, authorization)) newValues.role = row.role;
  // A leaving date can shorten an expiry, but only an expiry column can extend or remove one.
  const isShortened = getEndTime(row) < getEndTime(authorization);
  const isExtended = hasExpiryColumn && getEndTime(row) > getEndTime(authorization);
  if (isShortened || isExtended) newValues.expires_at = row.expires_at;

  if (Object.keys(newValues).length === 0) return undefined;
  return { row_number: row.row_number, authorization, new_values: newValues };
}

/** `listed` holds the open authorizations of the people in `rows`, and `unlisted` all others. */
export function compareWithToday(
  rows: ImportRow[],
  listed: ComparedAuthorization[],
  unlisted: UnlistedAuthorizations,
  hasExpiryColumn: boolean,
): Comparison {
  const currentRowsByEmail = groupByEmail(rows.filter(isCurrentRow));
  const authorizationsByEmail = groupByEmail(listed);
  const changed: Change[] = [];
  const left: ComparedAuthorization[] = [];
  const missingRoles: ComparedAuthorization[] = [];

  for (const [email, ownAuthorizations] of authorizationsByEmail) {
    const currentRows = currentRowsByEmail.get(email) ?? [];
    for (const [authorization, row] of pairWithRows(ownAuthorizations, currentRows)) {
      const change = row && findChange(row, authorization, hasExpiryColumn);
      if (change) changed.push(change);
      else if (currentRows.length === 0) left.push(authorization);
      else if (!row) missingRoles.push(authorization);
    }
  }

  const newRows = rows.filter(
    (row) => isValidRow(row) && !authorizationsByEmail.has(row.rep_email),
  );
  return {
    new_count: groupByEmail(newRows).size,
    changed,
    left,
    missing: [...missingRoles, ...unlisted.items],
    missing_count: missingRoles.length + unlisted.totalCount,
  };
}
