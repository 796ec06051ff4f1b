import { ActionIcon, Box, Group, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoClose, IoDocumentTextOutline } from 'react-icons/io5';
import { Card } from '../../../components/Card';

interface FileCardProps {
  file: File;
  onRemove: () => void;
  children: ReactNode;
}

export function FileCard({ file, onRemove, children }: FileCardProps): ReactNode {
  return (
    <Card p="md" pr="xs">
      <Group gap="sm" wrap="nowrap">
        <ThemeIcon size={44} radius="md">
          <IoDocumentTextOutline size={22} />
        </ThemeIcon>
        <Box flex={1} miw={0}>
          <Text fw={600} truncate>
            {file.name}
          </Text>
          <Text role="status" size="xs" c="dimmed" mt={2} lineClamp={3}>
            {children}
          </Text>
        </Box>
        <ActionIcon aria-label="Choose another file" title="Choose another file" onClick={onRemove}>
          <IoClose size={22} />
        </ActionIcon>
      </Group>
    </Card>
  );
}
