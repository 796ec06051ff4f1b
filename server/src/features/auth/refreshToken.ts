import { areHashesEqual, computeKeyedHash } from '../../lib/keyedHash.ts';

export interface RefreshTokenClaims {
  sessionId: string;
  generation: number;
}

/** The token is a function of its claims, so a repeated refresh yields the same successor. */
export function signRefreshToken(secret: string, claims: RefreshTokenClaims): string {
  const payload = `${claims.sessionId}.${claims.generation}`;
  return `${payload}.${computeKeyedHash(secret, 'refresh-token', payload)}`;
}

export function verifyRefreshToken(secret: string, token: string): RefreshTokenClaims | null {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  return areHashesEqual(token, signRefreshToken(secret, claims)) ? claims : null;
}
