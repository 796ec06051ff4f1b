import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PickedPhoto } from '@/lib/device/types';

/** An open screen that waits for an emailed code. */
export type CodeRoute = {
  name: string;
  params: { email: string; isPasswordRequired: boolean };
  openedAt: number;
};

type PersistedState = { codeRoute: CodeRoute | null; selectedCardId: string | null };

type ResumeState = PersistedState & {
  /** Picked while Android had destroyed the activity, and not yet shown in the profile form. */
  recoveredPhoto: PickedPhoto | null;
};

export type ResumeStore = Mutate<StoreApi<ResumeState>, [['zustand/persist', PersistedState]]>;

export const EMPTY_RESUME_STATE: ResumeState = {
  codeRoute: null,
  selectedCardId: null,
  recoveredPhoto: null,
};

/** Holds what lets the user continue where they were after a restart. */
export function createResumeStore(): ResumeStore {
  return createStore<ResumeState>()(
    persist(() => EMPTY_RESUME_STATE, {
      name: 'sentby.resume',
      storage: createJSONStorage<PersistedState>(() => AsyncStorage),
      partialize: ({ codeRoute, selectedCardId }) => ({ codeRoute, selectedCardId }),
      skipHydration: true,
    }),
  );
}
