import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { checkLength, checkLowerCase, emailStatus, timestamptz } from './columns.ts';

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** `getCompanyNameKey(name)`. Null only until `migrateDatabase` has filled it in. */
    nameKey: text(),
    website: text(),
    description: text(),
    /** Replaced whenever the name, website or description changes. */
    version: uuid().notNull().defaultRandom(),
    logoKey: text(),
    /** The host name of `website` without `www.`. */
    domain: text(),
    /** The random part of the TXT record. It changes whenever `domain` does. */
    domainToken: uuid().notNull().defaultRandom(),
    domainVerifiedAt: timestamptz(),
    /** `domain` while it is confirmed. Only this column is shown as the company's proof. */
    verifiedDomain: text().generatedAlwaysAs(
      sql`case when domain_verified_at is not null then domain end`,
    ),
    createdAt: timestamptz().notNull().defaultNow(),
    suspendedAt: timestamptz(),
    suspensionReason: text(),
    /** The end of the period that the last daily summary covered. */
    summarizedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index('companies_name_key').on(table.nameKey),
    index('companies_logo_key').on(table.logoKey),
    index('companies_verified_domain').on(table.verifiedDomain),
    checkLength('companies_name_length', table.name, 2, 100),
    checkLength('companies_description_length', table.description, 1, 500),
  ],
);

export const companyAdmins = pgTable(
  'company_admins',
  {
    // The primary key, because a user administers at most one company.
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    addedAt: timestamptz().notNull().defaultNow(),
    isSummaryEnabled: boolean().notNull().default(true),
  },
  (table) => [index('company_admins_company').on(table.companyId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    // Removing an admin cancels their invitations, so they cannot return through a second address.
    invitedByUserId: uuid()
      .notNull()
      .references(() => companyAdmins.userId, { onDelete: 'cascade' }),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    emailStatus: emailStatus().notNull().default('pending'),
  },
  (table) => [
    unique('invitations_email_company').on(table.email, table.companyId),
    index('invitations_company').on(table.companyId),
    checkLowerCase('invitations_email_lower_case', table.email),
  ],
);

export const accessLossReason = pgEnum('access_loss_reason', ['admin_removed', 'company_removed']);

/** Why a user no longer administers a company, when another admin caused it. */
export const accessLosses = pgTable('access_losses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  reason: accessLossReason().notNull(),
  companyName: text().notNull(),
  actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
  at: timestamptz().notNull(),
});

export type CompanyRow = typeof companies.$inferSelect;
