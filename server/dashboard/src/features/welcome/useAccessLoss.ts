import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { queryKeys } from '../../api/queryClient';
import { getData } from '../../api/request';
import type { AccessLoss } from '../../api/types';

/** `data` says why the user no longer administers a company, and is null otherwise. */
export function useAccessLoss(): UseQueryResult<AccessLoss | null> {
  return useQuery({
    queryKey: queryKeys.accessLoss,
    queryFn: async () => (await getData(api.GET('/me/access-loss'))).access_loss,
    // A cached null would redirect past the explanation.
    gcTime: 0,
  });
}
