import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DependenciesContext } from '@/hooks/common/useDependencies';
import type { Dependencies } from '@/lib/dependencies';

import { QueryProvider } from './QueryProvider';

type AppProvidersProps = PropsWithChildren<{ dependencies: Dependencies }>;

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DependenciesContext value={dependencies}>
          <QueryProvider>{children}</QueryProvider>
        </DependenciesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
