import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../theme/colors';
import classes from './Pill.module.css';

interface PillProps {
  tone: Tone;
  icon?: IconType;
  children: ReactNode;
}

export function Pill({ tone, icon: Icon, children }: PillProps): ReactNode {
  return (
    <Box component="span" className={classes.pill} c={tone} bg={`var(--color-${tone}-tint)`}>
      {Icon && <Icon size={14} />}
      {children}
    </Box>
  );
}
