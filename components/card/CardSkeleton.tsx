import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';

import { CardFrame } from './CardFrame';

export function CardSkeleton(): ReactElement {
  const qrSize = useIsSmallScreen() ? 150 : 220;

  return (
    <View accessible role="progressbar" aria-label="Loading your card" style={styles.container}>
      <CardFrame
        header={
          <>
            <Skeleton width={40} height={40} />
            <Skeleton width="50%" height={16} />
          </>
        }
      >
        <View style={styles.row}>
          <Skeleton width={72} height={72} />
          <Skeleton width="55%" height={24} />
        </View>
        <View style={styles.code}>
          <Skeleton width={qrSize} height={qrSize} />
          <Skeleton width={qrSize} height={24} />
        </View>
      </CardFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  code: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
