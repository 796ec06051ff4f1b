// Each kind of work has its own pool, so that none can take the connections of another.
import pg from 'pg';

interface Timeouts {
  /** For a free or new connection. */
  connectMs: number;
  lockMs: number;
  statementMs: number;
  /** Makes PostgreSQL release the locks of a client that it no longer hears from. */
  idleInTransactionMs: number;
  /** Ends the wait for a server that no longer answers. */
  checkoutMs: number;
  /** Bounds how long a connection that was lost while idle can be handed out. */
  idleMs: number;
}

const REQUEST_TIMEOUTS: Timeouts = {
  connectMs: 2500,
  lockMs: 1000,
  statementMs: 2000,
  idleInTransactionMs: 3000,
  checkoutMs: 2500,
  idleMs: 10_000,
};

const BULK_TIMEOUTS: Timeouts = {
  connectMs: 15_000,
  lockMs: 10_000,
  statementMs: 290_000,
  idleInTransactionMs: 10_000,
  checkoutMs: 300_000,
  idleMs: 1000,
};

const QUEUE_TIMEOUTS: Timeouts = {
  connectMs: 10_000,
  lockMs: 8000,
  statementMs: 8000,
  idleInTransactionMs: 10_000,
  checkoutMs: 10_000,
  idleMs: 10_000,
};

// docs/deployment.md states the sum of the connection counts.
const POOLS = {
  verification: { connectionCount: 14, timeouts: REQUEST_TIMEOUTS },
  request: { connectionCount: 8, timeouts: REQUEST_TIMEOUTS },
  revocation: { connectionCount: 3, timeouts: BULK_TIMEOUTS },
  bulk: { connectionCount: 5, timeouts: BULK_TIMEOUTS },
  queue: { connectionCount: 4, timeouts: QUEUE_TIMEOUTS },
};

export type PoolName = keyof typeof POOLS;

/** A query, because poolers refuse startup options and those in DATABASE_URL would replace ours. */
function buildSessionSettings(timeouts: Timeouts): string {
  return `
    -- The database's or role's own defaults for these would change results.
    set datestyle = 'ISO, MDY';
    set intervalstyle = 'postgres';
    set timezone = 'UTC';
    set standard_conforming_strings = on;
    set default_transaction_isolation = 'read committed';

    -- Both cost these short queries more than they save, and take cores from verification.
    set jit = off;
    set max_parallel_workers_per_gather = 0;

    set lock_timeout = ${timeouts.lockMs};
    set statement_timeout = ${timeouts.statementMs};
    set idle_in_transaction_session_timeout = ${timeouts.idleInTransactionMs};

    -- No timeout above ends a session whose client vanished in the middle of a message.
    set tcp_keepalives_idle = '5s';
    set tcp_keepalives_interval = '1s';
    set tcp_user_timeout = '10s';`;
}

/**
 * Closes a connection that stays checked out for `timeoutMs`, which fails its query. The driver's
 * `query_timeout` would return the connection to the pool with its transaction still open.
 */
function limitCheckoutTime(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setInterval(() => {
      // The job queue keeps one connection checked out for as long as it listens for new jobs.
      if (client.listenerCount('notification') === 0) void client.end();
    }, timeoutMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearInterval(timers.get(client)));
}

export function createPool(databaseUrl: string, poolName: PoolName): pg.Pool {
  const { connectionCount, timeouts } = POOLS[poolName];
  const settingsQuery = { text: buildSessionSettings(timeouts), query_timeout: timeouts.connectMs };
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    fallback_application_name: `sentby_${poolName}`,
    max: connectionCount,
    connectionTimeoutMillis: timeouts.connectMs,
    idleTimeoutMillis: timeouts.idleMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    onConnect: (client) => client.query(settingsQuery),
  });
  // A lost connection rejects its query and leaves the pool. Unhandled, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  limitCheckoutTime(pool, timeouts.checkoutMs);
  return pool;
}
