import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { checkLength, checkLowerCase, timestamptz } from './columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(false),
    passwordHash: text(),
    displayName: text(),
    photoKey: text(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    checkLowerCase('users_email_lower_case', table.email),
    checkLength('users_display_name_length', table.displayName, 1, 80),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The generation of the newest refresh token. The token itself is derived, never stored. */
    generation: integer().notNull().default(0),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** A user has at most one valid code; a new one replaces it. */
export const oneTimeCodes = pgTable('one_time_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamptz().notNull(),
});

export type UserRow = typeof users.$inferSelect;
