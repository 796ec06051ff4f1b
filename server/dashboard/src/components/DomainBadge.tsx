import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoHelpCircleOutline, IoShieldCheckmark } from 'react-icons/io5';

interface DomainBadgeProps {
  domain: string | null;
  isConfirmed: boolean;
}

export function DomainBadge({ domain, isConfirmed }: DomainBadgeProps): ReactNode {
  return (
    <Group gap={6} wrap="nowrap" c={isConfirmed ? 'primary' : 'dimmed'}>
      {isConfirmed ? <IoShieldCheckmark size={16} /> : <IoHelpCircleOutline size={16} />}
      <Text fw={isConfirmed ? 500 : 400}>
        {domain ?? 'No website'}{' '}
        <Text span c="dimmed">
          ·&nbsp;{isConfirmed ? 'confirmed' : <>not&nbsp;confirmed</>}
        </Text>
      </Text>
    </Group>
  );
}
