import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '@/lib/api/client';
import { createQueryClient, USER_KEY_PREFIX } from '@/lib/api/queryClient';
import { showErrorToast } from '@/lib/common/toast';
import type { Device } from '@/lib/device/types';
import { createAuthenticatedApi } from '@/lib/session/authenticatedApi';
import { Session } from '@/lib/session/session';

export type Dependencies = {
  apiUrl: string;
  device: Device;
  /** Never sends or waits for a token. */
  publicApi: ApiClient;
  authenticatedApi: ApiClient;
  queryClient: QueryClient;
  session: Session;
};

export function createDependencies(apiUrl: string, device: Device): Dependencies {
  const publicApi = createApiClient(apiUrl);
  const queryClient = createQueryClient();

  async function clearUserData(): Promise<void> {
    queryClient.removeQueries({ queryKey: [USER_KEY_PREFIX] });
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
    await device.photoStorage.clear();
  }

  const session = new Session({
    publicApi,
    secureStorage: device.secureStorage,
    clearUserData,
    onExpired: () => showErrorToast('You’ve been signed out. Sign in again from the Account tab.'),
  });
  const authenticatedApi = createAuthenticatedApi(publicApi, session);

  return { apiUrl, device, publicApi, authenticatedApi, queryClient, session };
}
