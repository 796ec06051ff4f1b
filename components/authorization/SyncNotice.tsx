import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import type { SyncFailure } from '@/hooks/authorization/useSyncFailure';

import { SYNC_FAILURE_CONTENTS } from './syncFailureContent';

export function SyncNotice({ failure }: { failure: SyncFailure }): ReactElement {
  const { icon, notice } = SYNC_FAILURE_CONTENTS[failure];
  return <Notice icon={icon} message={notice} />;
}
