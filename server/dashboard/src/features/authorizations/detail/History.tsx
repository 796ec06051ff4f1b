import { Button, Text, ThemeIcon, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoBan,
  IoCalendarOutline,
  IoCheckmark,
  IoClose,
  IoPaperPlaneOutline,
  IoPersonOutline,
  IoScanOutline,
} from 'react-icons/io5';
import type { HistoryItem } from '../../../api/types';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { useHistory } from '../queries';
import classes from './History.module.css';
import { describeEvent, describeEventTime } from './historyMessages';

const EVENT_ICONS: Record<HistoryItem['kind'], ReactNode> = {
  issued: <IoPaperPlaneOutline />,
  claimed: <IoPersonOutline />,
  accepted: <IoCheckmark />,
  rejected: <IoClose />,
  revoked: <IoBan />,
  expiry_changed: <IoCalendarOutline />,
  viewed_by_verifier: <IoScanOutline />,
};

export function History({ authorizationId }: { authorizationId: string }): ReactNode {
  const {
    data: events,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  } = useHistory(authorizationId);
  if (!events)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={3} />;

  return (
    <div>
      <Title order={3} className={classes.heading}>
        History
      </Title>
      <ol aria-label="History" className={classes.list}>
        {events.map((event) => (
          <li key={event.id}>
            <ThemeIcon size={32}>{EVENT_ICONS[event.kind]}</ThemeIcon>
            <div>
              <Text fw={500}>
                {describeEvent(event)}{' '}
                {event.actor_email && (
                  <Text span display="inline-block" size="xs" c="dimmed">
                    by {event.actor_email}
                  </Text>
                )}
              </Text>
              <Text size="xs" c="dimmed">
                {describeEventTime(event)}
              </Text>
            </div>
          </li>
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
