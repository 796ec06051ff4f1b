import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Authorization } from '../../../api/types';
import { useCompany } from '../../../hooks/useCompany';
import { useResendEmail } from '../useResendEmail';

export function EmailStatus({ authorization }: { authorization: Authorization }): ReactNode {
  const { effective_status, email_status, rep_name } = authorization;
  const { suspension } = useCompany();
  const { resend, isPending } = useResendEmail(authorization);
  if (effective_status !== 'pending' || email_status === 'sent') return null;

  return (
    <Text size="xs">
      <Text span inherit mr={4} c={email_status === 'failed' ? 'danger' : 'dimmed'}>
        email {email_status}
      </Text>{' '}
      {!suspension && (
        <Anchor
          component="button"
          size="xs"
          aria-label={`Resend email to ${rep_name}`}
          disabled={isPending}
          onClick={resend}
        >
          {isPending ? 'Sending…' : 'Resend'}
        </Anchor>
      )}
    </Text>
  );
}
