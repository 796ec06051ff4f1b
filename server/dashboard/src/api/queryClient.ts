import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './apiError';
import { subscribeToUser } from './session';
import type { Company } from './types';

export const queryKeys = {
  company: ['company'],
  receivedInvitations: ['receivedInvitations'],
  companyData: ['companyData'],
  admins: ['companyData', 'admins'],
  authorizations: ['companyData', 'authorizations'],
  domain: ['companyData', 'domain'],
} as const;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleLostAccess }),
  mutationCache: new MutationCache({ onError: handleLostAccess }),
  // The default networkMode pauses while offline, and would send a revocation at a later time.
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

subscribeToUser(() => queryClient.removeQueries());

export function setCompany(company: Company | null): void {
  queryClient.setQueryData(queryKeys.company, company);
  if (!company) queryClient.removeQueries({ queryKey: queryKeys.companyData });
}

export function invalidateAuthorizations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.authorizations });
}

function handleLostAccess(error: Error): void {
  if (hasErrorCode(error, 'company_not_found')) setCompany(null);
}
