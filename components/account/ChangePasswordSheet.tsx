import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { useRequestPasswordCode } from '@/hooks/account/useAccountActions';
import { getErrorMessage } from '@/lib/api/errorMessages';

type ChangePasswordSheetProps = {
  email: string;
  isVisible: boolean;
  onCodeSent: () => void;
  onClose: () => void;
};

export function ChangePasswordSheet({
  email,
  isVisible,
  onCodeSent,
  onClose,
}: ChangePasswordSheetProps): ReactElement {
  const codeRequest = useRequestPasswordCode(email);

  function closeSheet(): void {
    codeRequest.reset();
    onClose();
  }

  function continueToCode(): void {
    closeSheet();
    onCodeSent();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      tone="primary"
      icon="key-outline"
      title="Set a new password"
      message={`We’ll email a code to ${email}. Saving a new password signs out your other devices, including a lost phone.`}
      confirmLabel="Email me a code"
      isLoading={codeRequest.isPending}
      error={codeRequest.isError ? getErrorMessage(codeRequest.error) : undefined}
      onConfirm={() => codeRequest.mutate(undefined, { onSuccess: continueToCode })}
      onClose={closeSheet}
    />
  );
}
