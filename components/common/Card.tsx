import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };

  return <View style={[styles.card, themeStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
