// Anyone can register a company, so without this limit Sentby would relay spam.
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/client.ts';
import type { AdminCaller } from '../../lib/caller.ts';
import { ApiError } from '../../lib/errors.ts';
import { addDuration, getUtcDay } from '../../lib/time.ts';
import { findEmailCount, increaseEmailCount } from './queries.ts';

const DAILY_LIMIT = 500;
const VERIFIED_DOMAIN_DAILY_LIMIT = 50_000;

interface EmailAllowance {
  limit: number;
  remaining: number;
}

function computeAllowance({ company }: AdminCaller, usedCount: number): EmailAllowance {
  const limit = company.verifiedDomain ? VERIFIED_DOMAIN_DAILY_LIMIT : DAILY_LIMIT;
  return { limit, remaining: Math.max(0, limit - usedCount) };
}

function assertWithinAllowance(
  { limit, remaining }: EmailAllowance,
  emailCount: number,
  now: Date,
): void {
  if (emailCount <= remaining) return;

  const nextDay = addDuration(new Date(getUtcDay(now)), { days: 1 });
  throw new ApiError(
    'daily_email_limit',
    `${emailCount} emails exceed the daily limit of ${limit} (${remaining} remaining)`,
    { details: { limit, remaining }, retryAfterMs: nextDay.getTime() - now.getTime() },
  );
}

export async function getDailyEmailAllowance(
  { database, clock }: Context,
  admin: AdminCaller,
): Promise<EmailAllowance> {
  const usedCount = await findEmailCount(database, admin.user.id, getUtcDay(clock.now()));
  return computeAllowance(admin, usedCount);
}

/** Throws `daily_email_limit` when `emailCount` more emails would exceed the limit. */
export async function checkDailyEmailLimit(
  context: Context,
  admin: AdminCaller,
  emailCount: number,
): Promise<void> {
  const allowance = await getDailyEmailAllowance(context, admin);
  assertWithinAllowance(allowance, emailCount, context.clock.now());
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
  assertWithinAllowance(computeAllowance(admin, totalCount - emailCount), emailCount, now);
}
