import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';

type DetailRowProps = { label: string; value: string; isCompact?: boolean };

/** A label and its value. A value that does not fit beside the label wraps under it. */
export function DetailRow({ label, value, isCompact = false }: DetailRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, { paddingVertical: isCompact ? spacing.xs : spacing.md }]}>
      <AppText size="small" color="textSecondary">
        {label}
      </AppText>
      <AppText size="small" weight="medium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { maxWidth: '100%' },
});
