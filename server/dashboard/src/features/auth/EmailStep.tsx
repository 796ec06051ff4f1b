import { Anchor, Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { EmailField } from '../../components/EmailField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { AuthPage } from './AuthPage';
import { useAuthLinks } from './useAuthLinks';
import type { CodeFlow } from './useCodeFlow';

interface EmailStepProps {
  flow: CodeFlow;
  title: string;
  description: string;
  submitLabel: string;
  children?: ReactNode;
}

export function EmailStep({
  flow,
  title,
  description,
  submitLabel,
  children,
}: EmailStepProps): ReactNode {
  const { form, sendCode } = flow;
  const { submit, isPending, error } = useFormSubmission(form, sendCode);
  const { getLinkProps } = useAuthLinks();

  return (
    <AuthPage
      title={title}
      description={description}
      footer={
        <Anchor component={Link} {...getLinkProps('/sign-in', form.values.email)}>
          Back to sign in
        </Anchor>
      }
    >
      <form onSubmit={submit}>
        <Stack>
          <EmailField autoComplete="username" autoFocus {...form.getInputProps('email')} />
          {children}
          <ErrorNotice error={error} />
          <Button type="submit" mt="xs" loading={isPending}>
            {submitLabel}
          </Button>
        </Stack>
      </form>
    </AuthPage>
  );
}
