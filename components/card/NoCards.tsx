import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';

type NoCardsProps = { hasPending: boolean; onOpenAuthorizations: () => void };

export function NoCards({ hasPending, onOpenAuthorizations }: NoCardsProps): ReactElement {
  const message = hasPending
    ? 'An authorization is waiting for your answer. Your card appears here once you accept.'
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
