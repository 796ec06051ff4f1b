import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../types';

export function createNetwork(): Network {
  // NetInfo would otherwise poll a third-party host on iOS.
  configure({ reachabilityShouldRun: () => false });
  // iOS sends NetInfo no events in the background, so its state can be stale on return.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refresh();
  });

  return {
    // An unknown state (null) counts as connected, so that requests are still attempted.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
