import { fireEvent, screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { PASSWORD } from '@/test/support/factories';
import { fillField, findSelectedTab, pressButton } from '@/test/support/renderApp';

import { fillCredentials, openSignIn } from './steps';

const server = setUpApiServer();
const EMAIL = 'maya@northgate.example';

beforeEach(async () => {
  server.addUser({ email: EMAIL });
  await openSignIn(server);
});

it('opens Authorizations after signing in with a password', async () => {
  await fillCredentials(EMAIL);

  await pressButton('Sign in');

  expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
});

it('trims and lower-cases the email', async () => {
  await fillCredentials(' Maya@Northgate.Example ');

  await pressButton('Sign in');

  expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
});

it.each([
  ['', PASSWORD, 'Enter your work email.'],
  ['maya@northgate', PASSWORD, 'Enter an email like name@company.com.'],
  [EMAIL, '', 'Enter your password.'],
])('rejects email %j with password %j before sending', async (email, password, message) => {
  await fillCredentials(email, password);

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(server.getRequests('POST /auth/login')).toHaveLength(0);
});

it('suggests a code after a wrong password', async () => {
  await fillCredentials(EMAIL, 'wrong password');

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Wrong email or password.*a code/);
});

it('states the duration of a lockout and offers a code', async () => {
  server.injectError('POST /auth/login', 429, 'rate_limited', { retryAfterSeconds: 840 });
  await fillCredentials(EMAIL);

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/in 14 minutes.*with a code/);
});

it('keeps the input after a connection failure', async () => {
  server.isReachable = false;
  await fillCredentials(EMAIL);

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(EMAIL);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

it('sends one request for a double tap', async () => {
  await fillCredentials(EMAIL, 'wrong password');
  const button = screen.getByRole('button', { name: 'Sign in' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('alert');
  expect(server.getRequests('POST /auth/login')).toHaveLength(1);
});

it('masks the password by default', () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals the password on request', async () => {
  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('prefills the email on the sign-up screen', async () => {
  await fillField('Work email', 'new@example.test');

  await pressButton('New here? Create an account');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('new@example.test');
});
