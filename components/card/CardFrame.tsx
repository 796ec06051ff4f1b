import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { palettes } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { ColorSchemeOverride } from '@/hooks/useTheme';

import { getCardWidth } from './cardLayout';

/** White in both themes, because scanners expect dark modules on a light background. */
export function CardFrame(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  const width = getCardWidth(useWindowDimensions().width);
  const isSmallScreen = useIsSmallScreen();

  return (
    <ColorSchemeOverride value="light">
      <View style={[styles.card, isSmallScreen && styles.compact, { width }]} {...viewProps} />
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: 'center',
    maxHeight: 640,
    gap: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: palettes.light.surface,
  },
  compact: { gap: spacing.sm, padding: spacing.md },
});
