import { z } from 'zod';
import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import type { UserRow } from '../../../database/schema/accounts.ts';
import { recordEvents } from '../history/queries.ts';
import { updateAuthorizations } from '../queries.ts';
import { findUser, insertClaimJob, lockUnclaimedAuthorizations } from './queries.ts';

// Anyone can issue to any address, so the work that this adds to a sign-in must be bounded.
const BATCH_SIZE = 200;

const claimJobSchema = z.object({ userId: z.guid() });

export async function claimRows(
  transaction: Executor,
  user: UserRow,
  rows: { id: string }[],
  now: Date,
): Promise<void> {
  await updateAuthorizations(transaction, rows, { repUserId: user.id });
  await recordEvents(transaction, rows, { kind: 'claimed', at: now, actorUserId: user.id });
}

/**
 * Links the authorizations issued to the user's address, which must be confirmed. A job continues
 * with those beyond one batch.
 */
export async function claimAuthorizations(
  transaction: Executor,
  user: UserRow,
  now: Date,
): Promise<void> {
  const rows = await lockUnclaimedAuthorizations(transaction, user.email, BATCH_SIZE);
  await claimRows(transaction, user, rows, now);
  if (rows.length === BATCH_SIZE) await insertClaimJob(transaction, user.id);
}

export function claimBacklog({ bulkDatabase, clock }: Context, payload: unknown): Promise<void> {
  return runInTransaction(bulkDatabase, async (transaction) => {
    const user = await findUser(transaction, claimJobSchema.parse(payload).userId);
    if (user) await claimAuthorizations(transaction, user, clock.now());
  });
}
