import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { User } from '@/lib/api/types';
import type { SecureStorage } from '@/lib/device/types';

type PersistedState = {
  user: User | null;
  refreshToken: string | null;
  /** A request to delete the account was sent, and its outcome is not known yet. */
  isDeletionPending: boolean;
};

type SessionState = PersistedState & {
  accessToken: string | null;
};

export type SessionStore = Mutate<StoreApi<SessionState>, [['zustand/persist', PersistedState]]>;

const SESSION_STORAGE_KEY = 'sentby.session';

export const SIGNED_OUT_STATE: SessionState = {
  user: null,
  refreshToken: null,
  accessToken: null,
  isDeletionPending: false,
};

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  return createStore<SessionState>()(
    persist(() => SIGNED_OUT_STATE, {
      name: SESSION_STORAGE_KEY,
      storage: createJSONStorage<PersistedState>(() => secureStorage),
      // The user is stored with the token so that the app can start signed in without a network.
      partialize: ({ user, refreshToken, isDeletionPending }) => ({
        user,
        refreshToken,
        isDeletionPending,
      }),
      skipHydration: true,
    }),
  );
}
