import { api } from '../../api/client';
import { invalidateAuthorizations } from '../../api/queryClient';
import { getChangeResult, getData } from '../../api/request';
import type { Authorization } from '../../api/types';

export type Representative = Pick<Authorization, 'rep_name' | 'rep_email' | 'role'>;

/** Also refetches after an error response, which usually means that the cached data is stale. */
export function applyChange<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return getChangeResult(call).finally(invalidateAuthorizations);
}

export function fetchAuthorization(id: string): Promise<Authorization> {
  return getData(api.GET('/company/authorizations/{id}', { params: { path: { id } } }));
}

export function issueAuthorization(
  body: Representative & Pick<Authorization, 'expires_at'>,
): Promise<Authorization> {
  return applyChange(api.POST('/authorizations', { body }));
}

export function revokeAuthorization(id: string, reason: string): Promise<Authorization> {
  return applyChange(
    api.POST('/authorizations/{id}/revoke', { params: { path: { id } }, body: { reason } }),
  );
}

export function editAuthorization(
  id: string,
  body: Partial<Pick<Authorization, 'rep_name' | 'role' | 'expires_at'>>,
): Promise<Authorization> {
  return applyChange(api.PATCH('/company/authorizations/{id}', { params: { path: { id } }, body }));
}

export function resendEmail(id: string): Promise<Authorization> {
  return applyChange(api.POST('/company/authorizations/{id}/resend', { params: { path: { id } } }));
}
