import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { hasErrorCode, isConnectionError } from '@/lib/api/apiError';
import type { VerifyResult } from '@/lib/api/types';
import { getDomainStatus, type DomainStatus } from '@/lib/common/companyDomain';
import { fetchVerifiedDomain, fetchVerifyResult } from '@/services/verificationApi';

const RESULT_LIFETIME_MS = 2 * 60 * 1000;

export type VerificationFailure =
  'not_found' | 'offline' | 'timeout' | 'rate_limited' | 'out_of_date' | 'unexpected';

type Verification =
  | { state: 'checking' }
  | { state: 'failed'; failure: VerificationFailure }
  | { state: 'completed'; result: VerifyResult; domainStatus: DomainStatus };

let lastAttemptId = 0;

function createAttemptId(): number {
  lastAttemptId += 1;
  return lastAttemptId;
}

function getFailure(error: Error): VerificationFailure {
  if (hasErrorCode(error, 'not_found')) return 'not_found';
  if (hasErrorCode(error, 'network_error')) return 'offline';
  if (hasErrorCode(error, 'timeout')) return 'timeout';
  if (hasErrorCode(error, 'rate_limited')) return 'rate_limited';
  return 'unexpected';
}

function resolveDomainStatus(
  website: string | null,
  domainQuery: UseQueryResult<string | null>,
): DomainStatus {
  if (!website) return 'unconfirmed';
  if (domainQuery.isPending) return 'checking';
  return domainQuery.isError ? 'unavailable' : getDomainStatus(website, domainQuery.data);
}

/**
 * Verifies `publicId` once for each attempt. The attempt's ID is part of the query keys, so no
 * attempt can read an earlier one's response.
 */
export function useVerification(publicId: string): {
  verification: Verification;
  startAttempt: () => void;
} {
  const { publicApi } = useDependencies();
  const isOnline = useIsOnline();
  // Null while the app is in the background.
  const [attemptId, setAttemptId] = useState<number | null>(createAttemptId);
  const [outOfDateResult, setOutOfDateResult] = useState<VerifyResult | null>(null);

  const queryOptions = {
    enabled: attemptId !== null,
    gcTime: 0,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  };
  const resultQuery = useQuery({
    ...queryOptions,
    queryKey: ['verifyResult', publicId, attemptId],
    queryFn: () => fetchVerifyResult(publicApi, publicId),
    refetchOnReconnect: (query) => isConnectionError(query.state.error),
  });
  const domainQuery = useQuery({
    ...queryOptions,
    queryKey: ['verifiedDomain', publicId, attemptId],
    queryFn: () => fetchVerifiedDomain(publicApi, publicId),
  });
  const result = resultQuery.data;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setAttemptId(null);
      else setAttemptId((currentId) => currentId ?? createAttemptId());
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!result) return;
    const timer = setTimeout(() => setOutOfDateResult(result), RESULT_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [result]);

  function getVerification(): Verification {
    if (resultQuery.error) return { state: 'failed', failure: getFailure(resultQuery.error) };
    if (!result) return isOnline ? { state: 'checking' } : { state: 'failed', failure: 'offline' };
    if (result === outOfDateResult) return { state: 'failed', failure: 'out_of_date' };
    const domainStatus = resolveDomainStatus(result.company_website, domainQuery);
    return { state: 'completed', result, domainStatus };
  }

  return { verification: getVerification(), startAttempt: () => setAttemptId(createAttemptId()) };
}
