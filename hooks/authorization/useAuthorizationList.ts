import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { USER_KEY_PREFIX } from '@/lib/api/queryClient';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { loadSavedAuthorizations } from '@/lib/authorization/savedAuthorizations';

import { useAuthorizations } from './useAuthorizations';
import { useLocalExpiry } from './useLocalExpiry';
import { useSyncFailure, type SyncFailure } from './useSyncFailure';

export type AuthorizationList = {
  /** Undefined until the server or the saved copy has supplied a list. */
  authorizations: RepresentativeAuthorization[] | undefined;
  /** Why `authorizations` is missing or may be out of date. */
  failure: SyncFailure | null;
  refetch: () => Promise<unknown>;
};

/** The list that a screen shows. It reloads on focus and falls back to the saved copy. */
export function useAuthorizationList(refetchInterval?: number): AuthorizationList {
  const userId = useCurrentUser()?.id;
  const query = useAuthorizations({ enabled: useIsFocused(), refetchInterval });
  const savedQuery = useQuery({
    queryKey: [USER_KEY_PREFIX, 'savedAuthorizations', userId],
    queryFn: userId ? () => loadSavedAuthorizations(userId) : skipToken,
    staleTime: Infinity,
  });
  const authorizations = useLocalExpiry(
    query.data ?? savedQuery.data ?? undefined,
    query.isSuccess ? query.dataUpdatedAt : 0,
  );
  const failure = useSyncFailure(query);

  return { authorizations, failure: savedQuery.isPending ? null : failure, refetch: query.refetch };
}
