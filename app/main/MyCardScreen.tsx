import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/types';
import { LoadFailure } from '@/components/authorization/LoadFailure';
import { CardCarousel } from '@/components/card/CardCarousel';
import { CardSkeleton } from '@/components/card/CardSkeleton';
import { MyCardHeader } from '@/components/card/MyCardHeader';
import { NoCards } from '@/components/card/NoCards';
import { RemovedCardsSheet } from '@/components/card/RemovedCardsSheet';
import { Gradient } from '@/components/common/Gradient';
import { useAuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import { useRaisedBrightness } from '@/hooks/card/useRaisedBrightness';
import { useSelectedCard } from '@/hooks/card/useSelectedCard';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';

// Every open card polls, so this sets the server's load. A scan shows a revocation at once anyway.
const POLL_INTERVAL_MS = 60_000;

export function MyCardScreen({ navigation }: TabScreenProps<'MyCard'>): ReactElement {
  const { authorizations, savedAt, failure, refetch } = useAuthorizationList(POLL_INTERVAL_MS);
  const { selectedCardId, selectCard } = useSelectedCard();
  const cards = groupAuthorizations(authorizations).active;
  const hasCards = cards.length > 0;
  useRaisedBrightness(hasCards);

  function renderContent(): ReactElement {
    if (hasCards) {
      return <CardCarousel cards={cards} selectedId={selectedCardId} onSelect={selectCard} />;
    }
    if (authorizations) {
      return (
        <NoCards
          authorizations={authorizations}
          savedAt={savedAt}
          isStale={failure !== null}
          onOpenAuthorizations={() => navigation.navigate('Authorizations')}
        />
      );
    }
    return failure ? (
      <LoadFailure failure={failure} refetch={refetch} isOnGradient />
    ) : (
      <CardSkeleton />
    );
  }

  return (
    <Gradient style={styles.screen}>
      <MyCardHeader
        cards={cards}
        savedAt={savedAt}
        failure={failure}
        onEditPhoto={() => navigation.navigate('EditProfile')}
      />
      {renderContent()}
      <RemovedCardsSheet authorizations={authorizations} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
