import { useScopedState } from '../../../hooks/useScopedState';
import type { Filters } from '../useFilters';

export interface Selection {
  ids: ReadonlySet<string>;
  addIds: (ids: string[]) => void;
  removeIds: (ids: string[]) => void;
  replaceIds: (ids: string[]) => void;
}

/** Persists across pages but not across filters, so that no action affects a filtered-out row. */
export function useSelection(filters: Filters): Selection {
  const [selectedIds, setSelectedIds] = useScopedState(JSON.stringify(filters), new Set<string>());

  function replaceIds(ids: string[]): void {
    setSelectedIds(new Set(ids));
  }

  return {
    ids: selectedIds,
    addIds: (ids) => replaceIds([...selectedIds, ...ids]),
    removeIds: (ids) => replaceIds([...selectedIds].filter((id) => !ids.includes(id))),
    replaceIds,
  };
}
