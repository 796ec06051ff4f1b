import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { spacing } from '@/constants/spacing';
import type { UnapprovedCard } from '@/lib/authorization/photoApproval';

import { PHOTO_STATUS_CONTENTS } from './photoStatusContent';

type PhotoStatusLineProps = AppTextProps & { status: UnapprovedCard['photo_status'] };

/** Sits under a company's name, and says what that company has done about the user's photo. */
export function PhotoStatusLine({
  status,
  color,
  ...textProps
}: PhotoStatusLineProps): ReactElement {
  const { icon, tone, label } = PHOTO_STATUS_CONTENTS[status];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color ?? tone} />
      <AppText
        size="caption"
        weight="medium"
        color={color ?? tone}
        style={styles.label}
        {...textProps}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
