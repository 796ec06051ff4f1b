import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../api/client';
import { queryClient, queryKeys } from '../../api/queryClient';
import { getData } from '../../api/request';
import type { Authorization, HistoryItem, ResponseBody, StatusCounts } from '../../api/types';
import { getTimeZone } from '../../lib/dates';
import type { Filters } from './useFilters';

export const PAGE_SIZE = 25;

/** Polls for status changes. React Query pauses polling in a hidden tab. */
const POLL_INTERVAL_MS = 5000;

const PAGE_QUERY_KEY = [...queryKeys.authorizations, 'page'];

export type AuthorizationPage = ResponseBody<'/company/authorizations'>;

export function useAuthorizationPage(
  filters: Filters,
  cursor?: string,
): UseQueryResult<AuthorizationPage> {
  const query = { ...filters, cursor, limit: PAGE_SIZE };
  return useQuery({
    queryKey: [...PAGE_QUERY_KEY, query],
    queryFn: ({ signal }) =>
      getData(api.GET('/company/authorizations', { params: { query }, signal })),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useStatusCounts(search: string | undefined): UseQueryResult<StatusCounts> {
  return useQuery({
    queryKey: [...queryKeys.authorizations, 'counts', search],
    queryFn: ({ signal }) =>
      getData(api.GET('/company/status-counts', { params: { query: { search } }, signal })),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

function findListedAuthorization(id: string): Authorization | undefined {
  return queryClient
    .getQueriesData<AuthorizationPage>({ queryKey: PAGE_QUERY_KEY, type: 'active' })
    .flatMap(([, page]) => page?.items ?? [])
    .find((authorization) => authorization.id === id);
}

/** The placeholder is the table's row, which is more recent than a cached response. */
export function useAuthorization(id: string): UseQueryResult<Authorization> {
  return useQuery({
    queryKey: [...queryKeys.authorizations, 'detail', id],
    queryFn: () => getData(api.GET('/company/authorizations/{id}', { params: { path: { id } } })),
    placeholderData: () => findListedAuthorization(id),
    gcTime: 0,
    refetchInterval: (query) => query.state.data && POLL_INTERVAL_MS,
  });
}

export function useHistory(id: string): UseInfiniteQueryResult<HistoryItem[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.authorizations, 'history', id],
    queryFn: ({ pageParam }) => {
      const query = { time_zone: getTimeZone(), cursor: pageParam || undefined };
      return getData(
        api.GET('/company/authorizations/{id}/events', { params: { path: { id }, query } }),
      );
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useRoles(): string[] {
  const { data } = useQuery({
    queryKey: [...queryKeys.authorizations, 'roles'],
    queryFn: () => getData(api.GET('/company/roles')),
  });
  return data?.items ?? [];
}
