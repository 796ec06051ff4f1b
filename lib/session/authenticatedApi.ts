import { jwtDecode } from 'jwt-decode';

import { hasErrorCode } from '@/lib/api/apiError';
import type { ApiCall, ApiClient, RequestOptions } from '@/lib/api/client';

import type { Session } from './session';

const EXPIRY_MARGIN_MS = 30_000;

/** Adds the access token to each request, and retries once with a new one after a 401. */
export function createAuthenticatedApi(publicApi: ApiClient, session: Session): ApiClient {
  async function getAccessToken(rejectedToken?: string): Promise<string> {
    const { accessToken } = session.store.getState();
    const isUsable = accessToken && accessToken !== rejectedToken && !isExpiring(accessToken);
    return isUsable ? accessToken : session.refreshAccessToken();
  }

  async function request<Data>(call: ApiCall<Data>, options?: RequestOptions): Promise<Data> {
    const userId = session.store.getState().user?.id;
    const accessToken = await getAccessToken();
    try {
      return await publicApi.request(call, { ...options, accessToken });
    } catch (error) {
      const isSameUser = session.store.getState().user?.id === userId;
      if (!hasErrorCode(error, 'unauthenticated') || !isSameUser) throw error;
      return publicApi.request(call, {
        ...options,
        accessToken: await getAccessToken(accessToken),
      });
    }
  }

  return { request };
}

function isExpiring(accessToken: string): boolean {
  const { exp = 0 } = jwtDecode(accessToken);
  return exp * 1000 - Date.now() < EXPIRY_MARGIN_MS;
}
