import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { ApiError } from '../../lib/errors.ts';
import { computeKeyedHash } from '../../lib/keyedHash.ts';
import { addDuration } from '../../lib/time.ts';
import {
  countCodeAttempt,
  deleteMatchingCode,
  findCodeSeed,
  upsertCode,
  type CodeKey,
} from './codeQueries.ts';

export const CODE_LIFETIME = { minutes: 10 };
const DIGIT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 5;

function deriveCode({ config }: Context, seed: string): string {
  const hash = Buffer.from(computeKeyedHash(config.authSecret, 'code-seed', seed), 'base64url');
  return String(hash.readBigUInt64BE()).padStart(DIGIT_COUNT, '0').slice(-DIGIT_COUNT);
}

function hashCode({ config }: Context, userId: string, code: string): string {
  return computeKeyedHash(config.authSecret, 'code', `${userId}:${code}`);
}

/** Returns the code to email, and starts its lifetime. A repeated delivery gets the same code. */
export async function prepareCode(context: Context, key: CodeKey): Promise<string> {
  const seed = (await findCodeSeed(context.database, key)) ?? randomUUID();
  const code = deriveCode(context, seed);
  await upsertCode(context.database, {
    ...key,
    seed,
    codeHash: hashCode(context, key.userId, code),
    expiresAt: addDuration(context.clock.now(), CODE_LIFETIME),
  });
  return code;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is wrong, expired or already used');
}

/** Invalidates the code, or throws `invalid_code`. */
export async function redeemCode(context: Context, key: CodeKey, code: string): Promise<void> {
  const { database, clock } = context;
  const isRedeemed =
    (await countCodeAttempt(database, key, MAX_ATTEMPT_COUNT, clock.now())) &&
    (await deleteMatchingCode(database, key, hashCode(context, key.userId, code)));
  if (!isRedeemed) throw createInvalidCodeError();
}
