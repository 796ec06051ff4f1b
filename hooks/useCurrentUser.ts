import { useStore } from 'zustand';

import type { User } from '@/lib/api/types';

import { useDependencies } from './useDependencies';

export function useCurrentUser(): User | null {
  const { session } = useDependencies();
  return useStore(session.store, (state) => state.user);
}
