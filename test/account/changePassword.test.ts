import { screen } from '@testing-library/react-native';

import { enterEmailedCode } from '@/test/auth/steps';
import { setUpApiServer } from '@/test/support/apiServer';
import {
  fillField,
  findSelectedTab,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@/test/support/renderApp';

const server = setUpApiServer();
const EMAIL = 'maya@northgate.example';
const NEW_PASSWORD = 'seven green doors';

async function requestCode() {
  const app = await renderApp(server, { user: server.addUser({ email: EMAIL }) });
  await openTab('Account');
  await pressButton('Set a new password');
  await pressButton('Email me a code');
  return app;
}

async function savePassword() {
  await enterEmailedCode(server, EMAIL);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
  await screen.findByText('Password saved. Your other devices were signed out.');
}

it('saves the password and returns to Account', async () => {
  await requestCode();

  await savePassword();

  expect(await findSelectedTab('Account')).toBeOnTheScreen();
  expect(server.state.passwordsByEmail.get(EMAIL)).toBe(NEW_PASSWORD);
});

it('keeps this phone signed in', async () => {
  await requestCode();
  await savePassword();
  server.addAuthorization({ role: 'Installer' });

  await openTab('Authorizations');

  expect(await screen.findByText('Installer')).toBeOnTheScreen();
});

it('resumes at the code after a restart', async () => {
  const { device } = await requestCode();
  await screen.findByLabelText('6-digit code');

  await restartApp(server, device);

  expect(screen.getByRole('heading', { name: 'Choose a password' })).toBeOnTheScreen();
});

it('shows a refused code request in the sheet', async () => {
  server.injectError('POST /auth/otp/request', 429, 'rate_limited', { retryAfterSeconds: 600 });

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 10 minutes/);
});
