import { Button, ThemeIcon } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoAlertCircle, IoMailOutline } from 'react-icons/io5';
import type { Invitation } from '../../api/types';
import { Pill } from '../../components/Pill';
import { formatDate } from '../../lib/dates';
import { showErrorToast, showSuccessToast } from '../../lib/toasts';
import { cancelInvitation } from './adminService';
import { MemberRow } from './MemberRow';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: cancelInvitation,
    onSuccess: () => showSuccessToast('Invitation canceled'),
    onError: showErrorToast,
  });
  const hasEmailFailed = invitation.email_status === 'failed';

  return (
    <MemberRow
      avatar={
        <ThemeIcon size={38}>
          <IoMailOutline size={18} />
        </ThemeIcon>
      }
      title={
        <>
          {invitation.email}{' '}
          {hasEmailFailed && (
            <Pill tone="danger" icon={IoAlertCircle}>
              Email failed
            </Pill>
          )}
        </>
      }
      description={
        hasEmailFailed
          ? 'We couldn’t deliver the invitation. Check the address and invite them again.'
          : `Can accept until ${formatDate(invitation.expires_at)}`
      }
    >
      <Button
        variant="subtle"
        aria-label={`Cancel the invitation to ${invitation.email}`}
        loading={isPending}
        onClick={() => mutate(invitation.id)}
      >
        Cancel
      </Button>
    </MemberRow>
  );
}
