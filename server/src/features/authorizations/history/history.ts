import { DateTime } from 'luxon';
import type { Context } from '../../../context.ts';
import { createPage, type Cursor, type Page } from '../../../database/paging.ts';
import { getAuthorization } from '../table/list.ts';
import {
  countVerifications,
  findChanges,
  findLastVerificationBefore,
  type VerificationDay,
} from './queries.ts';
import type { HistoryItem, HistoryQuery } from './schemas.ts';

const PAGE_SIZE = 15;

function compareNewestFirst(first: Cursor<number>, second: Cursor<number>): number {
  return second.at.getTime() - first.at.getTime() || second.id - first.id;
}

/** A day on which the clocks go back to 0:00 has two midnights, and starts at the first. */
function getDayStart(time: DateTime): Date {
  const midnights = time.startOf('day').getPossibleOffsets();
  return new Date(Math.min(...midnights.map((midnight) => midnight.toMillis())));
}

/**
 * Returns one item for each day with verifications, newest first. It steps from a day's last
 * verification to the previous day's, so it reads only the days of one page.
 */
async function listVerificationDays(
  { database, clock }: Context,
  authorizationId: string,
  { time_zone: zone, cursor }: HistoryQuery,
  limit: number,
): Promise<HistoryItem[]> {
  const days: VerificationDay[] = [];
  const firstDay = DateTime.fromJSDate(cursor?.at ?? clock.now(), { zone });
  let endTime = getDayStart(firstDay.plus({ days: 1 }));

  while (days.length < limit) {
    const last = await findLastVerificationBefore(database, authorizationId, endTime);
    if (!last) break;
    const startTime = getDayStart(DateTime.fromJSDate(last.at, { zone }));
    const isOnEarlierPage = cursor && compareNewestFirst(last, cursor) <= 0;
    if (!isOnEarlierPage) days.push({ ...last, startTime });
    endTime = startTime;
  }
  return countVerifications(database, authorizationId, days);
}

export async function getHistory(
  context: Context,
  companyId: string,
  authorizationId: string,
  query: HistoryQuery,
): Promise<Page<HistoryItem>> {
  const { id } = await getAuthorization(context, companyId, authorizationId);
  const [changes, verificationDays] = await Promise.all([
    findChanges(context.database, id, query.cursor, PAGE_SIZE + 1),
    listVerificationDays(context, id, query, PAGE_SIZE + 1),
  ]);
  const items = [...changes, ...verificationDays].sort(compareNewestFirst);
  return createPage(items, PAGE_SIZE, (item) => item);
}
