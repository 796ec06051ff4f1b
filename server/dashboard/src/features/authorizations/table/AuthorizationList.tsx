import { Box, Divider, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { StatusCounts } from '../../../api/types';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Pager } from '../../../components/Pager';
import { SelectionBar } from '../selection/SelectionBar';
import { useSelection } from '../selection/useSelection';
import { StaleDataNotice } from '../StaleDataNotice';
import { useFilters } from '../useFilters';
import { AuthorizationTable } from './AuthorizationTable';
import { NoMatches } from './NoMatches';
import type { Paging } from './usePagedAuthorizations';

interface AuthorizationListProps {
  paging: Paging;
  counts: StatusCounts | undefined;
}

export function AuthorizationList({ paging, counts }: AuthorizationListProps): ReactNode {
  const [filters] = useFilters();
  const selection = useSelection(filters);
  const { data, error, refetch, isPlaceholderData, dataUpdatedAt } = paging.query;

  if (!data && error)
    return (
      <>
        <Divider />
        <ErrorState error={error} onRetry={refetch} />
      </>
    );
  if (!data || (isPlaceholderData && data.items.length === 0)) {
    return (
      <Box p="md">
        <ListSkeleton rowCount={8} />
      </Box>
    );
  }
  if (data.items.length === 0)
    return (
      <>
        <Divider />
        <NoMatches />
      </>
    );

  return (
    <Stack gap={0}>
      {error && (
        <Box px="md" pb="md">
          <StaleDataNotice updatedAt={dataUpdatedAt} />
        </Box>
      )}
      <SelectionBar selection={selection} filters={filters} counts={counts} />
      <AuthorizationTable
        authorizations={data.items}
        selection={selection}
        isStale={isPlaceholderData}
      />
      <Pager
        offset={paging.offset}
        rowCount={data.items.length}
        totalCount={counts?.[filters.status ?? 'total']}
        onPrevious={paging.showPreviousPage}
        onNext={paging.showNextPage}
      />
    </Stack>
  );
}
