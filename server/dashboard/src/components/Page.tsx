import { Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import classes from './Page.module.css';

interface PageProps {
  title: string;
  subtitle: ReactNode;
  actions?: ReactNode;
  width?: 'narrow' | 'medium' | 'wide';
  children: ReactNode;
}

export function Page({ title, subtitle, actions, width = 'wide', children }: PageProps): ReactNode {
  useDocumentTitle(`${title} · Sentby`);
  return (
    <div className={classes.page} data-width={width}>
      <div className={classes.header}>
        <div className={classes.heading}>
          <Title>{title}</Title>
          <Text c="dimmed">{subtitle}</Text>
        </div>
        {actions && (
          <Group gap="xs" className={classes.actions}>
            {actions}
          </Group>
        )}
      </div>
      {children}
    </div>
  );
}
