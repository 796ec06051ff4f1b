import { useSearchParams } from 'react-router';
import type { EffectiveStatus } from '../../../api/types';
import { STATUSES } from '../statuses';
import { ATTENTION_FILTERS, type AttentionFilter } from './attentionFilters';
import { DEFAULT_SORTING, parseSorting, type Sorting } from './sorting';

const PAGE_NUMBER_PATTERN = /^[1-9]\d{0,3}$/;

/** Named like the API's query parameters. */
export interface Filters {
  status?: EffectiveStatus;
  filter?: AttentionFilter;
  search?: string;
}

export interface TableView {
  filters: Filters;
  sorting: Sorting;
  pageNumber: number;
}

function parseView(parameters: URLSearchParams): TableView {
  const page = parameters.get('page') ?? '';
  return {
    filters: {
      status: STATUSES.find((status) => status === parameters.get('status')),
      filter: ATTENTION_FILTERS.find(({ value }) => value === parameters.get('filter'))?.value,
      search: parameters.get('search') || undefined,
    },
    sorting: parseSorting(parameters.get('sort'), parameters.get('order')),
    pageNumber: PAGE_NUMBER_PATTERN.test(page) ? Number(page) : 1,
  };
}

function serializeView({ filters, sorting, pageNumber }: TableView): Record<string, string> {
  const { status, filter, search } = filters;
  return {
    ...(status && { status }),
    ...(filter && { filter }),
    ...(search && { search }),
    ...(sorting !== DEFAULT_SORTING && sorting),
    ...(pageNumber > 1 && { page: String(pageNumber) }),
  };
}

/** Returns to the first page, unless `changes` names another. */
type ChangeView = (changes: Partial<TableView>, options?: { replace: boolean }) => void;

/** The table's filters, sorting and page, kept in the URL. */
export function useTableView(): [TableView, ChangeView] {
  const [parameters, setParameters] = useSearchParams();
  const view = parseView(parameters);

  function changeView(changes: Partial<TableView>, options?: { replace: boolean }): void {
    setParameters(serializeView({ ...view, pageNumber: 1, ...changes }), {
      ...options,
      preventScrollReset: true,
      // In a transition, a click right after typing would still see the previous search.
      flushSync: true,
    });
  }

  return [view, changeView];
}
