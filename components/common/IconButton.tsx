import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { PRESSED_OPACITY, radii, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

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
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[background] },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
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
  pressed: { opacity: PRESSED_OPACITY },
});
