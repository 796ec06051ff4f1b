import type { Context } from '../../../context.ts';
import { createPage, type Page } from '../../../database/paging.ts';
import { getMediaUrl } from '../../media/storage.ts';
import { createNotFoundError } from '../errors.ts';
import {
  MAX_SELECTION_COUNT,
  type CompanyAuthorization,
  type CountQuery,
  type Filter,
  type PageQuery,
  type Selection,
  type StatusCounts,
} from '../schemas.ts';
import {
  countAuthorizations,
  findAuthorization,
  findAuthorizations,
  findMostUsedRoles,
  findOpenMatches,
  type AuthorizationRow,
} from './queries.ts';
import { SORT_KEYS } from './sorting.ts';

const MAX_ROLE_COUNT = 200;

function formatAuthorization(context: Context, row: AuthorizationRow): CompanyAuthorization {
  const isPending = row.photo_status === 'pending_review';
  return {
    ...row,
    rep_photo_url: getMediaUrl(context, row.photoKey),
    pending_photo_url: isPending ? getMediaUrl(context, row.latestPhotoKey) : null,
    pending_photo_added_at: isPending ? row.latestPhotoAddedAt : null,
  };
}

export async function getAuthorization(
  context: Context,
  companyId: string,
  id: string,
): Promise<CompanyAuthorization> {
  const row = await findAuthorization(context.database, companyId, id, context.clock.now());
  if (!row) throw createNotFoundError(id);
  return formatAuthorization(context, row);
}

export async function listAuthorizations(
  context: Context,
  companyId: string,
  query: PageQuery,
): Promise<Page<CompanyAuthorization>> {
  const rowQuery = { ...query, limit: query.limit + 1 };
  const rows = await findAuthorizations(context.database, companyId, rowQuery, context.clock.now());
  const { getCursorKey } = SORT_KEYS[query.sort];
  const page = createPage(rows, query.limit, (row) => ({ key: getCursorKey(row), id: row.id }));
  return { ...page, items: page.items.map((row) => formatAuthorization(context, row)) };
}

export async function getStatusCounts(
  { database, clock }: Context,
  companyId: string,
  query: CountQuery,
): Promise<StatusCounts> {
  const now = clock.now();
  const counts = await countAuthorizations(database, companyId, { search: query.search }, now);
  if (!query.filter) return counts;
  return {
    ...(await countAuthorizations(database, companyId, query, now)),
    filters: counts.filters,
  };
}

/** Returns the matches that a bulk action can change. */
export async function selectAllMatches(
  { database, clock }: Context,
  companyId: string,
  filter: Filter,
): Promise<Selection> {
  const rows = await findOpenMatches(
    database,
    companyId,
    filter,
    MAX_SELECTION_COUNT + 1,
    clock.now(),
  );
  const items = rows.slice(0, MAX_SELECTION_COUNT);
  return { ids: items.map(({ id }) => id), items, is_truncated: rows.length > items.length };
}

export function listRoles({ database }: Context, companyId: string): Promise<string[]> {
  return findMostUsedRoles(database, companyId, MAX_ROLE_COUNT);
}
