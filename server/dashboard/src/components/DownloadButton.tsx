import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import classes from './DownloadButton.module.css';

interface DownloadButtonProps extends Pick<ButtonProps, 'disabled' | 'loading'> {
  label: string;
  onClick: () => void;
}

/** Shows only its icon on a narrow page. */
export function DownloadButton({ label, ...props }: DownloadButtonProps): ReactNode {
  return (
    <Button
      variant="default"
      aria-label={label}
      classNames={{ root: classes.button, section: classes.icon, label: classes.label }}
      leftSection={<IoDownloadOutline />}
      {...props}
    >
      {label}
    </Button>
  );
}
