import { Divider, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { hasErrorCode } from '../../../api/apiError';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { useAuthorization } from '../queries';
import { StaleDataNotice } from '../StaleDataNotice';
import { DetailActions } from './DetailActions';
import classes from './DetailPanel.module.css';
import { DetailSummary } from './DetailSummary';
import { History } from './History';

export function DetailContent({ id }: { id: string }): ReactNode {
  const { data: authorization, error, refetch, dataUpdatedAt } = useAuthorization(id);

  if (hasErrorCode(error, 'not_found', 'validation_failed')) {
    return (
      <EmptyState
        icon={IoSearchOutline}
        title="Authorization not found"
        description="The link is incomplete, or it belongs to another company."
      />
    );
  }
  if (!authorization && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!authorization) {
    return (
      <Stack className={classes.body}>
        <Skeleton height={84} width={84} radius="lg" />
        <Skeleton height={44} />
        <Skeleton height={110} mb="md" />
        <ListSkeleton rowCount={3} />
      </Stack>
    );
  }

  return (
    <>
      <Stack className={classes.body}>
        <DetailSummary authorization={authorization} />
        {error && <StaleDataNotice updatedAt={dataUpdatedAt} />}
        <Divider />
        <History authorizationId={id} />
      </Stack>
      <div className={classes.footer}>
        <DetailActions authorization={authorization} />
      </div>
    </>
  );
}
