import { Loader, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Brand } from '../components/Brand';

/** Shows a spinner unless it has `children`. */
export function SplashScreen({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Stack component="main" align="center" justify="center" mih="100dvh">
      <Brand />
      {children ?? <Loader size="sm" role="progressbar" aria-label="Loading" />}
    </Stack>
  );
}
