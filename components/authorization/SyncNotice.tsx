import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import type { SyncFailure } from '@/hooks/authorization/useSyncFailure';
import { describeSavedCopy } from '@/lib/authorization/authorizationMessages';

import { SYNC_FAILURE_CONTENTS } from './syncFailureContent';

type SyncNoticeProps = { failure: SyncFailure; savedAt: string | null };

export function SyncNotice({ failure, savedAt }: SyncNoticeProps): ReactElement {
  const { icon, notice } = SYNC_FAILURE_CONTENTS[failure];
  return <Notice icon={icon} message={`${notice} ${describeSavedCopy(savedAt)}`} />;
}
