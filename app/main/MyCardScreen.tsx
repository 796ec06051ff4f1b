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
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';

// Together with the request timeout, this removes a revoked card within 30 seconds.
const POLL_INTERVAL_MS = 15_000;

export function MyCardScreen({ navigation, route }: TabScreenProps<'MyCard'>): ReactElement {
  const { authorizations, failure, refetch } = useAuthorizationList(POLL_INTERVAL_MS);
  const { active: cards, pending } = groupAuthorizations(authorizations);
  const hasCards = cards.length > 0;
  useRaisedBrightness(hasCards);

  function renderContent(): ReactElement {
    if (hasCards) {
      return (
        <CardCarousel
          cards={cards}
          selectedId={route.params?.authorizationId}
          onSelect={(authorizationId) => navigation.setParams({ authorizationId })}
        />
      );
    }
    if (authorizations) {
      return (
        <NoCards
          hasPending={pending.length > 0}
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
        hasCards={hasCards}
        failure={failure}
        onAddPhoto={() => navigation.navigate('EditProfile')}
      />
      {renderContent()}
      <RemovedCardsSheet authorizations={authorizations} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
