import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { PRESSED_OPACITY, spacing } from '@/constants/spacing';

import { IconTile } from './IconTile';

type MenuRowProps = { icon: IconName; label: string; isDestructive?: boolean; onPress: () => void };

export function MenuRow({
  icon,
  label,
  isDestructive = false,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <AppText weight="medium" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
