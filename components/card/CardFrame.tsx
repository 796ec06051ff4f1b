import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palettes } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { ColorSchemeOverride } from '@/hooks/common/useTheme';

import { getCardWidth } from './cardLayout';

type CardFrameProps = { header: ReactNode; children: ReactNode };

/** White in both themes, because scanners expect dark modules on a light background. */
export function CardFrame({ header, children }: CardFrameProps): ReactElement {
  const width = getCardWidth(useWindowDimensions().width);
  const paddingStyle = useIsSmallScreen() ? styles.compactPadding : styles.padding;

  return (
    <ColorSchemeOverride value="light">
      <View style={[styles.card, { width }]}>
        <View style={[styles.header, paddingStyle]}>{header}</View>
        <View style={[styles.body, paddingStyle]}>{children}</View>
      </View>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: 'center',
    maxHeight: 660,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: palettes.light.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderColor: palettes.light.border,
    backgroundColor: palettes.light.background,
  },
  body: { flex: 1 },
  padding: { paddingHorizontal: spacing.lg + spacing.xs, paddingVertical: spacing.lg },
  compactPadding: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
