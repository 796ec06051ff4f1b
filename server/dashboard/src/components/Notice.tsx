import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline } from 'react-icons/io5';
import type { Tone } from '../theme/colors';
import classes from './Notice.module.css';

interface NoticeProps {
  tone?: Tone;
  icon?: IconType;
  role?: 'alert' | 'status';
  children: ReactNode;
}

export function Notice({
  tone = 'primary',
  icon: Icon = IoAlertCircleOutline,
  role,
  children,
}: NoticeProps): ReactNode {
  return (
    <Box role={role} className={classes.notice} c={tone} bg={`var(--color-${tone}-tint)`}>
      <Icon />
      <div>{children}</div>
    </Box>
  );
}
