import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { DividedScrollView } from '@/components/common/DividedScrollView';
import { Gradient } from '@/components/common/Gradient';
import { IconButton } from '@/components/common/IconButton';
import type { ColorName, GradientName } from '@/constants/colors';
import { MAX_FIXED_FONT_SCALE } from '@/constants/fonts';
import { radii, spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { useTheme } from '@/hooks/common/useTheme';

type ResultLayoutProps = {
  gradient: GradientName;
  emblem: ReactNode;
  title: string;
  summary: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

type SummaryTextProps = { gradient: GradientName; children: string };

function getTextColor(gradient: GradientName): ColorName {
  return gradient === 'amber' ? 'onAmber' : 'onHeader';
}

/** The line under the title of a `ResultLayout`. */
export function SummaryText({ gradient, children }: SummaryTextProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <AppText
      size={isSmallScreen ? 'small' : 'body'}
      weight="medium"
      color={getTextColor(gradient)}
      align={isSmallScreen ? 'left' : 'center'}
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

/** A fixed header, so that the status stays in view, above the scrolling `children`. */
export function ResultLayout({
  gradient,
  emblem,
  title,
  summary,
  onClose,
  children,
}: ResultLayoutProps): ReactElement {
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const top = useSafeAreaInsets().top + spacing.sm;
  const color = getTextColor(gradient);

  return (
    <>
      <Gradient name={gradient} style={[styles.header, { paddingTop: top }]}>
        <View style={isSmallScreen ? styles.statusRow : styles.statusColumn}>
          {emblem}
          <AppText
            role="heading"
            size={isSmallScreen ? 'title' : 'display'}
            weight="bold"
            color={color}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        <View style={[styles.summary, { alignItems: isSmallScreen ? 'flex-start' : 'center' }]}>
          {summary}
        </View>
        <View style={[styles.closeButton, { top, [isSmallScreen ? 'right' : 'left']: spacing.lg }]}>
          <IconButton icon="close" label="Close" color={color} onPress={onClose} />
        </View>
      </Gradient>
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <DividedScrollView contentContainerStyle={styles.content}>{children}</DividedScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: radii.sheet + spacing.md },
  statusColumn: { alignItems: 'center', gap: 2 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  summary: { gap: spacing.xs },
  closeButton: { position: 'absolute' },
  sheet: {
    flex: 1,
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: 0 },
});
