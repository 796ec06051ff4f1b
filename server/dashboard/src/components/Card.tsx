import { Box, type BoxProps } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './Card.module.css';

interface CardProps extends Omit<BoxProps, 'className'> {
  children: ReactNode;
  'aria-labelledby'?: string;
}

export function Card(props: CardProps): ReactNode {
  return <Box component="section" className={classes.card} {...props} />;
}
