import { and, desc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import type { Cursor } from '../../database/paging.ts';
import {
  authorizationEvents as events,
  eventKind,
  users,
  type NewEventRow,
} from '../../database/schema/index.ts';
import type { HistoryItem, HistoryQuery } from './schemas.ts';

const CHANGE_KINDS = eventKind.enumValues.filter((kind) => kind !== 'viewed_by_verifier');

/** Records the same event for each of `authorizations`. */
export async function recordEvents(
  executor: Executor,
  authorizations: { id: string }[],
  { kind, at, actorUserId = null, expiresAt = null }: Omit<NewEventRow, 'authorizationId'>,
): Promise<void> {
  if (authorizations.length === 0) return;
  const ids = sql.param(authorizations.map(({ id }) => id));
  await executor.execute(sql`
    insert into ${events} (authorization_id, kind, at, actor_user_id, expires_at)
    select unnest(${ids}::uuid[]), ${kind}, ${at}, ${actorUserId}, ${expiresAt}`);
}

function isBeforeCursor(at: SQLWrapper, id: SQLWrapper, cursor: Cursor<number> | undefined): SQL {
  return cursor ? sql`(${at}, ${id}) < (${cursor.at}, ${cursor.id})` : sql`true`;
}

/** Returns every kind of event except verifications, newest first. */
export function findChanges(
  executor: Executor,
  authorizationId: string,
  cursor: Cursor<number> | undefined,
  limit: number,
): Promise<HistoryItem[]> {
  return executor
    .select({
      id: events.id,
      kind: events.kind,
      at: events.at,
      count: sql<number>`1`,
      actor_email: users.email,
      expires_at: events.expiresAt,
    })
    .from(events)
    .leftJoin(users, eq(users.id, events.actorUserId))
    .where(
      and(
        eq(events.authorizationId, authorizationId),
        inArray(events.kind, CHANGE_KINDS),
        isBeforeCursor(events.at, events.id, cursor),
      ),
    )
    .orderBy(desc(events.at), desc(events.id))
    .limit(limit);
}

/**
 * Returns one item for each day with verifications, newest first. The recursion steps from one
 * day's last verification to the previous day's, so it reads only the days that it returns.
 */
export function findVerificationDays(
  executor: Executor,
  authorizationId: string,
  { time_zone: timeZone, cursor }: HistoryQuery,
  limit: number,
): Promise<HistoryItem[]> {
  const verifications = sql`${events}
    where authorization_id = ${authorizationId} and kind = 'viewed_by_verifier'`;
  const selectLastBefore = (time: SQL): SQL => sql`(
    select id, at, date_trunc('day', at, ${timeZone}) as day_start
    from ${verifications} and at < ${time}
    order by at desc, id desc limit 1)`;
  // Starting from the cursor itself would return the earlier part of its day a second time.
  const startTime = cursor ? sql`${cursor.at}::timestamptz + interval '2 days'` : sql`'infinity'`;

  return executor
    .select({
      id: sql`id`.mapWith(events.id),
      kind: sql<'viewed_by_verifier'>`'viewed_by_verifier'`,
      at: sql`at`.mapWith(events.at),
      count: sql<number>`(
        select count(*)::int from ${verifications} and at between page.day_start and page.at)`,
      actor_email: sql<null>`null`,
      expires_at: sql<null>`null`,
    })
    .from(
      sql`(
        with recursive days as (
          ${selectLastBefore(startTime)}
          union all
          select earlier.* from days, lateral ${selectLastBefore(sql`days.day_start`)} as earlier
        )
        select * from days where ${isBeforeCursor(sql`at`, sql`id`, cursor)} limit ${limit}
      ) as page`,
    );
}
