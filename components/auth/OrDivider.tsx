import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { spacing } from '@/constants/spacing';

export function OrDivider(): ReactElement {
  return (
    <View style={styles.row}>
      <Divider style={styles.line} />
      <AppText size="small" color="textSecondary">
        or
      </AppText>
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.xs },
  line: { flex: 1 },
});
