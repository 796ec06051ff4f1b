import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useDependencies } from '@/hooks/common/useDependencies';
import { USER_KEY_PREFIX } from '@/lib/api/queryClient';
import type { RepresentativeAuthorization, User } from '@/lib/api/types';
import { listAuthorizations } from '@/services/authorizationApi';

type AuthorizationsOptions = { enabled?: boolean; refetchInterval?: number };

export function getAuthorizationsKey(user: User | null): QueryKey {
  return [USER_KEY_PREFIX, 'authorizations', user?.id];
}

export function useAuthorizations({
  enabled = true,
  refetchInterval,
}: AuthorizationsOptions = {}): UseQueryResult<RepresentativeAuthorization[]> {
  const { authenticatedApi } = useDependencies();
  const user = useCurrentUser();
  return useQuery({
    queryKey: getAuthorizationsKey(user),
    queryFn: () => listAuthorizations(authenticatedApi),
    enabled: enabled && user !== null,
    refetchInterval,
  });
}

/** Returns a function that reloads the list in the background, after a change that affects it. */
export function useReloadAuthorizations(): () => void {
  const { queryClient } = useDependencies();
  const queryKey = getAuthorizationsKey(useCurrentUser());
  return () => void queryClient.invalidateQueries({ queryKey });
}
