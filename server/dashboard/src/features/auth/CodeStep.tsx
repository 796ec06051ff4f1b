import { Anchor, Button, Stack, Text, TextInput } from '@mantine/core';
import { hasLength, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { validateRequired } from '../../lib/fieldMessages';
import { AuthPage } from './AuthPage';
import type { CodeCredentials } from './authService';
import classes from './CodeStep.module.css';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import type { CodeFlow } from './useCodeFlow';

const CODE_LENGTH = 6;

interface CodeStepProps {
  flow: CodeFlow;
  submitLabel: string;
  /** Explains an email that contains no code. */
  hint?: string;
  hasPasswordField?: boolean;
  onSubmit: (credentials: CodeCredentials) => Promise<void>;
}

export function CodeStep({
  flow,
  submitLabel,
  hint = 'If this address has no account yet, our email says so.',
  hasPasswordField = false,
  onSubmit,
}: CodeStepProps): ReactNode {
  const form = useForm<CodeCredentials>({
    initialValues: { ...flow.form.values, code: '' },
    validate: {
      code: hasLength(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits.`),
      password: hasPasswordField ? validateRequired : undefined,
    },
  });
  const { submit, isPending, error } = useFormSubmission(form, onSubmit);

  function changeCode(text: string): void {
    const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    form.setFieldValue('code', code);
    if (code.length === CODE_LENGTH && !hasPasswordField) submit();
  }

  return (
    <AuthPage
      title="Check your email"
      description={`Enter the ${CODE_LENGTH}-digit code we sent to ${form.values.email.trim()}.`}
      footer={
        <Anchor component="button" onClick={flow.changeEmail}>
          Go back
        </Anchor>
      }
    >
      <form onSubmit={submit}>
        <Stack>
          <TextInput
            label="Code"
            description="The code works for 10 minutes."
            placeholder={'•'.repeat(CODE_LENGTH)}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            classNames={{ input: classes.codeInput }}
            {...form.getInputProps('code')}
            onChange={(event) => changeCode(event.currentTarget.value)}
          />
          {hasPasswordField && (
            <PasswordField
              label="New password"
              description="At least 8 characters. You’ll be signed out everywhere else."
              {...form.getInputProps('password')}
            />
          )}
          <ErrorNotice error={error} />
          <Button type="submit" loading={isPending}>
            {submitLabel}
          </Button>
          <ResendCodeButton onResend={flow.sendCode} />
          <Text size="xs" c="dimmed" ta="center">
            No code? Check your spam folder. {hint}
          </Text>
        </Stack>
      </form>
    </AuthPage>
  );
}
