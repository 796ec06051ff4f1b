import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import { createNetwork } from '@/lib/device/native/network';
import { setAppState } from '@/test/support/appState';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

it('disables polling of a third-party host', () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = jest.mocked(configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it('reads the state again on return from the background', async () => {
  createNetwork();
  await setAppState('background');

  await setAppState('active');

  expect(refresh).toHaveBeenCalled();
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %j as %j', (isConnected, expected) => {
  jest
    .mocked(addEventListener)
    .mockImplementation((notify) => notify({ isConnected, isInternetReachable: false }));
  const listener = jest.fn();

  createNetwork().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
