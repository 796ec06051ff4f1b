import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { AppText, type AppTextProps } from './AppText';

export function SectionLabel({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText
      role="heading"
      size="caption"
      weight="semiBold"
      color="textSecondary"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
});
