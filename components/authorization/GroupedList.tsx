import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/spacing';
import type { AuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import { useHeldRowIds } from '@/hooks/authorization/useHeldRowIds';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';

import { AuthorizationRow } from './AuthorizationRow';
import { PullToRefresh } from './PullToRefresh';
import { RefreshButton } from './RefreshButton';
import { SyncNotice } from './SyncNotice';

// GET /authorizations leaves out the older ones.
const MAX_PAST_COUNT = 100;

type GroupedListProps = { list: AuthorizationList; onOpen: (authorizationId: string) => void };

/** A string is a group's title. In one flat list, a row can animate from one group to another. */
type ListItem = string | RepresentativeAuthorization;

export function GroupedList({ list, onOpen }: GroupedListProps): ReactElement {
  const heldIds = useHeldRowIds(list.authorizations);
  const { pending, active, past } = groupAuthorizations(list.authorizations, heldIds);
  const items = Object.entries({ Pending: pending, Active: active, Past: past }).flatMap(
    ([title, rows]): ListItem[] => (rows.length > 0 ? [title, ...rows] : []),
  );
  // A repeated tap still lands on another row if a sheet, a notice or the answered row disappears.
  const isAcceptDisabled = heldIds.length > 0;

  return (
    <Animated.FlatList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel style={styles.title}>{item}</SectionLabel>
        ) : (
          <AuthorizationRow
            authorization={item}
            isHeld={heldIds.includes(item.id)}
            isAcceptDisabled={isAcceptDisabled}
            onPress={() => onOpen(item.id)}
          />
        )
      }
      itemLayoutAnimation={LinearTransition}
      refreshControl={<PullToRefresh refetch={list.refetch} />}
      ListHeaderComponent={
        list.failure && <SyncNotice failure={list.failure} savedAt={list.savedAt} />
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        past.length >= MAX_PAST_COUNT ? (
          <AppText size="small" color="textSecondary" align="center" style={styles.footer}>
            Only your most recent past authorizations are listed.
          </AppText>
        ) : null
      }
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
  footer: { marginTop: spacing.lg },
  title: { marginTop: spacing.lg + spacing.xs },
});
