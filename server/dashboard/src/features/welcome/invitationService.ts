import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { POLL_INTERVAL_MS, queryClient, queryKeys, setCompany } from '../../api/queryClient';
import { getData } from '../../api/request';
import type { ReceivedInvitation } from '../../api/types';

export function useReceivedInvitations(): UseQueryResult<ReceivedInvitation[]> {
  return useQuery({
    queryKey: queryKeys.receivedInvitations,
    queryFn: async () => (await getData(api.GET('/me/invitations'))).items,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

function reloadInvitations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.receivedInvitations });
}

export function acceptInvitation(id: string): Promise<void> {
  return getData(api.POST('/me/invitations/{id}/accept', { params: { path: { id } } }))
    .then(setCompany)
    .finally(reloadInvitations);
}

export async function declineInvitation(id: string): Promise<void> {
  await api.DELETE('/me/invitations/{id}', { params: { path: { id } } }).finally(reloadInvitations);
}
