import { useStore } from 'zustand';

import { useDependencies } from '@/hooks/common/useDependencies';
import type { User } from '@/lib/api/types';

export function useCurrentUser(): User | null {
  const { session } = useDependencies();
  return useStore(session.store, (state) => state.user);
}
