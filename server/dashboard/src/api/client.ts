import createClient from 'openapi-fetch';
import { hasErrorCode } from './apiError';
import { getData, sendRequest } from './request';
import type { paths } from './schema';
import { getSession, setSession } from './session';
import type { Session } from './types';

/** For the /auth routes, which take no access token. */
export const authApi = createClient<paths>({
  baseUrl: location.origin,
  headers: { 'X-Session-Transport': 'cookie' },
  fetch: sendRequest,
});

export const api = createClient<paths>({ baseUrl: location.origin, fetch: sendWithRefresh });

let pendingRefresh: Promise<void> | undefined;

/** Concurrent callers share one request. Only a rejected refresh token ends the session. */
export function refreshSession(): Promise<void> {
  pendingRefresh ??= getData(authApi.POST('/auth/refresh', { body: {} }))
    .then(setSession, (error: unknown) => {
      if (!hasErrorCode(error, 'invalid_refresh_token')) throw error;
      setSession(null);
    })
    .finally(() => {
      pendingRefresh = undefined;
    });
  return pendingRefresh;
}

function sendWithToken(request: Request, session: Session | null): Promise<Response> {
  if (session) request.headers.set('Authorization', `Bearer ${session.access_token}`);
  return sendRequest(request);
}

async function sendWithRefresh(request: Request): Promise<Response> {
  const session = getSession();
  try {
    return await sendWithToken(request.clone(), session);
  } catch (error) {
    if (!session || !hasErrorCode(error, 'unauthenticated')) throw error;
    if (getSession() === session) await refreshSession();
    // Tabs share the cookie, so it may now belong to a user who did not make this request.
    if (getSession()?.user.id !== session.user.id) throw error;
    return sendWithToken(request, getSession());
  }
}
