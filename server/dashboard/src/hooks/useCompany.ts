import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';
import { hasErrorCode } from '../api/apiError';
import { api } from '../api/client';
import { queryKeys } from '../api/queryClient';
import { getData } from '../api/request';
import type { Company } from '../api/types';

const STALE_TIME_MS = 5000;

async function fetchCompany(): Promise<Company | null> {
  try {
    return await getData(api.GET('/company'));
  } catch (error) {
    if (hasErrorCode(error, 'company_not_found')) return null;
    throw error;
  }
}

/** `data` is null when the user administers no company. */
export function useCompanyQuery(): UseQueryResult<Company | null> {
  return useQuery({ queryKey: queryKeys.company, queryFn: fetchCompany, staleTime: STALE_TIME_MS });
}

/** For the pages under RequireCompany. */
export function useCompany(): Company {
  return useOutletContext<Company>();
}
