import { isNotNull, sql } from 'drizzle-orm';
import { bigint, boolean, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  'name_changed',
  'role_changed',
  'photo_added',
  'photo_changed',
  'photo_approved',
  'photo_declined',
  'photo_removed',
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
    emailFailedAt: timestamptz(),
    /** The duplicate rule applies a corrected role from this time on. */
    roleChangedAt: timestamptz(),
    /** The account that it was issued to is gone, so a later one at the address does not list it. */
    isAccountDeleted: boolean().notNull().default(false),
    // Computed by `addDerivedColumns`, because SQL's lower() depends on the database's locale.
    roleKey: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => {
    const { companyId, id, status, expiresAt, emailStatus, repUserId, repEmail } = table;
    // With these, a page or a count is filtered in its sort order's index without reading the table.
    const filterColumns = [status, expiresAt, emailStatus, repUserId, repEmail];
    return [
      index('authorizations_issue_order').on(
        companyId,
        table.issuedAt,
        id,
        ...filterColumns,
        table.searchText,
      ),
      index('authorizations_expiry_order').on(
        companyId,
        sql`coalesce(${expiresAt}, 'infinity')`,
        id,
        ...filterColumns,
        table.searchText,
      ),
      index('authorizations_name_order').on(
        companyId,
        sql`${table.searchText} collate "C"`,
        id,
        ...filterColumns,
      ),
      // Without the text columns, for the counts that every open dashboard polls.
      index('authorizations_counts').on(companyId, status, expiresAt, emailStatus, id, repUserId),
      index('authorizations_company_role').on(companyId, table.role),
      index('authorizations_search').using('gin', companyId, table.searchText.op('gin_trgm_ops')),
      index('authorizations_email').on(repEmail, repUserId),
      index('authorizations_user').on(repUserId).where(isNotNull(repUserId)),
      check(
        'authorizations_public_id_format',
        sql`${table.publicId} ~ '^AU-[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$'`,
      ),
      check('authorizations_expiry_after_issue', sql`${expiresAt} > ${table.issuedAt}`),
      checkLowerCase('authorizations_email_lower_case', repEmail),
      checkLength('authorizations_name_length', table.repName, 2, 80),
      checkLength('authorizations_role_length', table.role, 2, 60),
      checkLength('authorizations_revoke_reason_length', table.revokeReason, 1, 200),
    ];
  },
);

export const authorizationEvents = pgTable(
  'authorization_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    authorizationId: uuid()
      .notNull()
      .references(() => authorizations.id, { onDelete: 'cascade' }),
    /** A copy for `authorization_events_alerts`. Older events outside that index lack it. */
    companyId: uuid(),
    kind: eventKind().notNull(),
    at: timestamptz().notNull(),
    actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The new expiry of an `expiry_changed` event. */
    expiresAt: timestamptz(),
    reportReason: reportReason(),
    /** The name or role before and after a correction. */
    oldValue: text(),
    newValue: text(),
    /** A verification that found the authorization revoked, rejected or expired. */
    isAfterEnd: boolean().notNull().default(false),
    /** An admin's revocation, or their change to an earlier expiry. */
    isShortening: boolean().notNull().default(false),
  },
  (table) => [
    index('authorization_events_history').on(
      table.authorizationId,
      table.kind,
      table.at,
      table.id,
      table.isAfterEnd,
    ),
    index('authorization_events_changes')
      .on(table.authorizationId, table.at, table.id)
      .where(sql`${table.kind} <> 'viewed_by_verifier'`),
    index('authorization_events_actor')
      .on(table.actorUserId, table.isShortening, table.at)
      .where(isNotNull(table.actorUserId)),
    index('authorization_events_alerts')
      .on(table.companyId, table.at, table.authorizationId)
      .where(sql`${table.isAfterEnd} or ${table.reportReason} is not null`),
  ],
);

export type NewAuthorizationRow = typeof authorizations.$inferInsert;
export type NewEventRow = typeof authorizationEvents.$inferInsert;
