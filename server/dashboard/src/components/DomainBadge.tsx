import { Center, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoHelpCircleOutline, IoShieldCheckmark } from 'react-icons/io5';
import { RESULT_LABELS } from '../../../shared/resultWording';

interface DomainBadgeProps {
  domain: string | null;
  isConfirmed: boolean;
}

export function DomainBadge({ domain, isConfirmed }: DomainBadgeProps): ReactNode {
  if (!domain) return <Text c="dimmed">{RESULT_LABELS.noWebsite}</Text>;

  const Icon = isConfirmed ? IoShieldCheckmark : IoHelpCircleOutline;
  return (
    <Group gap={6} wrap="nowrap" align="flex-start" c={isConfirmed ? 'primary' : 'dimmed'}>
      <Center h="1lh">
        <Icon size={16} />
      </Center>
      <Text fw={isConfirmed ? 500 : 400}>
        {domain}
        <Text span c="dimmed" textWrap="nowrap">
          &nbsp;· {isConfirmed ? RESULT_LABELS.domainConfirmed : RESULT_LABELS.domainNotConfirmed}
        </Text>
      </Text>
    </Group>
  );
}
