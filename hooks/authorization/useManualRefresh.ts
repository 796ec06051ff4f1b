import { useState } from 'react';

type ManualRefresh = { isRefreshing: boolean; startRefresh: () => void };

/** Tracks only the refetches that the user starts, so that background ones show no spinner. */
export function useManualRefresh(refetch: () => Promise<unknown>): ManualRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
