import { Button } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { showErrorToast, showSuccessToast } from '../../lib/toasts';

const COOLDOWN_SECONDS = 30;

export function ResendCodeButton({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  useInterval(() => setRemainingSeconds((seconds) => Math.max(seconds - 1, 0)), 1000, {
    autoInvoke: true,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: onResend,
    onSuccess: () => {
      setRemainingSeconds(COOLDOWN_SECONDS);
      showSuccessToast('A new code is on its way');
    },
    onError: showErrorToast,
  });

  return (
    <Button
      variant="default"
      bg="transparent"
      disabled={remainingSeconds > 0}
      loading={isPending}
      onClick={() => mutate()}
    >
      Send a new code{remainingSeconds > 0 && ` in 0:${String(remainingSeconds).padStart(2, '0')}`}
    </Button>
  );
}
