import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/constants/spacing';

const ROW_COUNT = 3;

export function ListSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your authorizations"
      style={styles.list}
    >
      <Skeleton width={72} height={16} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.text}>
            <Skeleton width="85%" height={16} />
            <Skeleton width="55%" height={12} />
          </View>
          <Skeleton width={72} height={24} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
