import type { ReactElement } from 'react';

import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import type { SyncFailure } from '@/hooks/authorization/useSyncFailure';

import { RefreshButton } from './RefreshButton';
import { SYNC_FAILURE_CONTENTS } from './syncFailureContent';

type LoadFailureProps = {
  failure: SyncFailure;
  refetch: () => Promise<unknown>;
  isOnGradient?: boolean;
};

export function LoadFailure({ failure, refetch, isOnGradient }: LoadFailureProps): ReactElement {
  const { icon, title, advice } = SYNC_FAILURE_CONTENTS[failure];

  return (
    <ScrollableEmptyState icon={icon} title={title} message={advice} isOnGradient={isOnGradient}>
      <RefreshButton
        label="Try again"
        variant={isOnGradient ? 'white' : 'primary'}
        refetch={refetch}
      />
    </ScrollableEmptyState>
  );
}
