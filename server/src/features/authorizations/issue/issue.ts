import type { Context } from '../../../context.ts';
import { runInTransaction, type Executor } from '../../../database/client.ts';
import { addDerivedColumns, getRoleKey } from '../../../database/derivedColumns.ts';
import { acquireAdvisoryLock } from '../../../database/rows.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { ApiError } from '../../../lib/errors.ts';
import { consumeDailyEmailLimit } from '../../mail/dailyLimit.ts';
import { queueMail } from '../../mail/queue.ts';
import { assertFutureExpiry, createDuplicateError } from '../errors.ts';
import { recordEvents } from '../history/queries.ts';
import type { CompanyAuthorization } from '../schemas.ts';
import { getAuthorization } from '../table/list.ts';
import { issueMail } from './mail.ts';
import {
  findMaxOpenCount,
  findOpenAuthorizations,
  insertAuthorizations,
  type OpenAuthorization,
} from './queries.ts';
import type { IssueInput } from './schemas.ts';

/** The number of pending and active authorizations that a company may have for one address. */
export const MAX_OPEN_COUNT_PER_EMAIL = 20;
const MAX_INSERT_ATTEMPT_COUNT = 5;

interface IssueResult {
  issued: OpenAuthorization[];
  /** The existing authorizations that kept an input from being issued. */
  duplicates: OpenAuthorization[];
}

/** A company has at most one pending or active authorization for each key. */
export function getDuplicateKey(
  authorization: Pick<OpenAuthorization, 'rep_email' | 'role'>,
): string {
  return `${authorization.rep_email} ${getRoleKey(authorization.role)}`;
}

/** An input that was skipped without being a duplicate had a colliding ID, and is tried again. */
async function insertWithUniqueIds(
  context: Context,
  transaction: Executor,
  companyId: string,
  inputs: IssueInput[],
  now: Date,
): Promise<IssueResult> {
  const entries = inputs.map((input) => [getDuplicateKey(input), input] as const);
  // Concurrent transactions deadlock unless they insert in the same order.
  const remainingInputs = new Map(entries.sort(([first], [second]) => (first < second ? -1 : 1)));
  const result: IssueResult = { issued: [], duplicates: [] };

  for (let attempt = 0; attempt < MAX_INSERT_ATTEMPT_COUNT; attempt++) {
    const rows = [...remainingInputs.values()].map((input) =>
      addDerivedColumns({
        companyId,
        publicId: context.generatePublicId(),
        repName: input.rep_name,
        repEmail: input.rep_email,
        role: input.role,
        expiresAt: input.expires_at,
        issuedAt: now,
      }),
    );
    for (const authorization of await insertAuthorizations(transaction, rows)) {
      remainingInputs.delete(getDuplicateKey(authorization));
      result.issued.push(authorization);
    }

    const emails = [...remainingInputs.values()].map((input) => input.rep_email);
    for (const authorization of await findOpenAuthorizations(transaction, companyId, emails, now)) {
      if (remainingInputs.delete(getDuplicateKey(authorization)))
        result.duplicates.push(authorization);
    }
    if (remainingInputs.size === 0) return result;
  }
  throw new Error(`No unused public ID after ${MAX_INSERT_ATTEMPT_COUNT} attempts`);
}

/**
 * Counts after the insert, under a lock that lasts until the commit, so the later of two concurrent
 * transactions sees both. Call it last, or a single issue would wait for a whole import.
 */
async function assertWithinOpenLimit(
  transaction: Executor,
  companyId: string,
  issued: OpenAuthorization[],
  now: Date,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `issue ${companyId}`);
  const emails = issued.map(({ rep_email }) => rep_email);
  const limit = MAX_OPEN_COUNT_PER_EMAIL;
  if ((await findMaxOpenCount(transaction, companyId, emails, now)) <= limit) return;

  const message = `rep_email would have more than ${limit} pending or active authorizations`;
  throw new ApiError('authorization_limit', message, { details: { limit } });
}

/** Issues each of `inputs` that is not a duplicate, with its event and its email. */
export async function issueAuthorizations(
  context: Context,
  transaction: Executor,
  admin: AdminCaller,
  inputs: IssueInput[],
): Promise<IssueResult> {
  const now = context.clock.now();
  for (const input of inputs) assertFutureExpiry(input.expires_at, now);

  const result = await insertWithUniqueIds(context, transaction, admin.company.id, inputs, now);
  const { issued } = result;
  const mailJobs = issued.map(({ id, rep_email }) => ({ recipient: rep_email, resourceId: id }));
  await recordEvents(transaction, issued, { kind: 'issued', at: now, actorUserId: admin.user.id });
  await queueMail(transaction, issueMail, mailJobs);
  await consumeDailyEmailLimit(transaction, admin, issued.length, now);
  await assertWithinOpenLimit(transaction, admin.company.id, issued, now);
  return result;
}

export async function issueAuthorization(
  context: Context,
  admin: AdminCaller,
  input: IssueInput,
): Promise<CompanyAuthorization> {
  const { issued, duplicates } = await runInTransaction(context.database, (transaction) =>
    issueAuthorizations(context, transaction, admin, [input]),
  );
  if (issued[0]) return getAuthorization(context, admin.company.id, issued[0].id);
  throw createDuplicateError(duplicates[0]?.id);
}
