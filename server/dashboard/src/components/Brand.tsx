import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from '../assets/logo.svg';

export function Brand(): ReactNode {
  return (
    <Group gap={6} wrap="nowrap">
      <img src={logoUrl} alt="" width={34} height={34} />
      <Text span size="lg" fw={600}>
        Sentby
      </Text>
    </Group>
  );
}
