import { Box, Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoLockClosedOutline, IoLogOutOutline } from 'react-icons/io5';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PersonAvatar } from '../../components/PersonAvatar';
import { PrivacyLink } from '../../components/PrivacyLink';
import { useOptionalCompany } from '../../hooks/useCompany';
import { useUser } from '../../hooks/useUser';
import { showErrorToast } from '../../lib/toasts';
import { signOut } from '../auth/authService';
import { InvitationCard } from '../welcome/InvitationCard';
import { useReceivedInvitations } from '../welcome/invitationService';
import { DailySummaryCard } from './DailySummaryCard';
import { DeleteAccountCard } from './DeleteAccountCard';
import { PasswordCard } from './PasswordCard';

export function AccountPage(): ReactNode {
  const user = useUser();
  const company = useOptionalCompany();
  const { data: invitations = [] } = useReceivedInvitations();
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onError: showErrorToast });
  if (!user) return null;
  const name = user.display_name ?? user.email;

  return (
    <Page title="Account" subtitle="The same account works in the Sentby app" width="narrow">
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} currentCompany={company} />
      ))}
      <Card>
        <Group>
          <PersonAvatar name={name} photoUrl={user.photo_url} size={56} />
          <Box flex="1 1 12rem">
            <Text size="md" fw={600}>
              {name}
            </Text>
            {user.display_name && <Text c="dimmed">{user.email}</Text>}
          </Box>
          <Button
            variant="default"
            leftSection={<IoLogOutOutline />}
            loading={isPending}
            onClick={() => mutate()}
          >
            Sign out
          </Button>
        </Group>
      </Card>
      <PasswordCard email={user.email} />
      {company && <DailySummaryCard />}
      <DeleteAccountCard />
      <Notice icon={IoLockClosedOutline}>
        Sentby keeps only your name, email and photo. People who check an authorization never see an
        email address. <PrivacyLink underline="always">Read about privacy</PrivacyLink>
      </Notice>
    </Page>
  );
}
