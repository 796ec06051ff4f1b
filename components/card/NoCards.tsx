import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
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
  return (
    <ScrollableEmptyState
      icon="qr-code-outline"
      title="No active authorization to show."
      message={describeNextStep(authorizations)}
      isOnGradient
    >
      {isStale && (
        <Notice
          tone="onHeader"
          icon="cloud-offline-outline"
          message={describeSavedCopy(savedAt)}
          style={styles.notice}
        />
      )}
      <Button label="View authorizations" variant="white" onPress={onOpenAuthorizations} />
    </ScrollableEmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch' },
});
