import { Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  description: ReactNode;
  role?: 'alert';
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  description,
  role,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Stack role={role} align="center" ta="center" gap="xs" px="md" py={48}>
      <ThemeIcon size={72} mb="xs">
        <Icon size={32} />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      <Text c="dimmed" maw={420} textWrap="balance">
        {description}
      </Text>
      {children && (
        <Group justify="center" gap="sm" mt="md">
          {children}
        </Group>
      )}
    </Stack>
  );
}
