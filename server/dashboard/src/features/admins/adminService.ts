import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { POLL_INTERVAL_MS, queryClient, queryKeys, setCompany } from '../../api/queryClient';
import { getData } from '../../api/request';
import type { ResponseBody } from '../../api/types';

export function useAdmins(): UseQueryResult<ResponseBody<'/company/admins'>> {
  return useQuery({
    queryKey: queryKeys.admins,
    queryFn: () => getData(api.GET('/company/admins')),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

function reloadAdmins(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.admins });
}

export async function inviteAdmin(email: string): Promise<void> {
  await api.POST('/company/invitations', { body: { email } }).finally(reloadAdmins);
}

export async function cancelInvitation(id: string): Promise<void> {
  await api.DELETE('/company/invitations/{id}', { params: { path: { id } } }).finally(reloadAdmins);
}

function deleteAdmin(userId: string): Promise<unknown> {
  return api.DELETE('/company/admins/{id}', { params: { path: { id: userId } } });
}

export async function removeAdmin(userId: string): Promise<void> {
  await deleteAdmin(userId).finally(reloadAdmins);
}

export async function leaveCompany(ownUserId: string): Promise<void> {
  await deleteAdmin(ownUserId);
  setCompany(null);
}
