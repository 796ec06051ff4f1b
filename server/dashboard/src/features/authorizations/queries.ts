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
import { fetchAuthorization } from './authorizationService';
import type { Filters, TableView } from './table/useTableView';

export const PAGE_SIZE = 25;

// React Query pauses polling in a hidden tab, and refetches when the tab is shown again.
const POLL_INTERVAL_MS = 10_000;
/** Longer, because counting reads every authorization of the company. */
const COUNTS_POLL_INTERVAL_MS = 60_000;

const PAGE_QUERY_KEY = [...queryKeys.authorizations, 'page'];

export type AuthorizationPage = ResponseBody<'/company/authorizations'> & { offset: number };

export function useAuthorizationPage(view: TableView): UseQueryResult<AuthorizationPage> {
  const offset = (view.pageNumber - 1) * PAGE_SIZE;
  const query = { ...view.filters, ...view.sorting, offset, limit: PAGE_SIZE };
  return useQuery({
    queryKey: [...PAGE_QUERY_KEY, query],
    queryFn: async ({ signal }) => ({
      ...(await getData(api.GET('/company/authorizations', { params: { query }, signal }))),
      offset,
    }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useStatusCounts({ search, filter }: Filters): UseQueryResult<StatusCounts> {
  const query = { search, filter };
  return useQuery({
    queryKey: [...queryKeys.authorizations, 'counts', query],
    queryFn: ({ signal }) =>
      getData(api.GET('/company/status-counts', { params: { query }, signal })),
    placeholderData: keepPreviousData,
    refetchInterval: COUNTS_POLL_INTERVAL_MS,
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
    queryFn: () => fetchAuthorization(id),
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
