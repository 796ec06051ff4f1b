import { Anchor, Button, Divider, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { IoKeypadOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmailField } from '../../components/EmailField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { validateRequired } from '../../lib/fieldMessages';
import { AuthPage } from './AuthPage';
import { signInWithPassword, type Credentials } from './authService';
import { PasswordField } from './PasswordField';
import { useAuthLinks } from './useAuthLinks';

export function SignInPage(): ReactNode {
  const { historyState, getLinkProps } = useAuthLinks();
  const form = useForm<Credentials>({
    initialValues: { email: historyState.email, password: '' },
    validate: { email: validateRequired, password: validateRequired },
  });
  const { submit, isPending, error } = useFormSubmission(form, signInWithPassword);
  const { email } = form.values;

  return (
    <AuthPage
      title="Welcome back"
      description="Sign in to manage your company."
      footer={
        <>
          New here?{' '}
          <Anchor component={Link} {...getLinkProps('/sign-up', email)}>
            Create an account
          </Anchor>
        </>
      }
    >
      <form onSubmit={submit}>
        <Stack>
          <EmailField autoComplete="username" autoFocus {...form.getInputProps('email')} />
          <PasswordField
            label="Password"
            autoComplete="current-password"
            {...form.getInputProps('password')}
          />
          <Anchor component={Link} ml="auto" {...getLinkProps('/reset-password', email)}>
            Forgot password?
          </Anchor>
          <ErrorNotice error={error} />
          <Button type="submit" loading={isPending}>
            Sign in
          </Button>
          <Divider label="or" />
          <Button
            component={Link}
            variant="default"
            leftSection={<IoKeypadOutline />}
            {...getLinkProps('/sign-in/code', email)}
          >
            Email me a code
          </Button>
        </Stack>
      </form>
    </AuthPage>
  );
}
