import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import { getOnlyRow } from '../../../database/rows.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { assertCooldownElapsed, getCooldownMs } from '../../mail/cooldown.ts';
import { consumeDailyEmailLimit } from '../../mail/dailyLimit.ts';
import { queueMail } from '../../mail/queue.ts';
import { createTransitionError } from '../errors.ts';
import {
  isIssuedBy,
  lockAuthorizations,
  updateAuthorizations,
  type LockedRow,
} from '../queries.ts';
import type { BulkResult, CompanyAuthorization } from '../schemas.ts';
import { getAuthorization } from '../table/list.ts';
import { createBulkResult } from '../transitions.ts';
import { issueMail } from './mail.ts';

async function queueIssueMailAgain(
  transaction: Executor,
  admin: AdminCaller,
  rows: LockedRow[],
  now: Date,
): Promise<void> {
  const emailState = { emailStatus: 'pending', emailResentAt: now, emailFailedAt: null } as const;
  const mailJobs = rows.map(({ id, repEmail }) => ({ recipient: repEmail, resourceId: id }));
  await updateAuthorizations(transaction, rows, emailState);
  await queueMail(transaction, issueMail, mailJobs);
  await consumeDailyEmailLimit(transaction, admin, rows.length, now);
}

export async function resendIssueMail(
  context: Context,
  admin: AdminCaller,
  id: string,
): Promise<CompanyAuthorization> {
  const now = context.clock.now();
  await runInTransaction(context.database, async (transaction) => {
    const rows = await lockAuthorizations(transaction, isIssuedBy(admin.company.id), [id], now);
    const { status, emailResentAt } = getOnlyRow(rows);
    if (status !== 'pending') throw createTransitionError('resend', status);
    assertCooldownElapsed(emailResentAt, now);
    await queueIssueMailAgain(transaction, admin, rows, now);
  });
  return getAuthorization(context, admin.company.id, id);
}

/** Skips the authorizations that are not pending, and those whose email was just sent again. */
export function resendIssueMails(
  context: Context,
  admin: AdminCaller,
  ids: string[],
): Promise<BulkResult> {
  const now = context.clock.now();
  return runInTransaction(context.bulkDatabase, async (transaction) => {
    const rows = await lockAuthorizations(transaction, isIssuedBy(admin.company.id), ids, now);
    const dueRows = rows.filter(
      ({ status, emailResentAt }) =>
        status === 'pending' && getCooldownMs(emailResentAt, now) === 0,
    );
    await queueIssueMailAgain(transaction, admin, dueRows, now);
    return createBulkResult(ids, dueRows);
  });
}
