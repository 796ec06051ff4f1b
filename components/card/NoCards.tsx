import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import {
  groupAuthorizations,
  type ListedAuthorization,
} from '@/lib/authorization/authorizationGroups';
import { describeSavedCopy } from '@/lib/authorization/authorizationMessages';

type NoCardsProps = {
  authorizations: ListedAuthorization[];
  savedAt: string | null;
  /** The list could not be reloaded. */
  isStale: boolean;
  onOpenAuthorizations: () => void;
};

function describeNextStep(authorizations: ListedAuthorization[]): string {
  if (authorizations.some((item) => item.isExpiryUnconfirmed)) {
    return 'If the company has renewed your authorization, it comes back when you’re connected.';
  }
  return groupAuthorizations(authorizations).pending.length > 0
    ? 'An authorization is waiting for your answer. Your card appears here once you accept.'
    : 'Your card appears here once you accept an authorization from a company.';
}

export function NoCards({
  authorizations,
  savedAt,
  isStale,
  onOpenAuthorizations,
}: NoCardsProps): ReactElement {
  const nextStep = describeNextStep(authorizations);
  const message = isStale ? `${describeSavedCopy(savedAt)} ${nextStep}` : nextStep;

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
