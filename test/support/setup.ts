import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

import { installFakeAppState } from './appState';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpReanimated();
configure({ asyncUtilTimeout: 15_000 });

// Cache eviction timers would otherwise keep Jest running for minutes after the last test.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  installFakeAppState();
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

// Replaces Testing Library's cleanup, which yields to the event loop before it unmounts. Pending
// timers would then update components outside act().
afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
});
