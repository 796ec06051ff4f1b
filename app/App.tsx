import { useEffect, useState, type ReactElement } from 'react';

import { ToastHost } from '@/components/common/ToastHost';
import { createDependencies } from '@/lib/dependencies';
import type { Device } from '@/lib/device/types';
import { restoreState } from '@/lib/session/restoreState';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { NavigationProvider } from './providers/NavigationProvider';
import { SplashGate } from './SplashGate';

type AppProps = { apiUrl: string; device: Device };

export function App({ apiUrl, device }: AppProps): ReactElement {
  const [dependencies] = useState(() => createDependencies(apiUrl, device));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreState(dependencies)
      .catch((error) => console.warn('Restoring the saved state failed', error))
      .finally(() => setIsRestored(true));
  }, [dependencies]);

  return (
    <AppProviders dependencies={dependencies}>
      <SplashGate isReady={isRestored}>
        <ErrorBoundary onError={device.reportCrash}>
          <NavigationProvider>
            <RootNavigator />
          </NavigationProvider>
        </ErrorBoundary>
        <ToastHost />
      </SplashGate>
    </AppProviders>
  );
}
