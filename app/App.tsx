import { useEffect, useState, type ReactElement } from 'react';

import { ToastHost } from '@/components/common/ToastHost';
import { createDependencies } from '@/lib/dependencies';
import type { Device } from '@/lib/device/types';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { NavigationProvider } from './providers/NavigationProvider';
import { SplashGate } from './SplashGate';

type AppProps = { apiUrl: string; device: Device };

export function App({ apiUrl, device }: AppProps): ReactElement {
  const [dependencies] = useState(() => createDependencies(apiUrl, device));
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => {
    void dependencies.session.restore().then(() => setIsSessionRestored(true));
  }, [dependencies]);

  return (
    <AppProviders dependencies={dependencies}>
      <SplashGate isReady={isSessionRestored}>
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
