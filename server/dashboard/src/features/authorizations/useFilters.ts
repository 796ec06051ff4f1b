import { useSearchParams } from 'react-router';
import type { EffectiveStatus } from '../../api/types';
import { STATUSES } from './statuses';

/** Named like the API's query parameters. */
export interface Filters {
  status?: EffectiveStatus;
  search?: string;
}

/** The table's filters, kept in the URL. */
export function useFilters(): [Filters, (filters: Filters) => void] {
  const [parameters, setParameters] = useSearchParams();
  const filters = {
    status: STATUSES.find((status) => status === parameters.get('status')),
    search: parameters.get('search') || undefined,
  };

  function setFilters({ status, search }: Filters): void {
    setParameters(
      { ...(status && { status }), ...(search && { search }) },
      {
        // Typing adds no history entries.
        replace: status === filters.status,
        preventScrollReset: true,
        // In a transition, a click right after typing would still see the previous search.
        flushSync: true,
      },
    );
  }

  return [filters, setFilters];
}
