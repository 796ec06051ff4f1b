import type { Request } from 'express';
import type { Context } from '../context.ts';
import { findCaller } from '../database/callers.ts';
import { verifyAccessToken } from '../lib/accessToken.ts';
import type { AdminCaller, Caller } from '../lib/caller.ts';
import { ApiError } from '../lib/errors.ts';

export interface CallerByAccess {
  public: undefined;
  user: Caller;
  admin: AdminCaller;
}

export type Access = keyof CallerByAccess;

/** Reads the session on every request, so a sign-out or an admin's removal applies at once. */
export async function authenticateRequest(
  context: Context,
  request: Request,
  access: Access,
): Promise<Caller | undefined> {
  if (access === 'public') return undefined;

  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const sessionId = token && (await verifyAccessToken(context, token));
  const caller = sessionId && (await findCaller(context.database, sessionId));
  if (!caller) {
    throw new ApiError('unauthenticated', 'The access token is missing, invalid or expired');
  }
  if (access === 'admin' && !caller.company) {
    throw new ApiError('company_not_found', 'The caller administers no company');
  }
  return caller;
}
