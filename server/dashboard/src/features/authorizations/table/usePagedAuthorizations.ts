import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { PAGE_SIZE, useAuthorizationPage, type AuthorizationPage } from '../queries';
import { useTableView } from './useTableView';

export interface Paging {
  query: UseQueryResult<AuthorizationPage>;
  showPreviousPage: (() => void) | undefined;
  showNextPage: (() => void) | undefined;
}

export function usePagedAuthorizations(totalCount: number = 0): Paging {
  const [view, changeView] = useTableView();
  const { pageNumber } = view;
  const query = useAuthorizationPage(view);

  const showLastPage = useEffectEvent((emptyPageNumber: number) => {
    const lastPageNumber = Math.min(emptyPageNumber - 1, Math.ceil(totalCount / PAGE_SIZE));
    changeView({ pageNumber: lastPageNumber }, { replace: true });
  });
  const isEmpty = !query.isPlaceholderData && !query.isFetching && query.data?.items.length === 0;
  useEffect(() => {
    if (isEmpty && pageNumber > 1) showLastPage(pageNumber);
  }, [isEmpty, pageNumber]);

  function showPage(nextPageNumber: number): void {
    if (query.isPlaceholderData) return;
    changeView({ pageNumber: nextPageNumber });
    window.scrollTo({ top: 0 });
  }

  return {
    query,
    showPreviousPage: pageNumber > 1 ? () => showPage(pageNumber - 1) : undefined,
    showNextPage: query.data?.next_cursor ? () => showPage(pageNumber + 1) : undefined,
  };
}
