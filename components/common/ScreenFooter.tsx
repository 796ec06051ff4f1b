import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';

/** The actions of a screen without a tab bar, above the bottom safe-area inset. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.lg);

  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
