import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { timestamptz } from './columns.ts';

/** One counter for each limit and subject. A migration makes the table unlogged. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expiresAt: timestamptz().notNull(),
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
