import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { AuthorizationDetail } from '@/components/authorization/AuthorizationDetail';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import { useAuthorizationList } from '@/hooks/authorization/useAuthorizationList';

export function AuthorizationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'AuthorizationDetail'>): ReactElement {
  const { authorizationId } = route.params;
  const { authorizations, failure, refetch } = useAuthorizationList();
  const authorization = authorizations?.find(({ id }) => id === authorizationId);

  function showCard(): void {
    navigation.popTo('Tabs', { screen: 'MyCard', params: { authorizationId } });
  }

  return (
    <Screen>
      <ScreenHeader title="Authorization" onBack={navigation.goBack} />
      {authorization ? (
        <AuthorizationDetail
          authorization={authorization}
          failure={failure}
          refetch={refetch}
          onShowCard={showCard}
        />
      ) : (
        <ScrollableEmptyState
          icon="id-card-outline"
          title="This authorization is no longer available."
          message="The company that issued it has left Sentby."
        >
          <Button label="View authorizations" onPress={navigation.goBack} />
        </ScrollableEmptyState>
      )}
    </Screen>
  );
}
