import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { hasErrorCode, isConnectionError } from '@/lib/api/apiError';
import type { VerifyResult } from '@/lib/api/types';
import { getDomainStatus, type DomainStatus } from '@/lib/common/companyDomain';
import { fetchVerifiedDomain, fetchVerifyResult } from '@/services/verificationApi';

const RESULT_LIFETIME_MS = 2 * 60 * 1000;
const UNCACHED_QUERY_OPTIONS = { gcTime: 0, staleTime: Infinity, refetchOnWindowFocus: false };

export type VerificationFailure =
  'not_found' | 'offline' | 'timeout' | 'rate_limited' | 'out_of_date' | 'unexpected';

type Verification =
  | { state: 'checking' }
  | { state: 'failed'; failure: VerificationFailure }
  | { state: 'completed'; result: VerifyResult; domainStatus: DomainStatus };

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

/** Verifies `publicId` once per mount. To verify again, remount the calling component. */
export function useVerification(publicId: string): Verification {
  const { publicApi } = useDependencies();
  const isOnline = useIsOnline();
  const [isOutOfDate, setIsOutOfDate] = useState(false);
  // Part of each query key, so that no mount can read an earlier mount's response.
  const mountId = useId();

  const resultQuery = useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['verifyResult', publicId, mountId],
    queryFn: () => fetchVerifyResult(publicApi, publicId),
    refetchOnReconnect: (query) => isConnectionError(query.state.error),
  });
  const domainQuery = useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['verifiedDomain', publicId, mountId],
    queryFn: () => fetchVerifiedDomain(publicApi, publicId),
  });
  const result = resultQuery.data;

  useEffect(() => {
    if (!result) return;
    const timer = setTimeout(() => setIsOutOfDate(true), RESULT_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [result]);

  if (isOutOfDate) return { state: 'failed', failure: 'out_of_date' };
  if (resultQuery.error) return { state: 'failed', failure: getFailure(resultQuery.error) };
  if (!result) return isOnline ? { state: 'checking' } : { state: 'failed', failure: 'offline' };
  const domainStatus = resolveDomainStatus(result.company_website, domainQuery);
  return { state: 'completed', result, domainStatus };
}
