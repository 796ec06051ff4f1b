import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import type { UserRow } from '../../../database/schema/accounts.ts';
import { getMediaUrl } from '../../media/storage.ts';
import { createNotFoundError, createTransitionError } from '../errors.ts';
import { recordEvents } from '../history/queries.ts';
import {
  findClaimedAuthorizations,
  linkUnclaimedAuthorizations,
  updatePendingStatus,
  type ClaimedRow,
} from './queries.ts';
import type { RepresentativeAuthorization } from './schemas.ts';

const ANSWER_EFFECTS = {
  accept: { status: 'active', eventKind: 'accepted' },
  reject: { status: 'rejected', eventKind: 'rejected' },
} as const;

function formatAuthorization(context: Context, row: ClaimedRow): RepresentativeAuthorization {
  return { ...row, company_logo_url: getMediaUrl(context, row.logoKey) };
}

/** Links the authorizations issued to the user's address, which must be confirmed. */
export async function claimAuthorizations(
  transaction: Executor,
  user: UserRow,
  now: Date,
): Promise<void> {
  const rows = await linkUnclaimedAuthorizations(transaction, user);
  await recordEvents(transaction, rows, { kind: 'claimed', at: now, actorUserId: user.id });
}

export async function listOwnAuthorizations(
  context: Context,
  user: UserRow,
): Promise<RepresentativeAuthorization[]> {
  const now = context.clock.now();
  const rows = await runInTransaction(context.database, async (transaction) => {
    await claimAuthorizations(transaction, user, now);
    return findClaimedAuthorizations(transaction, { userId: user.id }, now);
  });
  return rows.map((row) => formatAuthorization(context, row));
}

export function answerAuthorization(
  context: Context,
  user: UserRow,
  id: string,
  answer: keyof typeof ANSWER_EFFECTS,
): Promise<RepresentativeAuthorization> {
  const now = context.clock.now();
  const { status, eventKind } = ANSWER_EFFECTS[answer];
  const target = { userId: user.id, id };

  return runInTransaction(context.database, async (transaction) => {
    await claimAuthorizations(transaction, user, now);
    const isUpdated = await updatePendingStatus(transaction, target, status, now);
    const [row] = await findClaimedAuthorizations(transaction, target, now);
    if (!row) throw createNotFoundError(id);
    if (!isUpdated) throw createTransitionError(answer, row.effective_status);

    await recordEvents(transaction, [row], { kind: eventKind, at: now, actorUserId: user.id });
    return formatAuthorization(context, row);
  });
}
