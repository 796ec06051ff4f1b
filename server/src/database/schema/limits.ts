import { bigint, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';

/** The columns, in order, that rate-limiter-flexible expects. A migration makes the table unlogged. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  /** In milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }).notNull(),
});

/** Counts the emails that an admin caused on one UTC day. */
export const dailyEmailCounts = pgTable(
  'daily_email_counts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    day: date().notNull(),
    emailCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);
