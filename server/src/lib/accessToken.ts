import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context.ts';
import { addDuration } from './time.ts';

const ACCESS_TOKEN_LIFETIME = { minutes: 15 };
const ALGORITHM = 'HS256';

export function signAccessToken(
  { config, clock }: Context,
  userId: string,
  sessionId: string,
): Promise<string> {
  const now = clock.now();
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(addDuration(now, ACCESS_TOKEN_LIFETIME))
    .sign(Buffer.from(config.authSecret));
}

/** Returns the token's session ID, or null when the token is invalid or expired. */
export async function verifyAccessToken(
  { config, clock }: Context,
  token: string,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, Buffer.from(config.authSecret), {
      algorithms: [ALGORITHM],
      currentDate: clock.now(),
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
