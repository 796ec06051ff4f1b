import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { spacing } from '@/constants/spacing';

import { IconTile } from './IconTile';

type MenuRowProps = {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** Opens a page in the browser. */
  isLink?: boolean;
  onPress: () => void;
};

export function MenuRow({
  icon,
  label,
  isDestructive = false,
  isLink = false,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <AppPressable
      role={isLink ? 'link' : 'button'}
      aria-label={label}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <AppText weight="medium" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </AppText>
      <Icon name={isLink ? 'open-outline' : 'chevron-forward'} color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1 },
});
