import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { CodeField } from '../../components/code/CodeField';
import { ResendCodeButton } from '../../components/code/ResendCodeButton';
import { CODE_LENGTH, useCodeForm } from '../../components/code/useCodeForm';
import { DialogForm } from '../../components/DialogForm';
import { showSuccessToast, showWarningToast } from '../../lib/toasts';
import { requestCode, resetPassword, type CodeCredentials } from '../auth/authService';
import { NEW_PASSWORD_FIELD, PasswordField } from '../auth/PasswordField';

async function savePassword(credentials: CodeCredentials): Promise<void> {
  try {
    await resetPassword(credentials);
    showSuccessToast('Password saved. You’re signed out everywhere else.');
  } catch (error) {
    // A saved password has ended this session too, and only a toast outlasts the sign-out.
    if (hasErrorCode(error, 'unknown_outcome')) {
      showWarningToast('If you get signed out now, sign in with your new password.');
    }
    throw error;
  }
}

export function PasswordForm({
  email,
  onSaved,
}: {
  email: string;
  onSaved: () => void;
}): ReactNode {
  const codeForm = useCodeForm({
    hasPasswordField: true,
    onSubmit: (values) => savePassword({ email, ...values }).then(onSaved),
    onResend: () => requestCode({ email }),
  });

  return (
    <DialogForm submission={codeForm.submission} submitLabel="Save password">
      <Text c="dimmed">
        Enter the {CODE_LENGTH}-digit code we sent to {email}.
      </Text>
      {/* Tells a password manager which account to update. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <CodeField codeForm={codeForm} />
      <PasswordField {...NEW_PASSWORD_FIELD} {...codeForm.form.getInputProps('password')} />
      <ResendCodeButton onResend={codeForm.resendCode} />
    </DialogForm>
  );
}
