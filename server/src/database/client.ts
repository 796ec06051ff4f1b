import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { getErrorCode, getRootCause } from '../lib/errorDetails.ts';
import { createPool, type PoolName } from './pools.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** A database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const MAX_TRANSACTION_ATTEMPT_COUNT = 3;
const DEADLOCK_DETECTED = '40P01';
const READ_ONLY_TRANSACTION = '25006';
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function connectDatabase(databaseUrl: string, poolName: PoolName): Database {
  return drizzle(createPool(databaseUrl, poolName), DRIZZLE_OPTIONS);
}

export function isReadOnlyError(error: unknown): boolean {
  return getErrorCode(error) === READ_ONLY_TRANSACTION;
}

/** Runs `callback` again if PostgreSQL rolled it back to resolve a deadlock. */
export async function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    // `database.transaction` would check a connection out too, but leaks it when BEGIN fails.
    const client = await database.$client.connect();
    let shouldReconnect = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback);
    } catch (error) {
      // After a failover, only a new connection reaches the writable server.
      shouldReconnect = isReadOnlyError(error);
      const isDeadlock = getErrorCode(error) === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptNumber === MAX_TRANSACTION_ATTEMPT_COUNT) throw error;
    } finally {
      client.release(shouldReconnect);
    }
  }
}

const UNAVAILABLE_CODE_PREFIXES = [
  ...['ECONN', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND', 'EAI_AGAIN'],
  '08', // Connection failure
  READ_ONLY_TRANSACTION,
  '25P03', // idle_in_transaction_session_timeout
  '53', // Out of disk space, memory or connections
  '55P03', // lock_timeout
  '57', // statement_timeout, or a shutdown
];
// The driver's own errors have no code, and a missing Unix socket has that of any missing file.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|connect ENOENT)|not queryable$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error);
  return (
    UNAVAILABLE_CODE_PREFIXES.some((prefix) => getErrorCode(cause)?.startsWith(prefix)) ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(cause.message))
  );
}
