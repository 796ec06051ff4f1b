import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { isConnectionError } from '@/lib/api/apiError';

export type SyncFailure = 'offline' | 'error';

export function useSyncFailure({ error, isPending }: UseQueryResult): SyncFailure | null {
  const isOnline = useIsOnline();

  // A query without data clears its error during each refetch, which would make notices flicker.
  const [settledError, setSettledError] = useState(error);
  if (!isPending && error !== settledError) setSettledError(error);

  if (!isOnline || isConnectionError(settledError)) return 'offline';
  return settledError ? 'error' : null;
}
