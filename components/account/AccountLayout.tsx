import Constants from 'expo-constants';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BackdropScreen } from '@/components/common/BackdropScreen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { spacing } from '@/constants/spacing';
import { ColorSchemeOverride, useTheme } from '@/hooks/common/useTheme';

type AccountLayoutProps = PropsWithChildren<{ header: ReactNode }>;

export function AccountLayout({ header, children }: AccountLayoutProps): ReactElement {
  const { colors } = useTheme();

  return (
    <BackdropScreen>
      <ScreenHeader title="Account" isTransparent />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        {/* The dark palette's tints would disappear against the navy background. */}
        <ColorSchemeOverride value="light">
          <View style={styles.header}>{header}</View>
        </ColorSchemeOverride>
        <View style={[styles.content, { backgroundColor: colors.background }]}>
          {children}
          <AppText size="caption" color="textSecondary" align="center">
            Sentby {Constants.expoConfig?.version}
          </AppText>
        </View>
      </ScrollView>
    </BackdropScreen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.lg + spacing.xs, paddingBottom: spacing.xl },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
