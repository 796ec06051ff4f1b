import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { authorizations } from './authorizations.ts';
import { reportReason, timestamptz } from './columns.ts';

/** Every report, for the operator. One that goes to the company is also an event in its history. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    authorizationId: uuid()
      .notNull()
      .references(() => authorizations.id, { onDelete: 'cascade' }),
    reason: reportReason().notNull(),
    /** For `impersonation`, the confirmed domain of the company that the visitor named. */
    claimedDomain: text(),
    at: timestamptz().notNull(),
    isEmailed: boolean().notNull(),
  },
  (table) => [index('reports_authorization').on(table.authorizationId, table.at)],
);
