import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { CodeField } from '../../components/code/CodeField';
import { ResendCodeButton } from '../../components/code/ResendCodeButton';
import { CODE_LENGTH, useCodeForm } from '../../components/code/useCodeForm';
import { DialogForm } from '../../components/DialogForm';
import { showSuccessToast } from '../../lib/toasts';
import { requestCode, resetPassword } from '../auth/authService';
import { NEW_PASSWORD_FIELD, PasswordField } from '../auth/PasswordField';

export function PasswordForm({
  email,
  onSaved,
}: {
  email: string;
  onSaved: () => void;
}): ReactNode {
  const codeForm = useCodeForm({
    hasPasswordField: true,
    onSubmit: async (values) => {
      await resetPassword({ email, ...values });
      onSaved();
      showSuccessToast('Password saved. You’re signed out everywhere else.');
    },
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
