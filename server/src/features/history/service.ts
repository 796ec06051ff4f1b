import type { Context } from '../../context.ts';
import { createPage, type Page } from '../../database/paging.ts';
import { getAuthorization } from '../authorizations/service.ts';
import { findChanges, findVerificationDays } from './queries.ts';
import type { HistoryItem, HistoryQuery } from './schemas.ts';

export { recordEvents } from './queries.ts';

const PAGE_SIZE = 20;

export async function getHistory(
  context: Context,
  companyId: string,
  authorizationId: string,
  query: HistoryQuery,
): Promise<Page<HistoryItem>> {
  const { id } = await getAuthorization(context, companyId, authorizationId);
  const [changes, verificationDays] = await Promise.all([
    findChanges(context.database, id, query.cursor, PAGE_SIZE + 1),
    findVerificationDays(context.database, id, query, PAGE_SIZE + 1),
  ]);
  const items = [...changes, ...verificationDays].sort(
    (first, second) => second.at.getTime() - first.at.getTime() || second.id - first.id,
  );
  return createPage(items, PAGE_SIZE, (item) => item);
}
