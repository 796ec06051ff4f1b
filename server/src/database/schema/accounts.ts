import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    index('users_photo_key').on(table.photoKey),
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
    /** When an emailed code was last entered in this session, or to start it. */
    codeEnteredAt: timestamptz(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const codePurpose = pgEnum('code_purpose', ['sign_in', 'reauthentication']);

/** A user has at most one valid code for each purpose; a new request replaces it. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: codePurpose().notNull().default('sign_in'),
    /** With AUTH_SECRET it yields the code, so that a repeated delivery sends the same one. */
    seed: uuid(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

export type UserRow = typeof users.$inferSelect;
export type SessionRow = typeof sessions.$inferSelect;
export type CodePurpose = (typeof codePurpose.enumValues)[number];
