// Anyone can register a company, so without this limit Sentby would relay spam.
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/client.ts';
import type { AdminCaller } from '../../lib/caller.ts';
import { ApiError } from '../../lib/errors.ts';
import { addDuration, getUtcDay } from '../../lib/time.ts';
import { findEmailCount, increaseEmailCount } from './queries.ts';

const DAILY_LIMIT = 500;
const VERIFIED_DOMAIN_DAILY_LIMIT = 50_000;

function assertWithinLimit(
  { company }: AdminCaller,
  now: Date,
  usedCount: number,
  emailCount: number,
): void {
  const limit = company.verifiedDomain ? VERIFIED_DOMAIN_DAILY_LIMIT : DAILY_LIMIT;
  const remaining = Math.max(0, limit - usedCount);
  if (emailCount <= remaining) return;

  const nextDay = addDuration(new Date(getUtcDay(now)), { days: 1 });
  throw new ApiError(
    'daily_email_limit',
    `${emailCount} emails exceed the daily limit of ${limit} (${remaining} remaining)`,
    { details: { limit, remaining }, retryAfterMs: nextDay.getTime() - now.getTime() },
  );
}

/** Throws `daily_email_limit` when `emailCount` more emails would exceed the limit. */
export async function checkDailyEmailLimit(
  context: Context,
  admin: AdminCaller,
  emailCount: number,
): Promise<void> {
  const now = context.clock.now();
  const usedCount = await findEmailCount(context.database, admin.user.id, getUtcDay(now));
  assertWithinLimit(admin, now, usedCount, emailCount);
}

/** Counts the emails in `transaction`, which a `daily_email_limit` error then rolls back. */
export async function consumeDailyEmailLimit(
  transaction: Executor,
  admin: AdminCaller,
  emailCount: number,
  now: Date,
): Promise<void> {
  const totalCount = await increaseEmailCount(
    transaction,
    admin.user.id,
    getUtcDay(now),
    emailCount,
  );
  assertWithinLimit(admin, now, totalCount - emailCount, emailCount);
}
