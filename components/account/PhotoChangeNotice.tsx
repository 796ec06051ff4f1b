import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useAuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { describePhotoChange } from '@/lib/authorization/photoApproval';

export function PhotoChangeNotice(): ReactElement | null {
  const message = describePhotoChange(useAuthorizationList().authorizations);
  useAnnouncement(message ?? undefined);

  return message ? <Notice icon="time-outline" message={message} /> : null;
}
