import type { ReactElement } from 'react';

import type { TabScreenProps } from '@/app/navigation/types';
import { GroupedList } from '@/components/authorization/GroupedList';
import { ListSkeleton } from '@/components/authorization/ListSkeleton';
import { LoadFailure } from '@/components/authorization/LoadFailure';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';
import { describePendingCount } from '@/lib/authorization/authorizationMessages';

export function AuthorizationsScreen({
  navigation,
}: TabScreenProps<'Authorizations'>): ReactElement {
  const user = useCurrentUser();
  const list = useAuthorizationList();
  const pendingCount = groupAuthorizations(list.authorizations).pending.length;

  function openDetail(authorizationId: string): void {
    navigation.navigate('AuthorizationDetail', { authorizationId });
  }

  function renderContent(): ReactElement {
    if (list.authorizations) return <GroupedList list={list} onOpen={openDetail} />;
    if (list.failure) return <LoadFailure failure={list.failure} refetch={list.refetch} />;
    return <ListSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader
        title="Authorizations"
        subtitle={pendingCount > 0 ? describePendingCount(pendingCount) : user?.email}
      />
      {renderContent()}
    </Screen>
  );
}
