import { Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  requestReauthenticationCode,
  verifyReauthenticationCode,
} from '../../api/reauthentication';
import { useUser } from '../../hooks/useUser';
import type { Tone } from '../../theme/colors';
import { DialogForm } from '../DialogForm';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { CODE_LENGTH, useCodeForm } from './useCodeForm';

interface ReauthenticationFormProps {
  submitLabel: string;
  tone?: Tone;
  /** Repeats the action that needed the code. */
  onVerified: () => unknown;
}

export function ReauthenticationForm({
  onVerified,
  ...props
}: ReauthenticationFormProps): ReactNode {
  const user = useUser();
  // A code is valid once, so a retry of a failed action does not send it again.
  const [verifiedCode, setVerifiedCode] = useState<string>();
  const codeForm = useCodeForm({
    onSubmit: async ({ code }) => {
      if (code !== verifiedCode) await verifyReauthenticationCode(code);
      setVerifiedCode(code);
      await onVerified();
    },
    onResend: requestReauthenticationCode,
  });

  return (
    <DialogForm submission={codeForm.submission} {...props}>
      <Text c="dimmed">
        To confirm it’s you, enter the {CODE_LENGTH}-digit code we sent to {user?.email}.
      </Text>
      <CodeField codeForm={codeForm} />
      <ResendCodeButton onResend={codeForm.resendCode} />
    </DialogForm>
  );
}
