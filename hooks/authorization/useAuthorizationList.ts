import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { USER_KEY_PREFIX } from '@/lib/api/queryClient';
import type { ListedAuthorization } from '@/lib/authorization/authorizationGroups';
import { loadSavedAuthorizations } from '@/lib/authorization/savedAuthorizations';

import { useAuthorizations } from './useAuthorizations';
import { useLocalExpiry } from './useLocalExpiry';
import { useSyncFailure, type SyncFailure } from './useSyncFailure';

export type AuthorizationList = {
  /** Undefined until the server or the saved copy has supplied a list. */
  authorizations: ListedAuthorization[] | undefined;
  /** When the server returned `authorizations`, if that is known. */
  savedAt: string | null;
  /** Why `authorizations` is missing or may be out of date. */
  failure: SyncFailure | null;
  refetch: () => Promise<unknown>;
};

/** The list that a screen shows. It reloads on focus and falls back to the saved copy. */
export function useAuthorizationList(refetchInterval?: number): AuthorizationList {
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const query = useAuthorizations({ enabled: isFocused, refetchInterval });
  const { data, dataUpdatedAt, isSuccess, refetch } = query;
  const savedQuery = useQuery({
    queryKey: [USER_KEY_PREFIX, 'savedAuthorizations', user?.id],
    queryFn: user ? () => loadSavedAuthorizations(user) : skipToken,
    staleTime: Infinity,
  });
  const list = data
    ? { authorizations: data, savedAt: new Date(dataUpdatedAt).toISOString() }
    : savedQuery.data;
  const authorizations = useLocalExpiry(list?.authorizations, isSuccess ? dataUpdatedAt : 0);
  const failure = useSyncFailure(query);

  // Only the server knows whether an authorization was renewed before it passed its expiry.
  const shouldConfirmExpiry = isFocused && authorizations?.some((item) => item.isExpiryUnconfirmed);
  useEffect(() => {
    if (shouldConfirmExpiry) void refetch({ cancelRefetch: false });
  }, [shouldConfirmExpiry, refetch]);

  return {
    authorizations,
    savedAt: list?.savedAt ?? null,
    failure: savedQuery.isPending ? null : failure,
    refetch,
  };
}
