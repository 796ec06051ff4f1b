import { sql } from 'drizzle-orm';
import {
  check,
  pgEnum,
  timestamp,
  type CheckBuilder,
  type PgColumn,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export const emailStatus = pgEnum('email_status', ['pending', 'sent', 'failed']);

export const reportReason = pgEnum('report_reason', [
  'identity_mismatch',
  'misconduct',
  'inactive_authorization',
  'fake_company',
  'impersonation',
  'offensive_content',
]);

/** Has the precision of a JavaScript Date, so a value read into a cursor compares as equal. */
export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function checkLength(
  name: string,
  column: PgColumn,
  min: number,
  max: number,
): CheckBuilder {
  return check(name, sql`char_length(${column}) between ${min} and ${max}`.inlineParams());
}

export function checkLowerCase(name: string, column: PgColumn): CheckBuilder {
  return check(name, sql`${column} = lower(${column})`);
}
