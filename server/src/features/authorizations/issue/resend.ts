import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { assertCooldownElapsed } from '../../mail/cooldown.ts';
import { consumeDailyEmailLimit } from '../../mail/dailyLimit.ts';
import { queueMail } from '../../mail/queue.ts';
import { createNotFoundError, createTransitionError } from '../errors.ts';
import type { CompanyAuthorization } from '../schemas.ts';
import { getAuthorization } from '../table/list.ts';
import { issueMail } from './mail.ts';
import { lockResendState, updateEmailState } from './queries.ts';

export async function resendIssueMail(
  context: Context,
  admin: AdminCaller,
  id: string,
): Promise<CompanyAuthorization> {
  const now = context.clock.now();
  await runInTransaction(context.database, async (transaction) => {
    const state = await lockResendState(transaction, admin.company.id, id, now);
    if (!state) throw createNotFoundError(id);
    if (state.status !== 'pending') throw createTransitionError('resend', state.status);
    assertCooldownElapsed(state.emailResentAt, now);

    await updateEmailState(transaction, id, { emailStatus: 'pending', emailResentAt: now });
    await queueMail(transaction, issueMail, [{ recipient: state.repEmail, resourceId: id }]);
    await consumeDailyEmailLimit(transaction, admin, 1, now);
  });
  return getAuthorization(context, admin.company.id, id);
}
