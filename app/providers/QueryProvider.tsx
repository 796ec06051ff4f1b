import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/hooks/common/useDependencies';
import { setConnected } from '@/lib/api/connection';

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { device, queryClient } = useDependencies();

  useEffect(() => device.network.subscribe(setConnected), [device]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
