import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { PASSWORD } from '@/test/support/factories';
import { fillField, pressButton } from '@/test/support/renderApp';

import { enterEmailedCode, fillCredentials, openSignUp } from './steps';

const server = setUpApiServer();
const EMAIL = 'new@example.test';

function findProfileSetup() {
  return screen.findByRole('heading', { name: 'Set up your profile' });
}

let device;

beforeEach(async () => {
  ({ device } = await openSignUp(server));
});

it('sends the password together with the confirmation code', async () => {
  await fillCredentials(EMAIL);
  await pressButton('Create account');

  await enterEmailedCode(server, EMAIL);

  await findProfileSetup();
  expect(server.state.passwordsByEmail.get(EMAIL)).toBe(PASSWORD);
});

it('creates an account without a password', async () => {
  await fillField('Work email', EMAIL);
  await pressButton('Sign up with a code');

  await enterEmailedCode(server, EMAIL);

  await findProfileSetup();
  expect(server.state.passwordsByEmail.has(EMAIL)).toBe(false);
});

it.each([
  [7, 'Use at least 8 characters.'],
  [129, 'Use at most 128 characters.'],
])('rejects a password of %i characters', async (length, message) => {
  await fillCredentials(EMAIL, 'x'.repeat(length));

  await pressButton('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('explains a password that the server refuses as common', async () => {
  server.injectError('POST /auth/signup', 400, 'validation_failed', {
    fieldErrors: { password: 'common_password' },
  });
  await fillCredentials(EMAIL, 'password123');

  await pressButton('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/too easy to guess/);
});

it('keeps the form when going back to correct the email', async () => {
  await fillCredentials(EMAIL);
  await pressButton('Create account');
  await screen.findByLabelText('6-digit code');

  await pressButton('Back');

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

it('finishes an unconfirmed sign-up with a sign-in code', async () => {
  await fillCredentials(EMAIL);
  await pressButton('Create account');
  await pressButton('Sign in instead');

  await pressButton('Email me a code');
  await enterEmailedCode(server, EMAIL);

  expect(await findProfileSetup()).toBeOnTheScreen();
});

it('opens the privacy page', async () => {
  await pressButton(/Privacy policy/);

  expect(device.openUrl).toHaveBeenCalledWith(`${server.url}/privacy`);
});

it('clears a connection error when the connection returns', async () => {
  server.isReachable = false;
  await device.network.setConnected(false);
  await fillCredentials(EMAIL);
  await pressButton('Create account');
  await screen.findByText(/Can’t reach Sentby/);

  await device.network.setConnected(true);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
