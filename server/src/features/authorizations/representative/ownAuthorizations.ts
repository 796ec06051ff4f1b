import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import type { UserRow } from '../../../database/schema/accounts.ts';
import { lockUser } from '../../account/queries.ts';
import { getMediaUrl } from '../../media/storage.ts';
import { createNotFoundError, createTransitionError } from '../errors.ts';
import { recordEvents } from '../history/queries.ts';
import { attachCardPhoto } from '../photos/cardPhotos.ts';
import { updateAuthorizations } from '../queries.ts';
import { runBeforeExpiry } from '../transitions.ts';
import { claimAuthorizations, claimRows } from './claiming.ts';
import { findOwnAuthorization, findOwnAuthorizations, isIssuedTo, type OwnRow } from './queries.ts';
import type { RepresentativeAuthorization } from './schemas.ts';

const ANSWER_EFFECTS = {
  accept: { status: 'active', eventKind: 'accepted' },
  reject: { status: 'rejected', eventKind: 'rejected' },
} as const;

function formatAuthorization(context: Context, row: OwnRow): RepresentativeAuthorization {
  return {
    ...row,
    rep_photo_url: getMediaUrl(context, row.photoKey),
    company_logo_url: getMediaUrl(context, row.logoKey),
  };
}

/** Every open card polls this, so it is one read unless that finds something to claim. */
export async function listOwnAuthorizations(
  context: Context,
  user: UserRow,
): Promise<RepresentativeAuthorization[]> {
  const { database } = context;
  const now = context.clock.now();
  const rows = await findOwnAuthorizations(database, user.email, now);
  if (rows.some((row) => !row.repUserId)) {
    await runInTransaction(database, (transaction) => claimAuthorizations(transaction, user, now));
  }
  return rows.map((row) => formatAuthorization(context, row));
}

export async function answerAuthorization(
  context: Context,
  { id: userId, email }: UserRow,
  id: string,
  answer: keyof typeof ANSWER_EFFECTS,
): Promise<RepresentativeAuthorization> {
  const { database, clock } = context;
  const { status, eventKind } = ANSWER_EFFECTS[answer];
  const target = { database, isOwned: isIssuedTo(email), ids: [id] };

  await runBeforeExpiry(context, target, async (transaction, rows) => {
    const row = getOnlyRow(rows);
    if (row.status !== 'pending') throw createTransitionError(answer, row.status);

    const user = await lockUser(transaction, userId);
    const now = clock.now();
    if (!row.repUserId) await claimRows(transaction, user, rows, now);
    await updateAuthorizations(transaction, rows, { status, respondedAt: now });
    await recordEvents(transaction, rows, { kind: eventKind, at: now, actorUserId: userId });
    if (answer === 'accept') await attachCardPhoto(transaction, row, user, now);
  });

  const answeredRow = await findOwnAuthorization(database, email, id, clock.now());
  if (!answeredRow) throw createNotFoundError(id);
  return formatAuthorization(context, answeredRow);
}
