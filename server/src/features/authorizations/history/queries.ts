import { and, count, desc, eq, gte, lt, lte, max, min, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { isVerificationOf } from '../../../database/expressions.ts';
import type { Cursor } from '../../../database/paging.ts';
import { equalsAny, getOnlyRow } from '../../../database/rows.ts';
import { users } from '../../../database/schema/accounts.ts';
import {
  authorizationEvents as events,
  authorizations,
  type NewEventRow,
} from '../../../database/schema/authorizations.ts';
import type { HistoryItem } from './schemas.ts';

/** Records the same event for each of `rows`. */
export async function recordEvents(
  executor: Executor,
  rows: { id: string }[],
  event: Omit<NewEventRow, 'authorizationId' | 'companyId' | 'isAfterEnd'>,
): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await executor.execute(sql`
    insert into ${events} (
      authorization_id, company_id, kind, at, actor_user_id,
      expires_at, report_reason,
      old_value, new_value, is_shortening
    )
    select id, company_id, ${event.kind}, ${event.at}, ${event.actorUserId ?? null},
      ${event.expiresAt ?? null}, ${event.reportReason ?? null},
      ${event.oldValue ?? null}, ${event.newValue ?? null}, ${event.isShortening ?? false}
    from ${authorizations} where ${equalsAny(authorizations.id, ids)}`);
}

export function countShortenings(
  executor: Executor,
  actorUserId: string,
  startTime: Date,
): Promise<number> {
  return executor.$count(
    events,
    and(
      eq(events.actorUserId, actorUserId),
      eq(events.isShortening, true),
      gte(events.at, startTime),
    ),
  );
}

/** Returns every kind of event except verifications, newest first. */
export function findChanges(
  executor: Executor,
  authorizationId: string,
  cursor: Cursor<Date, number> | undefined,
  limit: number,
): Promise<HistoryItem[]> {
  return executor
    .select({
      id: events.id,
      kind: events.kind,
      at: events.at,
      count: sql<number>`1`,
      actor_email: users.email,
      // A report is anonymous, and every other change had an actor.
      is_actor_deleted: sql<boolean>`${users.id} is null and ${events.kind} <> 'reported'`,
      is_after_end: events.isAfterEnd,
      expires_at: events.expiresAt,
      report_reason: events.reportReason,
      old_value: events.oldValue,
      new_value: events.newValue,
    })
    .from(events)
    .leftJoin(users, eq(users.id, events.actorUserId))
    .where(
      and(
        eq(events.authorizationId, authorizationId),
        ne(events.kind, 'viewed_by_verifier'),
        cursor && sql`(${events.at}, ${events.id}) < (${cursor.key}, ${cursor.id})`,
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

/**
 * Returns one item for each day with verifications, with the ID and time of its last one. Those
 * after the authorization's end are a separate item.
 */
export function countVerificationsByDay(
  executor: Executor,
  authorizationId: string,
  { startTime, endTime, dayStarts }: Period,
  cursor: Cursor<Date, number> | undefined,
): Promise<HistoryItem[]> {
  const [id, at] = [sql`max(${events.id})`, sql`max(${events.at})`];
  return executor
    .select({
      id: id.mapWith(events.id),
      kind: events.kind,
      at: at.mapWith(events.at),
      count: count(),
      actor_email: sql<null>`null`,
      is_actor_deleted: sql<boolean>`false`,
      is_after_end: events.isAfterEnd,
      expires_at: sql<null>`null`,
      report_reason: sql<null>`null`,
      old_value: sql<null>`null`,
      new_value: sql<null>`null`,
    })
    .from(events)
    .where(
      and(isVerificationOf(authorizationId), gte(events.at, startTime), lt(events.at, endTime)),
    )
    .groupBy(
      events.kind,
      events.isAfterEnd,
      sql`width_bucket(${events.at}, ${sql.param(dayStarts)}::timestamptz[])`,
    )
    .having(cursor && sql`(${at}, ${id}) < (${cursor.key}, ${cursor.id})`);
}
