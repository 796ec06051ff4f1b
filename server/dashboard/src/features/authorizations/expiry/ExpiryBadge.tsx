import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoHourglassOutline } from 'react-icons/io5';
import type { Authorization } from '../../../api/types';
import { formatTimeLeft } from './expiry';

export function ExpiryBadge({ authorization }: { authorization: Authorization }): ReactNode {
  if (!authorization.expires_soon || !authorization.expires_at) return null;
  return (
    <Group gap={3} wrap="nowrap" c="warning">
      <IoHourglassOutline size={13} />
      <Text size="xs" fw={500}>
        Expires {formatTimeLeft(authorization.expires_at)}
      </Text>
    </Group>
  );
}
