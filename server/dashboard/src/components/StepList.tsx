import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './StepList.module.css';

interface StepListProps {
  steps: { title: string; content: ReactNode }[];
  direction?: 'row' | 'column';
}

export function StepList({ steps, direction = 'column' }: StepListProps): ReactNode {
  return (
    <ol className={classes.list} data-direction={direction}>
      {steps.map(({ title, content }) => (
        <li key={title}>
          <Box flex={1} miw={0}>
            <Text fw={600} mt={4} mb={2}>
              {title}
            </Text>
            <Box c="dimmed">{content}</Box>
          </Box>
        </li>
      ))}
    </ol>
  );
}
