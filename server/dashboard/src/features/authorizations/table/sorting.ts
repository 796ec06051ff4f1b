export type SortField = 'issued_at' | 'rep_name' | 'expires_at';

/** Named like the API's query parameters. */
export interface Sorting {
  sort: SortField;
  order: 'asc' | 'desc';
}

export const DEFAULT_SORTING: Sorting = { sort: 'issued_at', order: 'desc' };

/** The first option of each field has that field's default order. */
export const SORT_OPTIONS: { label: string; sorting: Sorting }[] = [
  { label: 'Newest first', sorting: DEFAULT_SORTING },
  { label: 'Oldest first', sorting: { sort: 'issued_at', order: 'asc' } },
  { label: 'Name, A to Z', sorting: { sort: 'rep_name', order: 'asc' } },
  { label: 'Name, Z to A', sorting: { sort: 'rep_name', order: 'desc' } },
  { label: 'Earliest expiry first', sorting: { sort: 'expires_at', order: 'asc' } },
  { label: 'Latest expiry first', sorting: { sort: 'expires_at', order: 'desc' } },
];

/** Returns one of the objects in SORT_OPTIONS. */
export function parseSorting(sort: string | null, order?: string | null): Sorting {
  const option = SORT_OPTIONS.find(
    ({ sorting }) => sorting.sort === sort && (!order || sorting.order === order),
  );
  return option?.sorting ?? DEFAULT_SORTING;
}
