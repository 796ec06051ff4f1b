import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RepresentativeAuthorization } from '@/lib/api/types';
import { listAuthorizations } from '@/services/authorizationApi';

import { useCurrentUser } from './useCurrentUser';
import { useDependencies } from './useDependencies';

export function useAuthorizations(): UseQueryResult<RepresentativeAuthorization[]> {
  const { authenticatedApi } = useDependencies();
  const user = useCurrentUser();
  return useQuery({
    queryKey: ['authorizations', user?.id],
    queryFn: () => listAuthorizations(authenticatedApi),
    enabled: user !== null,
  });
}
