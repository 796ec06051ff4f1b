import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PublicIdText } from '@/components/common/PublicIdText';
import { spacing } from '@/constants/spacing';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { showToast } from '@/lib/common/toast';

export function PublicIdCard({ publicId }: { publicId: string }): ReactElement {
  const { device } = useDependencies();
  const isSmallScreen = useIsSmallScreen();

  function copyPublicId(): void {
    device.copyToClipboard(publicId);
    showToast('ID copied');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText size="small" color="textSecondary">
          Authorization ID
        </AppText>
        <PublicIdText publicId={publicId} size={isSmallScreen ? 'body' : 'subtitle'} />
      </View>
      <Button
        label="Copy"
        accessibilityLabel="Copy ID"
        icon={isSmallScreen ? undefined : 'copy-outline'}
        variant="secondary"
        isCompact
        onPress={copyPublicId}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { maxWidth: '100%' },
});
