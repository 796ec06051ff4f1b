import { and, count, desc, eq, gte, lt, lte, max, min, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { isVerificationOf } from '../../../database/expressions.ts';
import type { Cursor } from '../../../database/paging.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import { users } from '../../../database/schema/accounts.ts';
import {
  authorizationEvents as events,
  type NewEventRow,
} from '../../../database/schema/authorizations.ts';
import type { HistoryItem } from './schemas.ts';

/** Records the same event for each of `authorizations`. */
export async function recordEvents(
  executor: Executor,
  authorizations: { id: string }[],
  {
    kind,
    at,
    actorUserId = null,
    expiresAt = null,
    reportReason = null,
  }: Omit<NewEventRow, 'authorizationId'>,
): Promise<void> {
  if (authorizations.length === 0) return;
  const ids = sql.param(authorizations.map(({ id }) => id));
  await executor.execute(sql`
    insert into ${events} (authorization_id, kind, at, actor_user_id, expires_at, report_reason)
    select unnest(${ids}::uuid[]), ${kind}, ${at}, ${actorUserId}, ${expiresAt}, ${reportReason}`);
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
        ne(events.kind, 'viewed_by_verifier'),
        cursor && sql`(${events.at}, ${events.id}) < (${cursor.at}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(events.at), desc(events.id))
    .limit(limit);
}

/** Returns the times of the first and the last verification up to `endTime`. */
export async function findVerificationRange(
  executor: Executor,
  authorizationId: string,
  endTime: Date,
): Promise<{ firstAt: Date | null; lastAt: Date | null }> {
  const rows = await executor
    .select({ firstAt: min(events.at), lastAt: max(events.at) })
    .from(events)
    .where(and(isVerificationOf(authorizationId), lte(events.at, endTime)));
  return getOnlyRow(rows);
}

export interface Period {
  startTime: Date;
  endTime: Date;
  /** In ascending order. They are a parameter, because PostgreSQL lacks some time zone names. */
  dayStarts: Date[];
}

/** Returns one item for each day with verifications, with the ID and time of its last one. */
export function countVerificationsByDay(
  executor: Executor,
  authorizationId: string,
  { startTime, endTime, dayStarts }: Period,
  cursor: Cursor<number> | undefined,
): Promise<HistoryItem[]> {
  const [id, at] = [sql`max(${events.id})`, sql`max(${events.at})`];
  return executor
    .select({
      id: id.mapWith(events.id),
      kind: events.kind,
      at: at.mapWith(events.at),
      count: count(),
      actor_email: sql<null>`null`,
      expires_at: sql<null>`null`,
    })
    .from(events)
    .where(
      and(isVerificationOf(authorizationId), gte(events.at, startTime), lt(events.at, endTime)),
    )
    .groupBy(events.kind, sql`width_bucket(${events.at}, ${sql.param(dayStarts)}::timestamptz[])`)
    .having(cursor && sql`(${at}, ${id}) < (${cursor.at}, ${cursor.id})`);
}
