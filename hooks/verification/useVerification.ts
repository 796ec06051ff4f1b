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
  | 'not_found'
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'rate_limited'
  | 'out_of_date'
  | 'unexpected';

export type VerificationOutcome = { result: VerifyResult; domainStatus: DomainStatus };

type Verification =
  | { state: 'checking' }
  | { state: 'failed'; failure: VerificationFailure }
  | ({ state: 'completed' | 'out_of_date' } & VerificationOutcome);

type VerificationControls = {
  verification: Verification;
  startAttempt: () => void;
  /** Repeats only the company request, so the result stays on screen. */
  retryCompany: () => void;
};

let lastAttemptId = 0;

function createAttemptId(): number {
  lastAttemptId += 1;
  return lastAttemptId;
}

function getFailure(error: Error, isOnline: boolean): VerificationFailure {
  if (hasErrorCode(error, 'not_found')) return 'not_found';
  if (isConnectionError(error) && !isOnline) return 'offline';
  if (hasErrorCode(error, 'network_error')) return 'unreachable';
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
export function useVerification(publicId: string): VerificationControls {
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
  const { data: result, error } = useQuery({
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
    if (error) return { state: 'failed', failure: getFailure(error, isOnline) };
    if (!result) return { state: 'checking' };
    const domainStatus = resolveDomainStatus(result.company_website, domainQuery);
    return {
      state: result === outOfDateResult ? 'out_of_date' : 'completed',
      result,
      domainStatus,
    };
  }

  return {
    verification: getVerification(),
    startAttempt: () => setAttemptId(createAttemptId()),
    retryCompany: () => void domainQuery.refetch(),
  };
}
