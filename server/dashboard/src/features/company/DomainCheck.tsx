import { Button, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { showSuccessToast } from '../../lib/toasts';
import { verifyDomain } from './companyService';

export function DomainCheck(): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: verifyDomain,
    onSuccess: () => showSuccessToast('Your website is confirmed'),
  });
  return (
    <Stack gap="sm">
      Most records appear within a few minutes.
      <ErrorNotice error={error} />
      <Button mr="auto" loading={isPending} onClick={() => mutate()}>
        Check now
      </Button>
    </Stack>
  );
}
