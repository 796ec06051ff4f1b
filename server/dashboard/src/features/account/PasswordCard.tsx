import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoKeyOutline } from 'react-icons/io5';
import { Dialog } from '../../components/Dialog';
import { SectionCard } from '../../components/SectionCard';
import { showErrorToast } from '../../lib/toasts';
import { requestCode } from '../auth/authService';
import { PasswordForm } from './PasswordForm';

export function PasswordCard({ email }: { email: string }): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  const { mutate, isPending } = useMutation({
    mutationFn: requestCode,
    onSuccess: open,
    onError: showErrorToast,
  });

  return (
    <>
      <SectionCard
        title="Password"
        description="Set or change it with an emailed code. This signs you out everywhere else, including on a lost phone."
        aside={
          <Button variant="default" loading={isPending} onClick={() => mutate({ email })}>
            Set a new password
          </Button>
        }
      />
      <Dialog isOpen={isOpen} onClose={close} title="Set a new password" icon={IoKeyOutline}>
        <PasswordForm email={email} onSaved={close} />
      </Dialog>
    </>
  );
}
