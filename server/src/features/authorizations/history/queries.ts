import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { isVerificationOf } from '../../../database/expressions.ts';
import type { Cursor } from '../../../database/paging.ts';
import { users } from '../../../database/schema/accounts.ts';
import {
  authorizationEvents as events,
  type NewEventRow,
} from '../../../database/schema/authorizations.ts';
import { memoizeByReference } from '../../../lib/memoize.ts';
import type { HistoryItem } from './schemas.ts';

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

const getLastVerificationStatement = memoizeByReference((database: Executor) =>
  database
    .select({ id: events.id, at: events.at })
    .from(events)
    .where(
      and(
        isVerificationOf(sql.placeholder('authorizationId')),
        lt(events.at, sql.placeholder('endTime')),
      ),
    )
    .orderBy(desc(events.at), desc(events.id))
    .limit(1)
    .prepare('find_last_verification'),
);

export async function findLastVerificationBefore(
  database: Executor,
  authorizationId: string,
  endTime: Date,
): Promise<{ id: number; at: Date } | undefined> {
  const [row] = await getLastVerificationStatement(database).execute({ authorizationId, endTime });
  return row;
}

/** `id` and `at` are those of the day's last verification. */
export interface VerificationDay {
  id: number;
  at: Date;
  startTime: Date;
}

/** Returns one item for each of `days`. */
export function countVerifications(
  executor: Executor,
  authorizationId: string,
  days: VerificationDay[],
): Promise<HistoryItem[]> {
  const isOnDay = sql`${events.at} between day."startTime" and day.at`;
  return executor
    .select({
      id: sql`day.id`.mapWith(events.id),
      kind: sql<'viewed_by_verifier'>`'viewed_by_verifier'`,
      at: sql`day.at`.mapWith(events.at),
      count: executor.$count(events, and(isVerificationOf(authorizationId), isOnDay)),
      actor_email: sql<null>`null`,
      expires_at: sql<null>`null`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(days)})
        as day (id bigint, at timestamptz, "startTime" timestamptz)`,
    );
}
