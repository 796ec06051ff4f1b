import { Group, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

export function ListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Stack role="progressbar" aria-label="Loading" gap="lg">
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} gap="sm" wrap="nowrap">
          <Skeleton circle height={38} />
          <Stack gap="xs" flex={1}>
            <Skeleton height={12} width="50%" maw={160} />
            <Skeleton height={10} width="75%" maw={240} />
          </Stack>
          <Skeleton height={24} width={80} />
        </Group>
      ))}
    </Stack>
  );
}
