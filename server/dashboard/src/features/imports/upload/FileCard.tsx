import { Box, Group, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { Card } from '../../../components/Card';
import { RemoveFileButton } from './RemoveFileButton';

interface FileCardProps {
  fileName: string;
  onRemove: () => void;
}

export function FileCard({ fileName, onRemove }: FileCardProps): ReactNode {
  return (
    <Card p="md" pr="xs">
      <Group gap="sm" wrap="nowrap">
        <ThemeIcon size={44} radius="md">
          <IoDocumentTextOutline size={22} />
        </ThemeIcon>
        <Box flex={1} miw={0}>
          <Text fw={600} truncate>
            {fileName}
          </Text>
          <Text role="status" size="xs" c="dimmed" mt={2}>
            Checking each row…
          </Text>
        </Box>
        <RemoveFileButton onClick={onRemove} />
      </Group>
    </Card>
  );
}
