import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

export function CardIllustration(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.illustration}>
      <View
        style={[StyleSheet.absoluteFill, styles.backCard, { backgroundColor: colors.accent }]}
      />
      <View style={[styles.card, { backgroundColor: colors.white }]}>
        <View style={styles.holder}>
          <IconCircle icon="person" size={26} />
          <View style={styles.lines}>
            <View style={[styles.line, { backgroundColor: colors.navy }]} />
            <View
              style={[styles.line, { backgroundColor: colors.onHeaderSecondary, width: '60%' }]}
            />
          </View>
        </View>
        <Icon name="qr-code" size={64} color="navy" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { margin: spacing.sm },
  backCard: { borderRadius: radii.tile, transform: [{ rotate: '-8deg' }] },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    width: 88,
    padding: 10,
    borderRadius: radii.tile,
    transform: [{ rotate: '5deg' }],
  },
  holder: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 6 },
  lines: { flex: 1, gap: spacing.xs },
  line: { height: 4, borderRadius: radii.pill },
});
