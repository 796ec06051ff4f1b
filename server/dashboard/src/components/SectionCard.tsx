import { Group, Stack, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import { Card } from './Card';

interface SectionCardProps {
  title: string;
  description?: ReactNode;
  aside?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({ title, description, aside, children }: SectionCardProps): ReactNode {
  const titleId = useId();
  return (
    <Card aria-labelledby={titleId}>
      <Stack>
        <Group align={children ? 'flex-start' : 'center'}>
          <Stack gap={2} flex="1 1 16rem">
            <Title order={2} id={titleId}>
              {title}
            </Title>
            {description && <Text c="dimmed">{description}</Text>}
          </Stack>
          {aside}
        </Group>
        {children}
      </Stack>
    </Card>
  );
}
