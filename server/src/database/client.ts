import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { getErrorCode, getRootCause } from '../lib/errorDetails.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** A database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const REQUEST_TIMEOUT_MS = 2500;
const BULK_TIMEOUT_MS = 300_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;
const DEADLOCK_DETECTED = '40P01';
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createPool(databaseUrl: string, connectionCount: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: connectionCount,
    connectionTimeoutMillis: REQUEST_TIMEOUT_MS,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A lost connection rejects its query and leaves the pool. Unhandled, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/**
 * Closes a connection that stays checked out for `timeoutMs`, which fails its query. The driver's
 * `query_timeout` would return the connection to the pool with its transaction still open.
 */
function limitCheckoutTime(pool: pg.Pool, timeoutMs: number): pg.Pool {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => void client.end(), timeoutMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
  return pool;
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = limitCheckoutTime(createPool(databaseUrl, 12), REQUEST_TIMEOUT_MS);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export function connectBulkDatabase(databaseUrl: string): Database {
  const pool = limitCheckoutTime(createPool(databaseUrl, 6), BULK_TIMEOUT_MS);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Runs `callback` again if PostgreSQL rolled it back to resolve a deadlock. */
export async function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    // `database.transaction` would check a connection out too, but leaks it when BEGIN fails.
    const client = await database.$client.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback);
    } catch (error) {
      const isDeadlock = getErrorCode(error) === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptNumber === MAX_TRANSACTION_ATTEMPT_COUNT) throw error;
    } finally {
      client.release();
    }
  }
}

// Socket errors, SQLSTATE class 08 (connection), 57P (shutdown) and 53300 (too many connections).
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08|57P|53300)/;
// The driver's own connection errors have no code.
const UNAVAILABLE_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded|not queryable$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error);
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(cause) ?? '') ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(cause.message))
  );
}
