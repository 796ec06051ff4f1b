import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/hooks/common/useDependencies';

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { device, queryClient } = useDependencies();

  useEffect(() => {
    return device.network.subscribe((isConnected) => onlineManager.setOnline(isConnected));
  }, [device]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
