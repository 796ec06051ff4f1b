import { sql } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { timestamptz } from './columns.ts';
import { companies } from './companies.ts';

export const photoStatus = pgEnum('photo_status', [
  'none',
  'visible',
  'pending_review',
  'declined',
]);

/**
 * Which of a representative's photos a company shows. A row exists from their first acceptance on
 * and outlives the authorization, so that another one does not reset it.
 */
export const cardPhotos = pgTable(
  'card_photos',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The representative's current photo, which `status` describes. */
    latestKey: text(),
    status: photoStatus().notNull().default('none'),
    /** When the latest photo was added. It stays after a removal, and is null before the first. */
    addedAt: timestamptz(),
    /** What verifiers see: the latest photo, an earlier one or none. */
    visibleKey: text(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.userId] }),
    index('card_photos_user').on(table.userId),
    index('card_photos_visible_key').on(table.visibleKey),
    index('card_photos_unapproved')
      .on(table.companyId, table.userId, table.status, table.visibleKey)
      .where(sql`${table.status} <> 'visible'`),
  ],
);

/** Stored files that may have lost their last reference, or never got one. */
export const mediaDeletions = pgTable('media_deletions', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  key: text().notNull(),
  dueAt: timestamptz().notNull(),
});

export type CardPhotoRow = typeof cardPhotos.$inferSelect;
export type PhotoStatus = CardPhotoRow['status'];
