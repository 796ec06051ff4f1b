import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { queueMail } from '../mail/queue.ts';
import { redeemCode } from './codes.ts';
import {
  CODE_REQUEST_LIMIT,
  NETWORK_PASSWORD_FAILURE_LIMIT,
  PASSWORD_FAILURE_LIMIT,
} from './limits.ts';
import { signInMail, signUpMail } from './mail.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { ConfirmEmailInput, LoginInput, ResetPasswordInput, Session } from './schemas.ts';
import { deleteUserSessions } from './sessionQueries.ts';
import { startSession } from './sessions.ts';
import {
  confirmUser,
  findUserByEmail,
  insertUserIfAbsent,
  lockPasswordHash,
  replacePassword,
} from './userQueries.ts';

/** Stores no password, because the caller has not yet proved that the address is theirs. */
export async function signUp(context: Context, email: string): Promise<void> {
  await context.rateLimiter.consumePoint(CODE_REQUEST_LIMIT, email);
  await runInTransaction(context.database, async (transaction) => {
    await insertUserIfAbsent(transaction, email, context.clock.now());
    await queueMail(transaction, signUpMail, [{ recipient: email }]);
  });
}

export async function requestCode(context: Context, email: string): Promise<void> {
  await context.rateLimiter.consumePoint(CODE_REQUEST_LIMIT, email);
  await queueMail(context.database, signInMail, [{ recipient: email }]);
}

/** Confirms the account if it is new, and only then stores `input.password`. */
export async function signInWithCode(context: Context, input: ConfirmEmailInput): Promise<Session> {
  const user = await redeemCode(context, input);
  const passwordHash = input.password ? await hashPassword(input.password) : null;
  return runInTransaction(context.database, async (transaction) => {
    await confirmUser(transaction, user.id, passwordHash);
    return startSession(context, transaction, user);
  });
}

export async function resetPassword(context: Context, input: ResetPasswordInput): Promise<Session> {
  const user = await redeemCode(context, input);
  const passwordHash = await hashPassword(input.password);
  return runInTransaction(context.database, async (transaction) => {
    await replacePassword(transaction, user.id, passwordHash);
    await deleteUserSessions(transaction, user.id);
    return startSession(context, transaction, user);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is wrong');
}

export async function signInWithPassword(
  context: Context,
  { email, password }: LoginInput,
  clientNetwork: string,
): Promise<Session> {
  const { database, rateLimiter } = context;
  const emailAndNetwork = `${email} ${clientNetwork}`;
  // Counted before the check and refunded after it, so that parallel guesses all count.
  await rateLimiter.consumePoint(NETWORK_PASSWORD_FAILURE_LIMIT, emailAndNetwork);
  await rateLimiter.consumePoint(PASSWORD_FAILURE_LIMIT, email);

  const user = await findUserByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createCredentialsError();

  await rateLimiter.refundPoint(NETWORK_PASSWORD_FAILURE_LIMIT, emailAndNetwork);
  await rateLimiter.refundPoint(PASSWORD_FAILURE_LIMIT, email);
  return runInTransaction(database, async (transaction) => {
    // A reset during the check above must not leave a session that the old password opened.
    const currentHash = await lockPasswordHash(transaction, user.id);
    if (currentHash !== user.passwordHash) throw createCredentialsError();
    return startSession(context, transaction, user);
  });
}
