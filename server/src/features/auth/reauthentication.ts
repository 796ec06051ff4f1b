// Some actions need a recent emailed code, so that a password alone cannot take a company over.
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import type { Caller } from '../../lib/caller.ts';
import { ApiError } from '../../lib/errors.ts';
import { addDuration } from '../../lib/time.ts';
import { queueMail } from '../mail/queue.ts';
import { deleteCodeByEmail } from './codeQueries.ts';
import { redeemCode } from './codes.ts';
import { REAUTHENTICATION_FAILURE_LIMIT, REAUTHENTICATION_REQUEST_LIMIT } from './limits.ts';
import { reauthenticationMail } from './mail.ts';
import { updateCodeEnteredAt } from './sessionQueries.ts';

const REAUTHENTICATION_LIFETIME = { minutes: 10 };

export async function requestReauthentication(context: Context, { user }: Caller): Promise<void> {
  await context.rateLimiter.consumePoint(REAUTHENTICATION_REQUEST_LIMIT, user.id);
  await runInTransaction(context.database, async (transaction) => {
    await deleteCodeByEmail(transaction, user.email, 'reauthentication');
    await queueMail(transaction, reauthenticationMail, [{ recipient: user.email }]);
  });
}

export async function verifyReauthentication(
  context: Context,
  { user, session }: Caller,
  code: string,
): Promise<void> {
  await context.rateLimiter.consumePoint(REAUTHENTICATION_FAILURE_LIMIT, user.id);
  await redeemCode(context, { userId: user.id, purpose: 'reauthentication' }, code);
  await context.rateLimiter.refundPoint(REAUTHENTICATION_FAILURE_LIMIT, user.id);
  await updateCodeEnteredAt(context.database, session.id, context.clock.now());
}

export function assertReauthenticated({ clock }: Context, { session }: Caller): void {
  const { codeEnteredAt } = session;
  if (!codeEnteredAt || addDuration(codeEnteredAt, REAUTHENTICATION_LIFETIME) < clock.now()) {
    const message = `No emailed code was entered in this session within ${REAUTHENTICATION_LIFETIME.minutes} minutes`;
    throw new ApiError('reauthentication_required', message);
  }
}
