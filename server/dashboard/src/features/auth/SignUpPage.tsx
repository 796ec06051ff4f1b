import type { ReactNode } from 'react';
import { confirmEmail, signUp } from './authService';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { PasswordField } from './PasswordField';
import { useCodeFlow } from './useCodeFlow';

const REPEATED_PASSWORD_FIELD = {
  label: 'Password',
  description: 'Enter your password again. We didn’t keep it when the page reloaded.',
};

export function SignUpPage(): ReactNode {
  const flow = useCodeFlow(signUp);
  if (flow.isCodeSent) {
    return (
      <CodeStep
        flow={flow}
        submitLabel="Confirm email"
        hint="If you already have an account, our email says so. Go back and sign in."
        passwordField={flow.isPasswordMissing ? REPEATED_PASSWORD_FIELD : undefined}
        onSubmit={confirmEmail}
      />
    );
  }
  return (
    <EmailStep
      flow={flow}
      title="Create your account"
      description="Then set up your company, or join one that invited you."
      submitLabel="Create account"
    >
      <PasswordField
        label="Password (optional)"
        description="At least 8 characters. Without one, you sign in with emailed codes."
        {...flow.form.getInputProps('password')}
      />
    </EmailStep>
  );
}
