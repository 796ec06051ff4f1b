import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './apiError';
import { subscribeToUser } from './session';
import type { Company } from './types';

/** For data that other people change. React Query pauses polling in a hidden tab. */
export const POLL_INTERVAL_MS = 5000;

export const queryKeys = {
  accessLoss: ['accessLoss'],
  company: ['company'],
  receivedInvitations: ['receivedInvitations'],
  companyData: ['companyData'],
  admins: ['companyData', 'admins'],
  authorizations: ['companyData', 'authorizations'],
  dailySummary: ['companyData', 'dailySummary'],
  domain: ['companyData', 'domain'],
} as const;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleAccessError }),
  mutationCache: new MutationCache({ onError: handleAccessError }),
  // The default networkMode pauses while offline, and would send a revocation at a later time.
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

subscribeToUser(() => queryClient.removeQueries());

export function setCompany(company: Company | null): void {
  // A request in flight would overwrite `company` with older data.
  void queryClient.cancelQueries({ queryKey: queryKeys.company });
  queryClient.setQueryData(queryKeys.company, company);
  if (!company) queryClient.removeQueries({ queryKey: queryKeys.companyData });
}

export function invalidateCompany(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.company });
}

export function invalidateAuthorizations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.authorizations });
}

function handleAccessError(error: Error): void {
  if (hasErrorCode(error, 'company_not_found')) setCompany(null);
  if (hasErrorCode(error, 'company_suspended')) void invalidateCompany();
}
