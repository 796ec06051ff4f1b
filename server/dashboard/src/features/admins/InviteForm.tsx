import { Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { EmailField } from '../../components/EmailField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { validateRequired } from '../../lib/fieldMessages';
import { showSuccessToast } from '../../lib/toasts';
import { inviteAdmin } from './adminService';
import classes from './InviteForm.module.css';

export function InviteForm(): ReactNode {
  const form = useForm<{ email: string }>({
    initialValues: { email: '' },
    validate: { email: validateRequired },
  });
  const { submit, isPending, error } = useFormSubmission(form, async ({ email }) => {
    await inviteAdmin(email);
    form.reset();
    showSuccessToast('The invitation is on its way');
  });

  return (
    <form onSubmit={submit}>
      <Stack gap="sm">
        <div className={classes.fields}>
          <EmailField {...form.getInputProps('email')} />
          <Button type="submit" loading={isPending}>
            Send invitation
          </Button>
        </div>
        <ErrorNotice error={error} />
      </Stack>
    </form>
  );
}
