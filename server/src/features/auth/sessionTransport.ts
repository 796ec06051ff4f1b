// The app receives its refresh token in the body. The dashboard asks for a cookie instead, which
// scripts cannot read. Another site cannot set the request header, so it also prevents CSRF.
import type { CookieOptions, Request, Response } from 'express';
import { Duration } from 'luxon';
import type { Context } from '../../context.ts';
import type { Session, SessionBody } from './schemas.ts';
import { SESSION_IDLE_LIFETIME } from './sessions.ts';

const COOKIE_NAME = 'sentby_refresh_token';

function usesCookie(request: Request): boolean {
  return request.get('X-Session-Transport') === 'cookie';
}

function getCookieOptions({ config }: Context): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', path: '/auth', secure: config.usesHttps };
}

export function readRefreshToken(request: Request, bodyToken: string | undefined): string {
  const token: unknown = usesCookie(request) ? request.cookies[COOKIE_NAME] : bodyToken;
  return typeof token === 'string' ? token : '';
}

/** Returns the response body, after moving the refresh token to the cookie where requested. */
export function deliverSession(
  context: Context,
  response: Response,
  session: Session,
): SessionBody {
  if (!usesCookie(response.req)) return session;

  const { refresh_token: refreshToken, ...body } = session;
  const maxAge = Duration.fromObject(SESSION_IDLE_LIFETIME).toMillis();
  response.cookie(COOKIE_NAME, refreshToken, { ...getCookieOptions(context), maxAge });
  return body;
}

export function clearSessionCookie(context: Context, response: Response): void {
  if (usesCookie(response.req)) response.clearCookie(COOKIE_NAME, getCookieOptions(context));
}
