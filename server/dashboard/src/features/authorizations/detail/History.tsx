import { Button, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { useLoadError } from '../../../hooks/useLoadError';
import { useHistory } from '../queries';
import classes from './History.module.css';
import { HistoryEntry } from './HistoryEntry';

export function History({ authorizationId }: { authorizationId: string }): ReactNode {
  const query = useHistory(authorizationId);
  const { data: events, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  const error = useLoadError(query);
  if (!events)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={3} />;

  return (
    <div>
      <Title order={3} className={classes.heading}>
        History
      </Title>
      <ol aria-label="History" className={classes.list}>
        {events.map((event) => (
          <HistoryEntry key={event.id} event={event} />
        ))}
      </ol>
      {hasNextPage && (
        <Button
          variant="light"
          fullWidth
          mt="md"
          loading={isFetchingNextPage}
          onClick={() => void fetchNextPage()}
        >
          Show earlier history
        </Button>
      )}
    </div>
  );
}
