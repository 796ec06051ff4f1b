import { Box, Divider } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Pager } from '../../../components/Pager';
import { useLoadError } from '../../../hooks/useLoadError';
import type { Selection } from '../selection/useSelection';
import { StaleDataNotice } from '../StaleDataNotice';
import { AuthorizationTable } from './AuthorizationTable';
import { NoMatches } from './NoMatches';
import type { Paging } from './usePagedAuthorizations';

interface AuthorizationListProps {
  paging: Paging;
  selection: Selection;
  totalCount: number | undefined;
}

export function AuthorizationList({
  paging,
  selection,
  totalCount,
}: AuthorizationListProps): ReactNode {
  const { data, error, refetch, isPlaceholderData, dataUpdatedAt } = paging.query;
  const loadError = useLoadError(paging.query);

  if (loadError) {
    return (
      <>
        <Divider />
        <ErrorState error={loadError} onRetry={refetch} />
      </>
    );
  }
  if (data?.items.length === 0 && data.offset === 0 && !isPlaceholderData) {
    return (
      <>
        <Divider />
        <NoMatches />
      </>
    );
  }
  if (!data?.items.length) {
    return (
      <Box p="md">
        <ListSkeleton rowCount={8} />
      </Box>
    );
  }

  return (
    <>
      {error && (
        <Box px="md" pb="md">
          <StaleDataNotice updatedAt={dataUpdatedAt} />
        </Box>
      )}
      <AuthorizationTable
        authorizations={data.items}
        selection={selection}
        isStale={isPlaceholderData}
      />
      <Pager
        offset={data.offset}
        rowCount={data.items.length}
        totalCount={totalCount}
        onPrevious={paging.showPreviousPage}
        onNext={paging.showNextPage}
      />
    </>
  );
}
