import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BackdropScreen } from '@/components/common/BackdropScreen';
import { IconButton } from '@/components/common/IconButton';
import { Logo } from '@/components/common/Logo';
import { CONTROL_HEIGHT, radii, spacing, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { useTheme } from '@/hooks/common/useTheme';

// Keeps the focused field's message and the control after it above the keyboard.
const KEYBOARD_OFFSET = 3 * CONTROL_HEIGHT;

type FormScreenProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  onBack?: () => void;
  footer?: ReactNode;
}>;

export function FormScreen({
  title,
  subtitle,
  onBack,
  footer,
  children,
}: FormScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const gutter = isSmallScreen ? spacing.lg : spacing.xl;
  const sheetStyle = {
    backgroundColor: colors.surface,
    paddingHorizontal: gutter,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <BackdropScreen style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          style={[styles.header, { paddingHorizontal: gutter, paddingBottom: gutter, gap: gutter }]}
        >
          <View style={styles.toolbar}>
            {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
            <Logo />
          </View>
          <View style={styles.titles}>
            <AppText
              role="heading"
              size={isSmallScreen ? 'title' : 'display'}
              weight="bold"
              color="onHeader"
            >
              {title}
            </AppText>
            <AppText size={isSmallScreen ? 'small' : 'body'} color="onHeaderSecondary">
              {subtitle}
            </AppText>
          </View>
        </View>
        <View style={[styles.sheet, sheetStyle]}>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAwareScrollView>
    </BackdropScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingTop: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
  },
  titles: { gap: spacing.xs },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  footer: { marginTop: 'auto' },
});
