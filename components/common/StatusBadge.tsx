import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/spacing';
import { statusAppearances } from '@/constants/statuses';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

type StatusBadgeProps = { status: keyof typeof statusAppearances };

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = statusAppearances[status];

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={14} color={tone} />
      <AppText size="caption" weight="semiBold" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
