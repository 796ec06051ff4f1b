import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { StatusCounts } from '../../../api/types';
import { formatNumber } from '../../../lib/counts';
import { showErrorToast, showWarningToast } from '../../../lib/toasts';
import { fetchOpenMatches, type BulkTarget } from '../bulk/bulkService';
import { OPEN_STATUSES } from '../statuses';
import type { Filters } from '../table/useTableView';
import type { Selection } from './useSelection';

export const SELECT_ALL_MUTATION_KEY = ['selectAll'];

interface SelectAllButtonProps {
  selection: Selection;
  filters: Filters;
  counts: StatusCounts;
  visibleRows: BulkTarget[];
}

/** Adds every open match to the selection. Remount it when `filters` change. */
export function SelectAllButton({
  selection,
  filters,
  counts,
  visibleRows,
}: SelectAllButtonProps): ReactNode {
  const openCount = OPEN_STATUSES.filter(
    (status) => !filters.status || status === filters.status,
  ).reduce((sum, status) => sum + counts[status], 0);

  async function selectAllMatches(): Promise<BulkTarget[]> {
    const { items, is_truncated } = await fetchOpenMatches(filters);
    selection.addTargets(items);
    if (is_truncated) {
      showWarningToast(
        `Only ${formatNumber(items.length)} can be added at once. Use the search to reach the rest.`,
      );
    }
    return items;
  }

  const {
    mutate,
    isPending,
    data: knownMatches = visibleRows,
  } = useMutation({
    mutationKey: SELECT_ALL_MUTATION_KEY,
    mutationFn: selectAllMatches,
    onError: showErrorToast,
  });

  if (knownMatches.filter(selection.isSelected).length >= openCount) return null;
  return (
    <Button variant="subtle" loading={isPending} onClick={() => mutate()}>
      Select all {formatNumber(openCount)}
    </Button>
  );
}
