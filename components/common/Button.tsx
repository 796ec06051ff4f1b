import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, radii, spacing, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_LABEL_FONT_SCALE = 1.5;

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'transparent', content: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', content: 'primary' },
  danger: { background: 'danger', border: 'transparent', content: 'onPrimary' },
  text: { background: 'transparent', border: 'transparent', content: 'primary' },
  white: { background: 'white', border: 'transparent', content: 'navy' },
  translucent: { background: 'onHeaderTint', border: 'transparent', content: 'onHeader' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, content } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.invisible]}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
        <AppText
          size={isCompact ? 'small' : 'body'}
          weight="semiBold"
          color={content}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
  },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  invisible: { opacity: 0 },
});
