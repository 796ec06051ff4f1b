import { and, count, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import {
  COMMON_AUTHORIZATION_COLUMNS,
  getEffectiveStatus,
  hasEffectiveStatus,
  isActiveCardPhoto,
  isOpen,
} from '../../../database/expressions.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { cardPhotos } from '../../../database/schema/media.ts';
import type {
  CompanyAuthorization,
  CountQuery,
  Filter,
  PageQuery,
  Selection,
  StatusCounts,
} from '../schemas.ts';
import { matchesFilter, needsAttention } from './filters.ts';
import { getOrderBy, isAfterCursor } from './sorting.ts';

export interface AuthorizationRow extends Omit<
  CompanyAuthorization,
  'rep_photo_url' | 'pending_photo_url' | 'pending_photo_added_at'
> {
  photoKey: string | null;
  latestPhotoKey: string | null;
  latestPhotoAddedAt: Date | null;
  searchText: string;
}

function selectAuthorizations(
  executor: Executor,
  companyId: string,
  condition: SQL,
  orderBy: SQL[],
  now: Date,
): Promise<AuthorizationRow[]> {
  return executor
    .select({
      ...COMMON_AUTHORIZATION_COLUMNS,
      effective_status: getEffectiveStatus(now),
      revoke_reason: authorizations.revokeReason,
      email_status: authorizations.emailStatus,
      expires_soon: sql<boolean>`${needsAttention(companyId, 'expiring_soon', now)} is true`,
      is_reported: sql<boolean>`${needsAttention(companyId, 'reported', now)}`,
      latestPhotoKey: cardPhotos.latestKey,
      latestPhotoAddedAt: cardPhotos.addedAt,
      searchText: authorizations.searchText,
    })
    .from(authorizations)
    .leftJoin(cardPhotos, isActiveCardPhoto(now))
    .where(and(eq(authorizations.companyId, companyId), condition))
    .orderBy(...orderBy);
}

export async function findAuthorization(
  executor: Executor,
  companyId: string,
  id: string,
  now: Date,
): Promise<AuthorizationRow | undefined> {
  const [row] = await selectAuthorizations(executor, companyId, eq(authorizations.id, id), [], now);
  return row;
}

export function findAuthorizations(
  executor: Executor,
  companyId: string,
  query: PageQuery,
  now: Date,
): Promise<AuthorizationRow[]> {
  const { id } = authorizations;
  const orderBy = getOrderBy(query);
  // Selecting only the IDs first needs no table rows, however many entries the filter skips.
  const pageIds = executor
    .select({ id })
    .from(authorizations)
    .where(and(matchesFilter(companyId, query, now), isAfterCursor(query)))
    .orderBy(...orderBy)
    .offset(query.offset)
    .limit(query.limit);
  return selectAuthorizations(executor, companyId, inArray(id, pageIds), orderBy, now);
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

export async function countAuthorizations(
  executor: Executor,
  companyId: string,
  query: CountQuery,
  now: Date,
): Promise<StatusCounts> {
  const rows = await executor
    .select({
      total: count(),
      active: countWhere(hasEffectiveStatus('active', now)),
      pending: countWhere(hasEffectiveStatus('pending', now)),
      expired: countWhere(hasEffectiveStatus('expired', now)),
      revoked: countWhere(hasEffectiveStatus('revoked', now)),
      rejected: countWhere(hasEffectiveStatus('rejected', now)),
      filters: {
        reported: countWhere(needsAttention(companyId, 'reported', now)),
        photo_pending_review: countWhere(needsAttention(companyId, 'photo_pending_review', now)),
        expiring_soon: countWhere(needsAttention(companyId, 'expiring_soon', now)),
        email_failed: countWhere(needsAttention(companyId, 'email_failed', now)),
        no_photo: countWhere(needsAttention(companyId, 'no_photo', now)),
      },
    })
    .from(authorizations)
    .where(matchesFilter(companyId, query, now));
  return getOnlyRow(rows);
}

export function findOpenMatches(
  executor: Executor,
  companyId: string,
  filter: Filter,
  limit: number,
  now: Date,
): Promise<Selection['items']> {
  const { id, rep_name, role, expires_at } = COMMON_AUTHORIZATION_COLUMNS;
  return executor
    .select({ id, rep_name, role, expires_at, effective_status: getEffectiveStatus(now) })
    .from(authorizations)
    .where(and(matchesFilter(companyId, filter, now), isOpen(now)))
    .orderBy(...getOrderBy({ sort: 'issued_at' }))
    .limit(limit);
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
