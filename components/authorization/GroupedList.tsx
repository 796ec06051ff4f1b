import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { EmptyState } from '@/components/common/EmptyState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/spacing';
import type { AuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';

import { AuthorizationRow } from './AuthorizationRow';
import { PullToRefresh } from './PullToRefresh';
import { RefreshButton } from './RefreshButton';
import { SyncNotice } from './SyncNotice';

type GroupedListProps = { list: AuthorizationList; onOpen: (authorizationId: string) => void };

/** A string is a group's title. In one flat list, a row can animate from one group to another. */
type ListItem = string | RepresentativeAuthorization;

function createListItems(authorizations?: RepresentativeAuthorization[]): ListItem[] {
  const { pending, active, past } = groupAuthorizations(authorizations);
  return Object.entries({ Pending: pending, Active: active, Past: past }).flatMap(
    ([title, rows]) => (rows.length > 0 ? [title, ...rows] : []),
  );
}

export function GroupedList({ list, onOpen }: GroupedListProps): ReactElement {
  return (
    <Animated.FlatList
      data={createListItems(list.authorizations)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel style={styles.title}>{item}</SectionLabel>
        ) : (
          <AuthorizationRow authorization={item} onPress={() => onOpen(item.id)} />
        )
      }
      itemLayoutAnimation={LinearTransition}
      refreshControl={<PullToRefresh refetch={list.refetch} />}
      ListHeaderComponent={list.failure && <SyncNotice failure={list.failure} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon="id-card-outline"
          title="No authorizations yet."
          message="Companies issue them to your work email."
        >
          <RefreshButton label="Check again" variant="secondary" refetch={list.refetch} />
        </EmptyState>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { marginTop: spacing.lg },
  title: { marginTop: spacing.lg + spacing.xs },
});
