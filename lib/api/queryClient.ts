import { QueryClient } from '@tanstack/react-query';

/** Starts the key of every query that holds the signed-in user's data. Sign-out removes them. */
export const USER_KEY_PREFIX = 'user';

export function createQueryClient(): QueryClient {
  // By default, React Query pauses while offline and retries. Screens show the failure instead.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      // Mutation variables include passwords, which must not outlive their screen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
