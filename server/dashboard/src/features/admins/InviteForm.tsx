import { Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoPersonAddOutline } from 'react-icons/io5';
import { runOrRequestCode } from '../../api/reauthentication';
import { ReauthenticationForm } from '../../components/code/ReauthenticationForm';
import { Dialog } from '../../components/Dialog';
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
  const [isCodeDialogOpen, codeDialog] = useDisclosure();

  async function sendInvitation(email: string): Promise<void> {
    await inviteAdmin(email);
    // The field may already hold the next address.
    if (form.getValues().email === email) form.reset();
    showSuccessToast('The invitation is on its way');
  }

  const { submit, isPending, error } = useFormSubmission(form, ({ email }) =>
    runOrRequestCode(() => sendInvitation(email), codeDialog.open),
  );

  return (
    <>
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
      <Dialog
        isOpen={isCodeDialogOpen}
        onClose={codeDialog.close}
        title="Invite this admin?"
        subtitle={form.values.email}
        icon={IoPersonAddOutline}
      >
        <ReauthenticationForm
          submitLabel="Send invitation"
          onVerified={() => {
            codeDialog.close();
            submit();
          }}
        />
      </Dialog>
    </>
  );
}
