import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { statusAppearances } from '@/constants/statuses';
import { useTheme } from '@/hooks/common/useTheme';
import type { EffectiveStatus } from '@/lib/api/types';

/** Replaces a row's `AnswerButtons` at the same height, so that the rows below do not move. */
export function AnswerOutcome({ status }: { status: EffectiveStatus }): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = statusAppearances[status];

  return (
    <View style={[styles.outcome, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <AppText size="small" weight="semiBold" color={tone}>
        {status === 'active' ? 'Accepted' : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: radii.sheet,
  },
});
