import type { ReactElement } from 'react';

import { FatalErrorScreen } from './FatalErrorScreen';
import { SplashGate } from './SplashGate';

export function InvalidApiUrlScreen(): ReactElement {
  return (
    <SplashGate isReady>
      <FatalErrorScreen
        title="This build has no secure server address"
        message="Set EXPO_PUBLIC_API_URL to the server’s https address, then build the app again."
      />
    </SplashGate>
  );
}
