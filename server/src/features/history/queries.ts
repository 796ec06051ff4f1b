import { and, between, count, desc, eq, lt, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import type { Cursor } from '../../database/paging.ts';
import { getOnlyRow } from '../../database/rows.ts';
import {
  authorizationEvents as events,
  users,
  type NewEventRow,
} from '../../database/schema/index.ts';
import { memoizeByReference } from '../../lib/memoize.ts';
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

const isVerification = and(
  eq(events.authorizationId, sql.placeholder('authorizationId')),
  sql`${events.kind} = 'viewed_by_verifier'`,
);

const getVerificationStatements = memoizeByReference((database: Executor) => ({
  findLast: database
    .select({ id: events.id, at: events.at })
    .from(events)
    .where(and(isVerification, lt(events.at, sql.placeholder('endTime'))))
    .orderBy(desc(events.at), desc(events.id))
    .limit(1)
    .prepare('find_last_verification'),
  count: database
    .select({ count: count() })
    .from(events)
    .where(
      and(
        isVerification,
        between(events.at, sql.placeholder('startTime'), sql.placeholder('endTime')),
      ),
    )
    .prepare('count_verifications'),
}));

export async function findLastVerificationBefore(
  database: Executor,
  authorizationId: string,
  endTime: Date,
): Promise<{ id: number; at: Date } | undefined> {
  const [row] = await getVerificationStatements(database).findLast.execute({
    authorizationId,
    endTime,
  });
  return row;
}

/** Includes both `startTime` and `endTime`. */
export async function countVerifications(
  database: Executor,
  authorizationId: string,
  startTime: Date,
  endTime: Date,
): Promise<number> {
  const statement = getVerificationStatements(database).count;
  return getOnlyRow(await statement.execute({ authorizationId, startTime, endTime })).count;
}
