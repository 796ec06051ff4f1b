import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Gradient } from '@/components/common/Gradient';
import { spacing } from '@/constants/spacing';

type FatalErrorScreenProps = PropsWithChildren<{ title: string; message: string }>;

export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  return (
    <Gradient style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="construct-outline" titleSize="title" isOnGradient {...props} />
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: spacing.xxxl },
});
