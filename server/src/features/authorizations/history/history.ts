import { DateTime } from 'luxon';
import type { Context } from '../../../context.ts';
import { createPage, formatCursor, type Page } from '../../../database/paging.ts';
import { getAuthorization } from '../table/list.ts';
import {
  countVerificationsByDay,
  findChanges,
  findVerificationRange,
  type Period,
} from './queries.ts';
import type { HistoryItem, HistoryQuery } from './schemas.ts';

const PAGE_SIZE = 15;
// Bounds the number of verifications that one page counts.
const PERIOD_DAY_COUNT = 45;

/** A day on which the clocks go back to 0:00 has two midnights, and starts at the first. */
function getDayStart(time: DateTime): Date {
  const midnights = time.startOf('day').getPossibleOffsets();
  return new Date(Math.min(...midnights.map((midnight) => midnight.toMillis())));
}

function getPeriodEndingOn(lastDay: DateTime): Period {
  const firstDay = lastDay.minus({ days: PERIOD_DAY_COUNT - 1 });
  return {
    startTime: getDayStart(firstDay),
    endTime: getDayStart(lastDay.plus({ days: 1 })),
    dayStarts: Array.from({ length: PERIOD_DAY_COUNT }, (_, days) =>
      getDayStart(firstDay.plus({ days })),
    ),
  };
}

export async function getHistory(
  context: Context,
  companyId: string,
  authorizationId: string,
  { time_zone: zone, cursor }: HistoryQuery,
): Promise<Page<HistoryItem>> {
  const { database, clock } = context;
  const { id } = await getAuthorization(context, companyId, authorizationId);
  const pageEnd = cursor?.key ?? clock.now();
  const { firstAt, lastAt } = await findVerificationRange(database, id, pageEnd);
  const period = getPeriodEndingOn(DateTime.fromJSDate(lastAt ?? pageEnd, { zone }));
  const days = await countVerificationsByDay(database, id, period, cursor);
  const changes = await findChanges(database, id, cursor, PAGE_SIZE + 1);

  // With verifications before the period, the page ends where the period starts.
  const hasEarlierDays = firstAt !== null && firstAt < period.startTime;
  const items = [...changes, ...days]
    .filter((item) => !hasEarlierDays || item.at >= period.startTime)
    .sort((first, second) => second.at.getTime() - first.at.getTime() || second.id - first.id);
  if (hasEarlierDays && items.length <= PAGE_SIZE) {
    return { items, next_cursor: formatCursor({ key: period.startTime, id: 0 }) };
  }
  return createPage(items, PAGE_SIZE, (item) => ({ key: item.at, id: item.id }));
}
