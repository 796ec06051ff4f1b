import { customAlphabet } from 'nanoid';
import type { Context } from '../../context.ts';
import type { UserRow } from '../../database/schema/accounts.ts';
import { ApiError } from '../../lib/errors.ts';
import { computeKeyedHash } from '../../lib/keyedHash.ts';
import { addDuration } from '../../lib/time.ts';
import { countCodeAttempt, deleteMatchingCode, replaceCode } from './codeQueries.ts';
import { CODE_FAILURE_LIMIT } from './limits.ts';
import type { CodeLoginInput } from './schemas.ts';
import { findUserByEmail } from './userQueries.ts';

export const CODE_LIFETIME = { minutes: 10 };
const MAX_ATTEMPT_COUNT = 5;

const generateCode = customAlphabet('0123456789', 6);

function hashCode({ config }: Context, userId: string, code: string): string {
  return computeKeyedHash(config.authSecret, 'code', `${userId}:${code}`);
}

/** Returns a new code, which replaces the user's previous one. */
export async function createCode(context: Context, userId: string): Promise<string> {
  const code = generateCode();
  await replaceCode(context.database, {
    userId,
    codeHash: hashCode(context, userId, code),
    expiresAt: addDuration(context.clock.now(), CODE_LIFETIME),
  });
  return code;
}

/** Invalidates the code and returns its user, or throws `invalid_code`. */
export async function redeemCode(
  context: Context,
  { email, code }: CodeLoginInput,
): Promise<UserRow> {
  const { database, rateLimiter, clock } = context;
  await rateLimiter.consumePoint(CODE_FAILURE_LIMIT, email);

  const user = await findUserByEmail(database, email);
  const isRedeemed =
    user &&
    (await countCodeAttempt(database, user.id, MAX_ATTEMPT_COUNT, clock.now())) &&
    (await deleteMatchingCode(database, user.id, hashCode(context, user.id, code)));
  if (!isRedeemed) throw new ApiError('invalid_code', 'code is wrong, expired or already used');

  await rateLimiter.refundPoint(CODE_FAILURE_LIMIT, email);
  return user;
}
