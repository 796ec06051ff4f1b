import { Box, Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoLockClosedOutline, IoLogOutOutline } from 'react-icons/io5';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useUser } from '../../hooks/useUser';
import { showErrorToast } from '../../lib/toasts';
import { signOut } from '../auth/authService';
import { DeleteAccountCard } from './DeleteAccountCard';

export function AccountPage(): ReactNode {
  const user = useUser();
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onError: showErrorToast });
  if (!user) return null;
  const name = user.display_name ?? user.email;

  return (
    <Page title="Account" subtitle="The same account works in the Sentby app" width="narrow">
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
      <DeleteAccountCard />
      <Notice icon={IoLockClosedOutline}>
        Sentby keeps only your name, email and photo. People who check an authorization never see an
        email address.
      </Notice>
    </Page>
  );
}
