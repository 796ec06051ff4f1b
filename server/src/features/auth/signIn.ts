import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import type { UserRow } from '../../database/schema/accounts.ts';
import { ApiError } from '../../lib/errors.ts';
import { queueMail } from '../mail/queue.ts';
import { deleteCodeByEmail } from './codeQueries.ts';
import { createInvalidCodeError, redeemCode } from './codes.ts';
import {
  CODE_FAILURE_LIMITS,
  CODE_REQUEST_LIMIT,
  limitFailures,
  PASSWORD_FAILURE_LIMITS,
} from './limits.ts';
import { signInMail, signUpMail } from './mail.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type {
  CodeLoginInput,
  ConfirmEmailInput,
  LoginInput,
  ResetPasswordInput,
  Session,
} from './schemas.ts';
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
    await deleteCodeByEmail(transaction, email, 'sign_in');
    await queueMail(transaction, signUpMail, [{ recipient: email }]);
  });
}

export async function requestCode(context: Context, email: string): Promise<void> {
  await context.rateLimiter.consumePoint(CODE_REQUEST_LIMIT, email);
  await runInTransaction(context.database, async (transaction) => {
    await deleteCodeByEmail(transaction, email, 'sign_in');
    await queueMail(transaction, signInMail, [{ recipient: email }]);
  });
}

function redeemSignInCode(
  context: Context,
  { email, code }: CodeLoginInput,
  clientNetwork: string,
): Promise<UserRow> {
  const source = { subject: email, clientNetwork };
  return limitFailures(context.rateLimiter, CODE_FAILURE_LIMITS, source, async () => {
    const user = await findUserByEmail(context.database, email);
    if (!user) throw createInvalidCodeError();
    await redeemCode(context, { userId: user.id, purpose: 'sign_in' }, code);
    return user;
  });
}

/** Confirms the account if it is new, and only then stores `input.password`. */
export async function signInWithCode(
  context: Context,
  input: ConfirmEmailInput,
  clientNetwork: string,
): Promise<Session> {
  const user = await redeemSignInCode(context, input, clientNetwork);
  const passwordHash = input.password ? await hashPassword(input.password) : null;
  return runInTransaction(context.database, async (transaction) => {
    await confirmUser(transaction, user.id, passwordHash);
    return startSession(context, transaction, user, 'code');
  });
}

export async function resetPassword(
  context: Context,
  input: ResetPasswordInput,
  clientNetwork: string,
): Promise<Session> {
  const user = await redeemSignInCode(context, input, clientNetwork);
  const passwordHash = await hashPassword(input.password);
  return runInTransaction(context.database, async (transaction) => {
    await replacePassword(transaction, user.id, passwordHash);
    await deleteUserSessions(transaction, user.id);
    return startSession(context, transaction, user, 'code');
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
  const account = await findUserByEmail(database, email);
  // The failures count against this password, so a reset ends the lockout on every network.
  const source = { subject: `${email} ${account?.passwordHash ?? ''}`, clientNetwork };
  const user = await limitFailures(rateLimiter, PASSWORD_FAILURE_LIMITS, source, async () => {
    const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
    if (!account || !isPasswordCorrect) throw createCredentialsError();
    return account;
  });

  return runInTransaction(database, async (transaction) => {
    // A reset during the check above must not leave a session that the old password opened.
    const currentHash = await lockPasswordHash(transaction, user.id);
    if (currentHash !== user.passwordHash) throw createCredentialsError();
    return startSession(context, transaction, user, 'password');
  });
}
