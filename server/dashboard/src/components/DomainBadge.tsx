import { Center, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoHelpCircleOutline, IoShieldCheckmark } from 'react-icons/io5';

interface DomainBadgeProps {
  domain: string | null;
  isConfirmed: boolean;
}

export function DomainBadge({ domain, isConfirmed }: DomainBadgeProps): ReactNode {
  if (!domain) return <Text c="dimmed">No website given</Text>;

  const Icon = isConfirmed ? IoShieldCheckmark : IoHelpCircleOutline;
  return (
    <Group gap={6} wrap="nowrap" align="flex-start" c={isConfirmed ? 'primary' : 'dimmed'}>
      <Center h="1lh">
        <Icon size={16} />
      </Center>
      <Text fw={isConfirmed ? 500 : 400}>
        {domain}
        <Text span c="dimmed">
          &nbsp;· {isConfirmed ? 'confirmed' : <>not&nbsp;confirmed</>}
        </Text>
      </Text>
    </Group>
  );
}
