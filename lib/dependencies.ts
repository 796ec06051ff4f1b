import type { QueryClient } from '@tanstack/react-query';

import { ACCOUNT_DELETED_MESSAGE } from '@/lib/account/describeAccountDeletion';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import { createQueryClient, USER_KEY_PREFIX } from '@/lib/api/queryClient';
import { showErrorToast, showToast } from '@/lib/common/toast';
import type { Device } from '@/lib/device/types';
import { createAuthenticatedApi } from '@/lib/session/authenticatedApi';
import { clearUserStorage } from '@/lib/session/installation';
import { createResumeStore, EMPTY_RESUME_STATE, type ResumeStore } from '@/lib/session/resumeStore';
import { Session } from '@/lib/session/session';

export type Dependencies = {
  apiUrl: string;
  device: Device;
  /** Never sends or waits for a token. */
  publicApi: ApiClient;
  authenticatedApi: ApiClient;
  queryClient: QueryClient;
  resumeStore: ResumeStore;
  session: Session;
};

function reportEndedSession(wasDeletionPending: boolean): void {
  if (wasDeletionPending) showToast(ACCOUNT_DELETED_MESSAGE);
  else showErrorToast('You’ve been signed out. Sign in again from the Account tab.');
}

export function createDependencies(apiUrl: string, device: Device): Dependencies {
  const publicApi = createApiClient(apiUrl);
  const queryClient = createQueryClient();
  const resumeStore = createResumeStore();

  async function clearUserData(): Promise<void> {
    queryClient.removeQueries({ queryKey: [USER_KEY_PREFIX] });
    resumeStore.setState(EMPTY_RESUME_STATE);
    await clearUserStorage();
    await device.photoStorage.clear();
  }

  const session = new Session({
    publicApi,
    secureStorage: device.secureStorage,
    clearUserData,
    onExpired: reportEndedSession,
  });
  const authenticatedApi = createAuthenticatedApi(publicApi, session);

  return { apiUrl, device, publicApi, authenticatedApi, queryClient, resumeStore, session };
}
