import { and, eq, isNotNull, ne, notExists } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { hasEffectiveStatus, isActiveCardPhoto } from '../../../database/expressions.ts';
import { equalsAny, getOnlyRow } from '../../../database/rows.ts';
import { authorizations } from '../../../database/schema/authorizations.ts';
import { cardPhotos, type CardPhotoRow } from '../../../database/schema/media.ts';

export type CardPhotoId = Pick<CardPhotoRow, 'companyId' | 'userId'>;

const showsEarlierPhoto = and(ne(cardPhotos.status, 'visible'), isNotNull(cardPhotos.visibleKey));

/** Creates the row unless it exists, and locks it either way. */
export async function upsertCardPhoto(
  transaction: Executor,
  id: CardPhotoId,
): Promise<CardPhotoRow> {
  const rows = await transaction
    .insert(cardPhotos)
    .values(id)
    .onConflictDoUpdate({ target: [cardPhotos.companyId, cardPhotos.userId], set: id })
    .returning();
  return getOnlyRow(rows);
}

export function lockUserCardPhotos(transaction: Executor, userId: string): Promise<CardPhotoRow[]> {
  return transaction.select().from(cardPhotos).where(eq(cardPhotos.userId, userId)).for('update');
}

/** Returns undefined unless the authorization is active. */
export async function lockActiveCardPhoto(
  transaction: Executor,
  authorizationId: string,
  now: Date,
): Promise<CardPhotoRow | undefined> {
  const [row] = await transaction
    .select({ cardPhoto: cardPhotos })
    .from(authorizations)
    .innerJoin(cardPhotos, isActiveCardPhoto(now))
    .where(eq(authorizations.id, authorizationId))
    .for('update', { of: cardPhotos });
  return row?.cardPhoto;
}

export async function updateCardPhoto(
  executor: Executor,
  { companyId, userId }: CardPhotoId,
  changes: Partial<CardPhotoRow>,
): Promise<void> {
  await executor
    .update(cardPhotos)
    .set(changes)
    .where(and(eq(cardPhotos.companyId, companyId), eq(cardPhotos.userId, userId)));
}

export function findActiveAuthorizations(
  executor: Executor,
  { companyId, userId }: CardPhotoId,
  now: Date,
): Promise<{ id: string }[]> {
  return executor
    .select({ id: authorizations.id })
    .from(authorizations)
    .where(
      and(
        eq(authorizations.companyId, companyId),
        eq(authorizations.repUserId, userId),
        hasEffectiveStatus('active', now),
      ),
    );
}

/** Returns the photos that the company shows although their owners have replaced them. */
export async function findEarlierPhotoKeys(
  executor: Executor,
  companyId: string,
): Promise<(string | null)[]> {
  const rows = await executor
    .select({ key: cardPhotos.visibleKey })
    .from(cardPhotos)
    .where(and(eq(cardPhotos.companyId, companyId), showsEarlierPhoto));
  return rows.map((row) => row.key);
}

/**
 * Drops the replaced photos that no active authorization shows any more, and returns their keys.
 * Without `userIds`, it does so for every user.
 */
export async function dropEarlierPhotos(
  executor: Executor,
  now: Date,
  userIds?: string[],
): Promise<(string | null)[]> {
  const isInactive = notExists(
    executor.select().from(authorizations).where(isActiveCardPhoto(now)),
  );
  const dropped = executor
    .select()
    .from(cardPhotos)
    .where(and(userIds && equalsAny(cardPhotos.userId, userIds), showsEarlierPhoto, isInactive))
    .for('update', { skipLocked: true })
    .as('dropped');
  const rows = await executor
    .update(cardPhotos)
    .set({ visibleKey: null })
    .from(dropped)
    .where(and(eq(cardPhotos.companyId, dropped.companyId), eq(cardPhotos.userId, dropped.userId)))
    .returning({ key: dropped.visibleKey });
  return rows.map((row) => row.key);
}
