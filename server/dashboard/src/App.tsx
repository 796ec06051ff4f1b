import { MantineProvider } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IconContext } from 'react-icons';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/queryClient';
import { router } from './router';
import { resolveCssVariables } from './theme/colors';
import { theme } from './theme/theme';

const ICON_DEFAULTS: IconContext = { size: '20', attr: { 'aria-hidden': true } };

function getStyleNonce(): string {
  return document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '';
}

export function App(): ReactNode {
  // Toasts appear over the company's name, where they cover no control.
  const hasSidebar = useMediaQuery('(width >= 60em)');

  return (
    <MantineProvider
      theme={theme}
      defaultColorScheme="auto"
      cssVariablesResolver={resolveCssVariables}
      getStyleNonce={getStyleNonce}
    >
      <IconContext value={ICON_DEFAULTS}>
        <QueryClientProvider client={queryClient}>
          <Notifications
            position={hasSidebar ? 'bottom-left' : 'top-center'}
            containerWidth={360}
            limit={3}
          />
          <RouterProvider router={router} />
        </QueryClientProvider>
      </IconContext>
    </MantineProvider>
  );
}
