import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { AuthorizationDetail } from '@/components/authorization/AuthorizationDetail';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import { useAuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import { useSelectedCard } from '@/hooks/card/useSelectedCard';

export function AuthorizationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'AuthorizationDetail'>): ReactElement {
  const { authorizationId } = route.params;
  const { authorizations, savedAt, failure, refetch } = useAuthorizationList();
  const { selectCard } = useSelectedCard();
  const authorization = authorizations?.find(({ id }) => id === authorizationId);

  function showCard(): void {
    selectCard(authorizationId);
    navigation.popTo('Tabs', { screen: 'MyCard' });
  }

  return (
    <Screen>
      <ScreenHeader title="Authorization" onBack={navigation.goBack} />
      {authorization ? (
        <AuthorizationDetail
          authorization={authorization}
          savedAt={savedAt}
          failure={failure}
          refetch={refetch}
          onShowCard={showCard}
          onChangePhoto={() => navigation.navigate('EditProfile')}
        />
      ) : (
        <ScrollableEmptyState
          icon="id-card-outline"
          title="This authorization is no longer available."
          message="It has left your list. If you still need it, ask the company that issued it."
        >
          <Button label="View authorizations" onPress={navigation.goBack} />
        </ScrollableEmptyState>
      )}
    </Screen>
  );
}
