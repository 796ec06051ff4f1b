import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/common/Gradient';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import { spacing } from '@/constants/spacing';

type FatalErrorScreenProps = PropsWithChildren<{ title: string; message: string }>;

export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  return (
    <Gradient style={styles.screen}>
      <ScrollableEmptyState
        icon="construct-outline"
        titleSize="title"
        isOnGradient
        contentContainerStyle={styles.content}
        {...props}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingVertical: spacing.xxxl },
});
