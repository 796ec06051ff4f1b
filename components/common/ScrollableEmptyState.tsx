import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { EmptyState } from './EmptyState';

type ScrollableEmptyStateProps = ComponentProps<typeof EmptyState> &
  Pick<ScrollViewProps, 'contentContainerStyle'>;

export function ScrollableEmptyState({
  contentContainerStyle,
  ...emptyStateProps
}: ScrollableEmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
