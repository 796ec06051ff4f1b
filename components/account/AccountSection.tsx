import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/common/ListCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/spacing';

type AccountSectionProps = PropsWithChildren<{ title: string }>;

export function AccountSection({ title, children }: AccountSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
