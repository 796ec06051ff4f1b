import { useDidUpdate, useWindowEvent } from '@mantine/hooks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocation, useOutletContext } from 'react-router';
import { hasErrorCode } from '../api/apiError';
import { api } from '../api/client';
import { invalidateCompany, queryKeys } from '../api/queryClient';
import { getData } from '../api/request';
import type { Company } from '../api/types';

export async function fetchCompany(): Promise<Company | null> {
  try {
    return await getData(api.GET('/company'));
  } catch (error) {
    if (hasErrorCode(error, 'company_not_found')) return null;
    throw error;
  }
}

/**
 * `data` is null when the user administers no company. Another admin or window can change it, so
 * it is refetched on each navigation and whenever this window gets the focus.
 */
export function useCompanyQuery(): UseQueryResult<Company | null> {
  const { pathname } = useLocation();
  useDidUpdate(() => void invalidateCompany(), [pathname]);
  useWindowEvent('focus', () => void invalidateCompany());
  return useQuery({ queryKey: queryKeys.company, queryFn: fetchCompany });
}

/** For the pages under AppLayout. */
export function useOptionalCompany(): Company | null {
  return useOutletContext<Company | null>();
}

/** For the pages under RequireCompany. */
export function useCompany(): Company {
  return useOutletContext<Company>();
}
