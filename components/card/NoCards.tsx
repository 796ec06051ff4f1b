import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import { describePendingCount } from '@/lib/authorizationMessages';

type NoCardsProps = { pendingCount: number; onOpenAuthorizations: () => void };

export function NoCards({ pendingCount, onOpenAuthorizations }: NoCardsProps): ReactElement {
  const message =
    pendingCount > 0
      ? `${describePendingCount(pendingCount)}. Your card appears here once you accept.`
      : 'Your card appears here once you accept an authorization from a company.';

  return (
    <ScrollableEmptyState
      icon="qr-code-outline"
      title="No active authorization to show."
      message={message}
      isOnGradient
    >
      <Button label="View authorizations" variant="white" onPress={onOpenAuthorizations} />
    </ScrollableEmptyState>
  );
}
