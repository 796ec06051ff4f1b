import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { spacing, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useCountdown } from '@/hooks/auth/useCountdown';
import { useClearOnReconnect } from '@/hooks/common/useClearOnReconnect';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { showToast } from '@/lib/common/toast';

const RESEND_DELAY_SECONDS = 30;

type ResendCodeProps = { onResend: () => Promise<void> };

export function ResendCode({ onResend }: ResendCodeProps): ReactElement {
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => {
      restart();
      showToast('We sent a new code');
    },
  });
  useClearOnReconnect(resend.error, resend.reset);

  return (
    <View style={styles.container}>
      {remainingSeconds > 0 ? (
        <AppText size="small" color="textSecondary" align="center">
          Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
        </AppText>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          icon="refresh"
          isCompact
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
      {resend.isError && <Notice tone="danger" message={getErrorMessage(resend.error)} isAlert />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: spacing.sm, minHeight: TOUCH_TARGET_SIZE },
});
