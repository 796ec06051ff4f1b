import { and, count, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import {
  COMMON_AUTHORIZATION_COLUMNS,
  getEffectiveStatus,
  getVisiblePhotoKey,
  hasEffectiveStatus,
  isOpen,
  type EffectiveStatus,
} from '../../../database/expressions.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import { users } from '../../../database/schema/accounts.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { addDuration } from '../../../lib/time.ts';
import type { CompanyAuthorization, Filter, PageQuery, StatusCounts } from '../schemas.ts';
import { matchesFilter } from './filters.ts';

const EXPIRY_WARNING_PERIOD = { days: 14 };

export interface AuthorizationRow extends Omit<CompanyAuthorization, 'rep_photo_url'> {
  photoKey: string | null;
}

const NEWEST_FIRST = [desc(authorizations.issuedAt), desc(authorizations.id)];

function selectAuthorizations(
  executor: Executor,
  condition: SQL | undefined,
  now: Date,
): Promise<AuthorizationRow[]> {
  const warningEnd = addDuration(now, EXPIRY_WARNING_PERIOD);
  return executor
    .select({
      ...COMMON_AUTHORIZATION_COLUMNS,
      effective_status: getEffectiveStatus(now),
      revoke_reason: authorizations.revokeReason,
      email_status: authorizations.emailStatus,
      expires_soon: sql<boolean>`(${isOpen(now)} and not ${isOpen(warningEnd)})`,
      photoKey: getVisiblePhotoKey(now),
    })
    .from(authorizations)
    .leftJoin(users, eq(users.id, authorizations.repUserId))
    .where(condition)
    .orderBy(...NEWEST_FIRST);
}

export async function findAuthorization(
  executor: Executor,
  companyId: string,
  id: string,
  now: Date,
): Promise<AuthorizationRow | undefined> {
  const condition = and(eq(authorizations.companyId, companyId), eq(authorizations.id, id));
  const [row] = await selectAuthorizations(executor, condition, now);
  return row;
}

export function findAuthorizations(
  executor: Executor,
  companyId: string,
  { cursor, limit, ...filter }: PageQuery,
  now: Date,
): Promise<AuthorizationRow[]> {
  const { id, issuedAt } = authorizations;
  const isAfterCursor = cursor && sql`(${issuedAt}, ${id}) < (${cursor.at}, ${cursor.id})`;
  // Selecting only the IDs first needs no table rows, however many entries the filter skips.
  const pageIds = executor
    .select({ id })
    .from(authorizations)
    .where(and(matchesFilter(companyId, filter, now), isAfterCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return selectAuthorizations(executor, inArray(id, pageIds), now);
}

export async function countByStatus(
  executor: Executor,
  companyId: string,
  search: string | null,
  now: Date,
): Promise<StatusCounts> {
  const countStatus = (status: EffectiveStatus): SQL<number> =>
    sql`count(*) filter (where ${hasEffectiveStatus(status, now)})`.mapWith(Number);
  const rows = await executor
    .select({
      total: count(),
      active: countStatus('active'),
      pending: countStatus('pending'),
      expired: countStatus('expired'),
      revoked: countStatus('revoked'),
      rejected: countStatus('rejected'),
    })
    .from(authorizations)
    .where(matchesFilter(companyId, { search }, now));
  return getOnlyRow(rows);
}

export async function findOpenIds(
  executor: Executor,
  companyId: string,
  filter: Filter,
  limit: number,
  now: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ id: authorizations.id })
    .from(authorizations)
    .where(and(matchesFilter(companyId, filter, now), isOpen(now)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map((row) => row.id);
}

export async function findMostUsedRoles(
  executor: Executor,
  companyId: string,
  limit: number,
): Promise<string[]> {
  const rows = await executor
    .select({ role: authorizations.role })
    .from(authorizations)
    .where(eq(authorizations.companyId, companyId))
    .groupBy(authorizations.role)
    .orderBy(desc(count()), authorizations.role)
    .limit(limit);
  return rows.map((row) => row.role);
}
