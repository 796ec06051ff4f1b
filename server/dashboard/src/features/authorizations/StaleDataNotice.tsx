import type { ReactNode } from 'react';
import { IoSyncOutline } from 'react-icons/io5';
import { Notice } from '../../components/Notice';
import { formatTime } from '../../lib/dates';

export function StaleDataNotice({ updatedAt }: { updatedAt: number }): ReactNode {
  return (
    <Notice role="status" icon={IoSyncOutline}>
      Last updated at {formatTime(new Date(updatedAt).toISOString())}. We can’t refresh this right
      now and will keep trying.
    </Notice>
  );
}
