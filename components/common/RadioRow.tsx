import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

type RadioRowProps = {
  label: string;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function RadioRow({ label, isChecked, isDisabled, onPress }: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const themeStyle = isChecked
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.border };

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, themeStyle]}
    >
      <Icon
        name={isChecked ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isChecked ? 'primary' : 'inputBorder'}
      />
      <AppText size="small" weight="medium" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  label: { flex: 1 },
});
