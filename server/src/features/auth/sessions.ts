import type { Context } from '../../context.ts';
import type { Executor } from '../../database/client.ts';
import type { UserRow } from '../../database/schema/accounts.ts';
import { signAccessToken } from '../../lib/accessToken.ts';
import { ApiError } from '../../lib/errors.ts';
import { addDuration } from '../../lib/time.ts';
import { formatUser } from '../account/profile.ts';
import { claimAuthorizations } from '../authorizations/representative/claiming.ts';
import { signRefreshToken, verifyRefreshToken, type RefreshTokenClaims } from './refreshToken.ts';
import type { Session } from './schemas.ts';
import { advanceSession, deleteSession, insertSession } from './sessionQueries.ts';

export const SESSION_IDLE_LIFETIME = { days: 30 };

async function formatSession(
  context: Context,
  user: UserRow,
  claims: RefreshTokenClaims,
): Promise<Session> {
  return {
    access_token: await signAccessToken(context, user.id, claims.sessionId),
    refresh_token: signRefreshToken(context.config.authSecret, claims),
    user: formatUser(context, user),
  };
}

/** Call it only for a user whose email is confirmed, since it claims their authorizations. */
export async function startSession(
  context: Context,
  transaction: Executor,
  user: UserRow,
  credential: 'code' | 'password',
): Promise<Session> {
  const now = context.clock.now();
  const session = await insertSession(transaction, {
    userId: user.id,
    codeEnteredAt: credential === 'code' ? now : null,
    expiresAt: addDuration(now, SESSION_IDLE_LIFETIME),
  });
  await claimAuthorizations(transaction, user, now);
  return formatSession(context, user, { sessionId: session.id, generation: session.generation });
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const claims = verifyRefreshToken(context.config.authSecret, refreshToken);
  if (!claims) throw new ApiError('invalid_refresh_token', 'refresh_token is missing or invalid');

  const { sessionId } = claims;
  const generation = claims.generation + 1;
  const now = context.clock.now();
  const expiresAt = addDuration(now, SESSION_IDLE_LIFETIME);
  const user = await advanceSession(
    context.database,
    { id: sessionId, generation, expiresAt },
    now,
  );
  if (!user) {
    // A token that returns after its successor was used has been copied, so the session ends.
    await deleteSession(context.database, sessionId);
    throw new ApiError('invalid_refresh_token', 'The session of refresh_token has ended');
  }
  return formatSession(context, user, { sessionId, generation });
}

export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const claims = verifyRefreshToken(context.config.authSecret, refreshToken);
  if (claims) await deleteSession(context.database, claims.sessionId);
}
