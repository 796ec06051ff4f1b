import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';

type ResultActionsProps = {
  /** The variant of the Verify another button. */
  variant: 'primary' | 'secondary';
  onVerifyAnother: () => void;
  /** Omitted when there is no authorization to report. */
  onReport?: () => void;
};

export function ResultActions({
  variant,
  onVerifyAnother,
  onReport,
}: ResultActionsProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <View style={styles.row}>
      {onReport && (
        <Button
          label="Report"
          accessibilityLabel="Report this visit"
          icon="flag-outline"
          variant="secondary"
          isCompact={isSmallScreen}
          onPress={onReport}
          style={styles.button}
        />
      )}
      <Button
        label="Verify another"
        icon="scan-outline"
        variant={variant}
        isCompact={isSmallScreen}
        onPress={onVerifyAnother}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1 },
});
