import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline, IoRefresh, IoWarningOutline } from 'react-icons/io5';
import { hasErrorCode } from '../api/apiError';
import { getErrorMessage } from '../lib/errorMessages';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const retry = useMutation({ mutationFn: async () => onRetry() });
  const isOffline = hasErrorCode(error, 'network_error');
  return (
    <EmptyState
      role="alert"
      icon={isOffline ? IoCloudOfflineOutline : IoWarningOutline}
      title={isOffline ? 'No connection' : 'We couldn’t load this'}
      description={getErrorMessage(error)}
    >
      <Button leftSection={<IoRefresh />} loading={retry.isPending} onClick={() => retry.mutate()}>
        Try again
      </Button>
    </EmptyState>
  );
}
