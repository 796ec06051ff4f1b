import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Tone } from '@/constants/colors';
import { CONTROL_HEIGHT, spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { ColorSchemeOverride, useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

// A toast clears the tab bar or a footer's button. At the top it would cover Back.
const BOTTOM_BAR_HEIGHT = CONTROL_HEIGHT + spacing.xl;

type ToastCardProps = { icon: IconName; tone: Tone; text1?: string; isVisible: boolean };

function ToastCard({ icon, tone, text1, isVisible }: ToastCardProps): ReactElement | null {
  useAnnouncement(isVisible ? text1 : undefined);

  if (!text1) return null;
  return (
    <Card aria-hidden={!isVisible} style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={36} />
      <AppText size="small" weight="medium" style={styles.message}>
        {text1}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard icon="checkmark" tone="primary" {...toast} />,
  error: (toast) => <ToastCard icon="alert" tone="danger" {...toast} />,
};

/** Renders the `text1` of each `Toast.show` call. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = Math.max(insets.bottom + BOTTOM_BAR_HEIGHT, keyboardHeight) + spacing.sm;

  return (
    // The opposite colour scheme sets a toast apart from the cards that it covers.
    <ColorSchemeOverride value={isDark ? 'light' : 'dark'}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
  },
  message: { flex: 1 },
});
