import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/constants/spacing';

import { useResultPhotoSize } from './RepresentativePhoto';
import { ResultLayout, SummaryText } from './ResultLayout';
import { StatusEmblem } from './StatusEmblem';

type CheckingViewProps = { publicId: string; onClose: () => void };

function SkeletonCard({ imageSize }: { imageSize: number }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={imageSize} height={imageSize} />
        <View style={styles.lines}>
          <Skeleton width="80%" height={18} />
          <Skeleton width="55%" height={14} />
        </View>
      </View>
      <Skeleton height={64} />
    </Card>
  );
}

export function CheckingView({ publicId, onClose }: CheckingViewProps): ReactElement {
  const photoSize = useResultPhotoSize();

  return (
    <ResultLayout
      gradient="navy"
      emblem={<StatusEmblem />}
      title="Checking…"
      summary={<SummaryText gradient="navy">{publicId}</SummaryText>}
      onClose={onClose}
    >
      <SkeletonCard imageSize={photoSize} />
      <SkeletonCard imageSize={44} />
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
