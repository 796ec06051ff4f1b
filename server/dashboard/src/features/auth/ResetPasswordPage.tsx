import type { ReactNode } from 'react';
import { requestCode, resetPassword } from './authService';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NEW_PASSWORD_FIELD } from './PasswordField';
import { useCodeFlow } from './useCodeFlow';

export function ResetPasswordPage(): ReactNode {
  const flow = useCodeFlow(requestCode);
  if (flow.isCodeSent) {
    return (
      <CodeStep
        flow={flow}
        submitLabel="Set new password"
        passwordField={NEW_PASSWORD_FIELD}
        onSubmit={resetPassword}
      />
    );
  }
  return (
    <EmailStep
      flow={flow}
      title="Reset your password"
      description="We’ll email you a code to set a new one."
      submitLabel="Send code"
    />
  );
}
