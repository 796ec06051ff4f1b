import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radii, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onHeader',
  background = 'onHeaderTint',
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
  },
});
