import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { PASSWORD } from '@/test/support/factories';
import { fillField, findSelectedTab, pressButton, restartApp } from '@/test/support/renderApp';
import { enableFakeTimers } from '@/test/support/timers';

import { enterEmailedCode, fillCredentials, openSignIn, openSignUp } from './steps';

const EMAIL = 'maya@northgate.example';
const ONE_HOUR_MS = 3_600_000;

const server = setUpApiServer();

async function signUpWithPassword() {
  const { device } = await openSignUp(server);
  await fillCredentials(EMAIL);
  await pressButton('Create account');
  await screen.findByLabelText('6-digit code');
  return device;
}

async function requestSignInCode() {
  server.addUser({ email: EMAIL });
  const { device } = await openSignIn(server);
  await fillField('Work email', EMAIL);
  await pressButton('Email me a code');
  await screen.findByLabelText('6-digit code');
  return device;
}

it('resumes a sign-up at the code, and stores the password that is entered again', async () => {
  await restartApp(server, await signUpWithPassword());

  await enterEmailedCode(server, EMAIL);
  await fillField('Enter your password again', PASSWORD);
  await pressButton('Confirm email');

  await screen.findByRole('heading', { name: 'Set up your profile' });
  expect(server.state.passwordsByEmail.get(EMAIL)).toBe(PASSWORD);
});

it('still asks for the password after a second restart', async () => {
  const device = await signUpWithPassword();
  await restartApp(server, device);

  await restartApp(server, device);

  expect(screen.getByLabelText('Enter your password again')).toBeOnTheScreen();
});

it('writes the password to no storage', async () => {
  const device = await signUpWithPassword();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect([...entries, ...device.secureStorage.items].join()).not.toContain(PASSWORD);
});

it('resumes a sign-up with a code only, without asking for a password', async () => {
  const { device } = await openSignUp(server);
  await fillField('Work email', EMAIL);
  await pressButton('Sign up with a code');
  await screen.findByLabelText('6-digit code');
  await restartApp(server, device);

  await enterEmailedCode(server, EMAIL);

  expect(await screen.findByRole('heading', { name: 'Set up your profile' })).toBeOnTheScreen();
});

it('resumes a sign-in at the code', async () => {
  await restartApp(server, await requestSignInCode());

  await enterEmailedCode(server, EMAIL);

  expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
});

describe('opens on Verify', () => {
  it('when the code was used', async () => {
    const device = await requestSignInCode();
    await enterEmailedCode(server, EMAIL);
    await findSelectedTab('Authorizations');

    await restartApp(server, device);

    expect(await findSelectedTab('Verify')).toBeOnTheScreen();
  });

  it('when the user had left the code screen', async () => {
    const device = await signUpWithPassword();
    await pressButton('Back');

    await restartApp(server, device);

    expect(await findSelectedTab('Verify')).toBeOnTheScreen();
  });

  it('when the code screen was opened an hour ago', async () => {
    enableFakeTimers();
    const device = await signUpWithPassword();
    jest.setSystemTime(Date.now() + ONE_HOUR_MS);

    await restartApp(server, device);

    expect(await findSelectedTab('Verify')).toBeOnTheScreen();
  });
});
