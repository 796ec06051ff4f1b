import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { resolveServerPath } from '../paths.ts';
import { backfillDerivedColumns } from './backfill.ts';
import { DRIZZLE_OPTIONS } from './client.ts';

/** Applies Sentby's and the job queue's pending migrations. Concurrent calls run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('sentby_migrations'))`);
    const database = drizzle(client, DRIZZLE_OPTIONS);
    await migrate(database, { migrationsFolder: resolveServerPath('migrations') });
    await backfillDerivedColumns(database);
    await runMigrations({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}
