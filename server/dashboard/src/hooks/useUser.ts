import { useSyncExternalStore } from 'react';
import { getSession, subscribeToUser } from '../api/session';
import type { User } from '../api/types';

export function useUser(): User | undefined {
  return useSyncExternalStore(subscribeToUser, getSession)?.user;
}
