import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoMailOutline } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { useCompany } from '../../../hooks/useCompany';
import { useResendEmail } from '../useResendEmail';

const MESSAGES: Record<Authorization['email_status'], string> = {
  sent: 'We’ve emailed them. This becomes active when they accept it in the app.',
  pending: 'Email pending. We’ll keep trying until it’s sent.',
  failed: 'Email failed. If the address is wrong, revoke this and issue it again.',
};

export function PendingNotice({ authorization }: { authorization: Authorization }): ReactNode {
  const { suspension } = useCompany();
  const { resend, isPending } = useResendEmail(authorization);
  const tone = authorization.email_status === 'failed' ? 'danger' : 'warning';
  return (
    <Notice tone={tone} icon={IoMailOutline}>
      <div>{MESSAGES[authorization.email_status]}</div>
      {!suspension && (
        <Button
          size="xs"
          variant="outline"
          color={tone}
          mt="xs"
          loading={isPending}
          onClick={resend}
        >
          Resend email
        </Button>
      )}
    </Notice>
  );
}
