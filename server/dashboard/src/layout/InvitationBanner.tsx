import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoMailUnreadOutline } from 'react-icons/io5';
import { Link, useMatch } from 'react-router';
import { useReceivedInvitations } from '../features/welcome/invitationService';
import { formatCount } from '../lib/counts';
import { Banner } from './Banner';

export function InvitationBanner({ hasCompany }: { hasCompany: boolean }): ReactNode {
  const { data: invitations = [] } = useReceivedInvitations();
  const listPath = hasCompany ? '/account' : '/welcome';
  const isListOpen = useMatch(listPath) !== null;
  if (invitations.length === 0 || isListOpen) return null;

  return (
    <Banner tone="primary" icon={IoMailUnreadOutline}>
      You have {formatCount(invitations.length, 'invitation')} to be an admin of{' '}
      {hasCompany ? 'another' : 'a'} company.{' '}
      <Anchor component={Link} to={listPath} c="inherit" underline="always">
        View
      </Anchor>
    </Banner>
  );
}
