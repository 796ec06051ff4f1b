import type { Context } from '../../../context.ts';
import { createPage, type Page } from '../../../database/paging.ts';
import { getMediaUrl } from '../../media/storage.ts';
import { createNotFoundError } from '../errors.ts';
import {
  MAX_SELECTION_COUNT,
  type CompanyAuthorization,
  type Filter,
  type PageQuery,
  type Selection,
  type StatusCounts,
} from '../schemas.ts';
import {
  countByStatus,
  findAuthorization,
  findAuthorizations,
  findMostUsedRoles,
  findOpenIds,
  type AuthorizationRow,
} from './queries.ts';

const MAX_ROLE_COUNT = 200;

function formatAuthorization(context: Context, row: AuthorizationRow): CompanyAuthorization {
  return { ...row, rep_photo_url: getMediaUrl(context, row.photoKey) };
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
  const items = rows.map((row) => formatAuthorization(context, row));
  return createPage(items, query.limit, (item) => ({ at: item.issued_at, id: item.id }));
}

export function getStatusCounts(
  { database, clock }: Context,
  companyId: string,
  search: string | null,
): Promise<StatusCounts> {
  return countByStatus(database, companyId, search, clock.now());
}

/** Returns the matches that a bulk action can change. */
export async function selectAllMatches(
  { database, clock }: Context,
  companyId: string,
  filter: Filter,
): Promise<Selection> {
  const ids = await findOpenIds(database, companyId, filter, MAX_SELECTION_COUNT + 1, clock.now());
  return { ids: ids.slice(0, MAX_SELECTION_COUNT), is_truncated: ids.length > MAX_SELECTION_COUNT };
}

export function listRoles({ database }: Context, companyId: string): Promise<string[]> {
  return findMostUsedRoles(database, companyId, MAX_ROLE_COUNT);
}
