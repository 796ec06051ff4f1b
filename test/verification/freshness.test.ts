import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { setAppState } from '@/test/support/appState';
import { pressButton } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import { findHeading, getResultAnnouncements, renderAppAndScan, VERIFY_ROUTE } from './steps';

const TWO_MINUTES_MS = 120_000;

const server = setUpApiServer();

/** Leaves an Active result on screen for an authorization that the server has since revoked. */
async function showActiveResultThenRevoke() {
  const authorization = server.addAuthorization();
  const { device } = await renderAppAndScan(server, authorization.public_id);
  await findHeading('Active');
  authorization.effective_status = 'revoked';
  return { device, publicId: authorization.public_id };
}

beforeEach(enableFakeTimers);

it('never renders the earlier answer when an ID is checked again', async () => {
  const { device, publicId } = await showActiveResultThenRevoke();
  await pressButton('Verify another');
  await advanceTime(3000);
  jest.clearAllMocks();

  await device.scanner.scan(publicId);
  await findHeading('Revoked');

  // Every rendered result is announced, however briefly it is on screen.
  expect(getResultAnnouncements()).toEqual([expect.stringMatching(/^Revoked/)]);
});

it('writes no result to storage', async () => {
  await showActiveResultThenRevoke();

  expect(await AsyncStorage.getAllKeys()).toEqual(['sentby.installation']);
});

it('hides the result in the background', async () => {
  await showActiveResultThenRevoke();

  await setAppState('background');

  expect(screen.queryByText('Active')).not.toBeOnTheScreen();
});

it('verifies once more on return from the background', async () => {
  await showActiveResultThenRevoke();

  await setAppState('background');
  await setAppState('active');

  expect(await findHeading('Revoked')).toBeOnTheScreen();
  expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(2);
});

it('shows no result when the check on return fails', async () => {
  await showActiveResultThenRevoke();
  server.isReachable = false;

  await setAppState('background');
  await setAppState('active');

  expect(await findHeading('Verification needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Active')).not.toBeOnTheScreen();
});

it('keeps the result under a system overlay', async () => {
  await showActiveResultThenRevoke();

  await setAppState('inactive');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

it('keeps the result for the first 100 seconds', async () => {
  await showActiveResultThenRevoke();

  await advanceTime(100_000);

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

it('replaces the result after two minutes', async () => {
  await showActiveResultThenRevoke();

  await advanceTime(TWO_MINUTES_MS);

  expect(screen.getByText('This check is out of date')).toBeOnTheScreen();
  expect(screen.queryByText('Active')).not.toBeOnTheScreen();
});

it('verifies an out-of-date result on Check again', async () => {
  await showActiveResultThenRevoke();
  await advanceTime(TWO_MINUTES_MS);

  await pressButton('Check again');

  expect(await findHeading('Revoked')).toBeOnTheScreen();
});

it('verifies a pending result on Check again', async () => {
  const authorization = server.addAuthorization({ effective_status: 'pending' });
  await renderAppAndScan(server, authorization.public_id);
  await findHeading('Pending');

  authorization.effective_status = 'active';
  await pressButton('Check again');

  expect(await findHeading('Active')).toBeOnTheScreen();
});
