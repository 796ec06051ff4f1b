import { Anchor, Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { CodeField } from '../../components/code/CodeField';
import { ResendCodeButton } from '../../components/code/ResendCodeButton';
import { CODE_LENGTH, useCodeForm } from '../../components/code/useCodeForm';
import { ErrorNotice } from '../../components/ErrorNotice';
import { AuthPage } from './AuthPage';
import type { CodeCredentials } from './authService';
import { PasswordField } from './PasswordField';
import type { CodeFlow } from './useCodeFlow';

interface CodeStepProps {
  flow: CodeFlow;
  submitLabel: string;
  /** Explains an email that contains no code. */
  hint?: string;
  /** Adds a required password field, whose value replaces the password of the email step. */
  passwordField?: { label: string; description: string };
  onSubmit: (credentials: CodeCredentials) => Promise<void>;
}

export function CodeStep({
  flow,
  submitLabel,
  hint = 'If this address has no account yet, our email says so.',
  passwordField,
  onSubmit,
}: CodeStepProps): ReactNode {
  const { email, password } = flow.form.values;
  const codeForm = useCodeForm({
    hasPasswordField: passwordField !== undefined,
    onSubmit: (values) =>
      onSubmit({ email, code: values.code, password: values.password || password }),
    onResend: flow.resendCode,
  });
  const { form, submission } = codeForm;

  return (
    <AuthPage
      title="Check your email"
      description={`Enter the ${CODE_LENGTH}-digit code we sent to ${email.trim()}.`}
      footer={
        <Anchor component="button" onClick={flow.changeEmail}>
          Go back
        </Anchor>
      }
    >
      <form onSubmit={submission.submit}>
        <Stack>
          <CodeField codeForm={codeForm} />
          {passwordField && (
            <PasswordField {...passwordField} {...form.getInputProps('password')} />
          )}
          <ErrorNotice error={submission.error} />
          <Button type="submit" loading={submission.isPending}>
            {submitLabel}
          </Button>
          <ResendCodeButton onResend={codeForm.resendCode} />
          <Text size="xs" c="dimmed" ta="center">
            No code? Check your spam folder. {hint}
          </Text>
        </Stack>
      </form>
    </AuthPage>
  );
}
