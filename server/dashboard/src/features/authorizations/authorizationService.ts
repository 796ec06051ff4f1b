import { api } from '../../api/client';
import { invalidateAuthorizations } from '../../api/queryClient';
import { getData } from '../../api/request';
import type { Authorization, ResponseBody } from '../../api/types';
import type { Filters } from './useFilters';

export type Representative = Pick<Authorization, 'rep_name' | 'rep_email' | 'role'>;
export type BulkResult = ResponseBody<'/company/bulk/revoke', 'post'>;

/** Also refetches after an error response, which usually means that the cached data is stale. */
function applyChange<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return getData(call).finally(invalidateAuthorizations);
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

export function changeExpiry(id: string, expiresAt: string | null): Promise<Authorization> {
  const body = { expires_at: expiresAt };
  return applyChange(api.PATCH('/company/authorizations/{id}', { params: { path: { id } }, body }));
}

export function resendEmail(id: string): Promise<Authorization> {
  return applyChange(api.POST('/company/authorizations/{id}/resend', { params: { path: { id } } }));
}

export function revokeInBulk(ids: string[], reason: string): Promise<BulkResult> {
  return applyChange(api.POST('/company/bulk/revoke', { body: { ids, reason } }));
}

export function changeExpiryInBulk(ids: string[], expiresAt: string | null): Promise<BulkResult> {
  return applyChange(api.POST('/company/bulk/expiry', { body: { ids, expires_at: expiresAt } }));
}

export function fetchOpenIds(query: Filters): Promise<ResponseBody<'/company/authorization-ids'>> {
  return getData(api.GET('/company/authorization-ids', { params: { query } }));
}
