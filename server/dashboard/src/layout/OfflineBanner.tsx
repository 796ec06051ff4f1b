import { Group, Text } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';

export function OfflineBanner(): ReactNode {
  const { online } = useNetwork();
  if (online) return null;
  return (
    <Group
      role="status"
      justify="center"
      wrap="nowrap"
      gap="xs"
      p="sm"
      bg="primary"
      c="var(--color-on-primary)"
    >
      <IoCloudOfflineOutline />
      <Text fw={500}>You’re offline. Changes can’t be saved until you reconnect.</Text>
    </Group>
  );
}
