import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AuthorizationSummary } from '@/components/authorization/AuthorizationSummary';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { spacing } from '@/constants/spacing';
import { useRemovedCards } from '@/hooks/card/useRemovedCards';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';
import { describeStatusChange } from '@/lib/authorization/authorizationMessages';

type RemovedCardsSheetProps = { authorizations: RepresentativeAuthorization[] | undefined };

/** Opens when one of `authorizations` stops being active, and states why its card was removed. */
export function RemovedCardsSheet({ authorizations }: RemovedCardsSheetProps): ReactElement {
  const { removedCards, clearRemovedCards } = useRemovedCards(
    groupAuthorizations(authorizations).active,
  );

  return (
    <BottomSheet
      isVisible={removedCards.length > 0}
      icon="id-card-outline"
      title={removedCards.length > 1 ? 'Cards removed' : 'Card removed'}
      onClose={clearRemovedCards}
    >
      {removedCards.map((card) => (
        <Card key={card.id} style={styles.card}>
          <AuthorizationSummary authorization={card} />
          <Notice tone="danger" message={describeStatusChange(card, authorizations)} isAlert />
        </Card>
      ))}
      <Button label="Got it" onPress={clearRemovedCards} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
