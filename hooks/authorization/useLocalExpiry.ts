import { useMemo, useSyncExternalStore } from 'react';

import type { RepresentativeAuthorization } from '@/lib/api/types';
import { isOpenStatus, type ListedAuthorization } from '@/lib/authorization/authorizationGroups';

const CLOCK_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getExpiryTime({ effective_status, expires_at }: RepresentativeAuthorization): number {
  return expires_at && isOpenStatus(effective_status) ? Date.parse(expires_at) : Infinity;
}

/**
 * Marks an authorization as expired once its expiry passes. An expiry before `confirmedAt`, the
 * time of the server's response, is ignored: it only shows that the phone's clock is ahead.
 */
export function useLocalExpiry(
  authorizations: RepresentativeAuthorization[] | undefined,
  confirmedAt: number,
): ListedAuthorization[] | undefined {
  // Unlike the current time, this snapshot causes a render only when an expiry passes.
  const latestPassedExpiry = useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, ...(authorizations ?? []).map(getExpiryTime).filter((time) => time <= Date.now())),
  );

  return useMemo(
    () =>
      authorizations?.map((authorization) => {
        const expiryTime = getExpiryTime(authorization);
        const isExpired = expiryTime > confirmedAt && expiryTime <= latestPassedExpiry;
        return isExpired
          ? { ...authorization, effective_status: 'expired', isExpiryUnconfirmed: true }
          : authorization;
      }),
    [authorizations, confirmedAt, latestPassedExpiry],
  );
}
