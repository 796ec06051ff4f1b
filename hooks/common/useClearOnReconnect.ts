import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode, isConnectionError } from '@/lib/api/apiError';

import { useIsOnline } from './useIsOnline';

/**
 * Calls `clearError` when the connection returns, if its loss caused `error`. Pass
 * `isServerReachable` where other requests can show that, since a weak signal counts as online.
 */
export function useClearOnReconnect(
  error: unknown,
  clearError: () => void,
  isServerReachable = true,
): void {
  const isConnected = useIsOnline() && isServerReachable;
  const onReconnect = useEffectEvent(() => {
    if (isConnectionError(error) || hasErrorCode(error, 'unknown_outcome')) clearError();
  });

  useEffect(() => {
    if (isConnected) onReconnect();
  }, [isConnected]);
}
