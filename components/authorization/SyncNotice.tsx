import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import type { SyncFailure } from '@/hooks/useSyncFailure';

import { syncFailureContent } from './syncFailureContent';

export function SyncNotice({ failure }: { failure: SyncFailure }): ReactElement {
  const { icon, notice } = syncFailureContent[failure];
  return <Notice icon={icon} message={notice} />;
}
