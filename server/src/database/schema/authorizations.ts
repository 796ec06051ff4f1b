import { isNotNull, sql } from 'drizzle-orm';
import { bigint, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { checkLength, checkLowerCase, emailStatus, reportReason, timestamptz } from './columns.ts';
import { companies } from './companies.ts';

export const authorizationStatus = pgEnum('authorization_status', [
  'pending',
  'active',
  'rejected',
  'revoked',
]);

export const eventKind = pgEnum('authorization_event_kind', [
  'issued',
  'claimed',
  'accepted',
  'rejected',
  'revoked',
  'expiry_changed',
  'viewed_by_verifier',
  'reported',
]);

// Drizzle cannot declare the duplicate rule's exclusion constraint; see the migration for it.
export const authorizations = pgTable(
  'authorizations',
  {
    id: uuid().primaryKey().defaultRandom(),
    publicId: text().notNull().unique('authorizations_public_id'),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    repName: text().notNull(),
    repEmail: text().notNull(),
    role: text().notNull(),
    repUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: authorizationStatus().notNull().default('pending'),
    expiresAt: timestamptz(),
    issuedAt: timestamptz().notNull(),
    respondedAt: timestamptz(),
    revokedAt: timestamptz(),
    revokeReason: text(),
    emailStatus: emailStatus().notNull().default('pending'),
    emailResentAt: timestamptz(),
    // Computed by `addDerivedColumns`, because SQL's lower() depends on the database's locale.
    roleKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    // The last three columns let a page or a count be filtered without reading the table.
    index('authorizations_company_order').on(
      table.companyId,
      table.issuedAt,
      table.id,
      table.status,
      table.expiresAt,
      table.searchText,
    ),
    index('authorizations_company_status').on(table.companyId, table.status, table.expiresAt),
    index('authorizations_company_role').on(table.companyId, table.role),
    index('authorizations_search').using(
      'gin',
      table.companyId,
      table.searchText.op('gin_trgm_ops'),
    ),
    index('authorizations_email').on(table.repEmail),
    index('authorizations_user').on(table.repUserId).where(isNotNull(table.repUserId)),
    check(
      'authorizations_public_id_format',
      sql`${table.publicId} ~ '^AU-[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$'`,
    ),
    check('authorizations_expiry_after_issue', sql`${table.expiresAt} > ${table.issuedAt}`),
    checkLowerCase('authorizations_email_lower_case', table.repEmail),
    checkLength('authorizations_name_length', table.repName, 2, 80),
    checkLength('authorizations_role_length', table.role, 2, 60),
    checkLength('authorizations_revoke_reason_length', table.revokeReason, 1, 200),
  ],
);

export const authorizationEvents = pgTable(
  'authorization_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    authorizationId: uuid()
      .notNull()
      .references(() => authorizations.id, { onDelete: 'cascade' }),
    kind: eventKind().notNull(),
    at: timestamptz().notNull(),
    actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The new expiry of an `expiry_changed` event. */
    expiresAt: timestamptz(),
    reportReason: reportReason(),
  },
  (table) => [
    index('authorization_events_history').on(table.authorizationId, table.kind, table.at, table.id),
    index('authorization_events_changes')
      .on(table.authorizationId, table.at, table.id)
      .where(sql`${table.kind} <> 'viewed_by_verifier'`),
    index('authorization_events_actor').on(table.actorUserId).where(isNotNull(table.actorUserId)),
  ],
);

export type NewAuthorizationRow = typeof authorizations.$inferInsert;
export type NewEventRow = typeof authorizationEvents.$inferInsert;
