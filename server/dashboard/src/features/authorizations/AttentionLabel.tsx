import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../../theme/colors';

interface AttentionLabelProps {
  tone: Tone;
  icon: IconType;
  children: ReactNode;
}

export function AttentionLabel({ tone, icon: Icon, children }: AttentionLabelProps): ReactNode {
  return (
    <Group gap={3} wrap="nowrap" c={tone}>
      <Icon size={13} />
      <Text size="xs" fw={500}>
        {children}
      </Text>
    </Group>
  );
}
