import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './MemberRow.module.css';

interface MemberRowProps {
  avatar: ReactNode;
  title: ReactNode;
  description: ReactNode;
  /** The row's action. */
  children: ReactNode;
}

export function MemberRow({ avatar, title, description, children }: MemberRowProps): ReactNode {
  return (
    <li className={classes.row}>
      {avatar}
      <Box flex={1}>
        <Text fw={600}>{title}</Text>
        <Text size="xs" c="dimmed">
          {description}
        </Text>
      </Box>
      {children}
    </li>
  );
}
