import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../theme/colors';

interface BannerProps {
  tone: Tone;
  icon: IconType;
  children: ReactNode;
}

/** A message above every page. */
export function Banner({ tone, icon: Icon, children }: BannerProps): ReactNode {
  return (
    <Group
      role="status"
      justify="center"
      align="flex-start"
      wrap="nowrap"
      gap="xs"
      px="md"
      py="sm"
      bg={tone}
      c="var(--color-on-primary)"
    >
      <Icon />
      <Text component="div" fw={500} maw="56rem">
        {children}
      </Text>
    </Group>
  );
}
