import { sql } from 'drizzle-orm';
import { context } from './instance.ts';

/** Returns the rows of every table as text, including the job queue's. */
export async function dumpDatabase(): Promise<string> {
  const { rows } = await context.bulkDatabase.execute(sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return JSON.stringify(rows);
}
