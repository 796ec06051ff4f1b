import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from './client.ts';

/** For statements that always return one row, such as an upsert or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}`);
  return row;
}

/** Like `inArray`, but with one array parameter instead of one parameter for each value. */
export function equalsAny(column: Column, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Waits for the other transactions that hold `name`, and holds it until this one ends. */
export async function acquireAdvisoryLock(transaction: Executor, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
