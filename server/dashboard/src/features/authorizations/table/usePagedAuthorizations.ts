import type { UseQueryResult } from '@tanstack/react-query';
import { useScopedState } from '../../../hooks/useScopedState';
import { PAGE_SIZE, useAuthorizationPage, type AuthorizationPage } from '../queries';
import type { Filters } from '../useFilters';

export interface Paging {
  query: UseQueryResult<AuthorizationPage>;
  offset: number;
  showPreviousPage: (() => void) | undefined;
  showNextPage: (() => void) | undefined;
}

export function usePagedAuthorizations(filters: Filters): Paging {
  // The API pages forward only, so going back needs the cursors of the earlier pages.
  const [cursors, setCursors] = useScopedState<string[]>(JSON.stringify(filters), []);
  const query = useAuthorizationPage(filters, cursors.at(-1));
  const nextCursor = query.data?.next_cursor;

  const isPastLastPage =
    cursors.length > 0 && !query.isPlaceholderData && query.data?.items.length === 0;
  if (isPastLastPage) setCursors(cursors.slice(0, -1));

  function showPage(pageCursors: string[]): void {
    if (query.isPlaceholderData) return;
    setCursors(pageCursors);
    window.scrollTo({ top: 0 });
  }

  return {
    query,
    offset: cursors.length * PAGE_SIZE,
    showPreviousPage: cursors.length > 0 ? () => showPage(cursors.slice(0, -1)) : undefined,
    showNextPage: nextCursor ? () => showPage([...cursors, nextCursor]) : undefined,
  };
}
