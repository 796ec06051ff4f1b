import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createNetwork(): Network {
  // NetInfo would otherwise poll a third-party host on iOS.
  configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as connected, so that requests are still attempted.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
