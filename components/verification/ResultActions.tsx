import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import type { EffectiveStatus } from '@/lib/api/types';

type ResultActionsProps = {
  status: EffectiveStatus;
  onRetry: () => void;
  onVerifyAnother: () => void;
};

export function ResultActions({
  status,
  onRetry,
  onVerifyAnother,
}: ResultActionsProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  if (status !== 'pending') {
    return <Button label="Verify another" icon="scan-outline" onPress={onVerifyAnother} />;
  }
  return (
    <View style={styles.row}>
      <Button
        label="Verify another"
        variant="secondary"
        isCompact={isSmallScreen}
        onPress={onVerifyAnother}
        style={styles.button}
      />
      <Button
        label="Check again"
        isCompact={isSmallScreen}
        onPress={onRetry}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1 },
});
