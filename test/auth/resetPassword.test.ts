import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { fillField, findSelectedTab, pressButton } from '@/test/support/renderApp';

import { enterEmailedCode, openSignIn } from './steps';

const server = setUpApiServer();
const EMAIL = 'maya@northgate.example';
const NEW_PASSWORD = 'seven green doors';

beforeEach(async () => {
  server.addUser({ email: EMAIL });
  await openSignIn(server);
  await fillField('Work email', EMAIL);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('New password', NEW_PASSWORD);
});

it('changes the password and signs in', async () => {
  await enterEmailedCode(server, EMAIL);

  await pressButton('Save password');

  expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
  expect(server.state.passwordsByEmail.get(EMAIL)).toBe(NEW_PASSWORD);
});

it('keeps the new password after a wrong code', async () => {
  await fillField('6-digit code', '000000');

  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

describe('when the response is lost', () => {
  beforeEach(async () => {
    server.injectFault('POST /auth/reset-password', 'lose_response');
    await enterEmailedCode(server, EMAIL);
    await pressButton('Save password');
    await screen.findByRole('alert');
  });

  it('says that it may have worked', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/may have worked/);
  });

  it('signs in on a retry, although the code is used up', async () => {
    server.clearFaults();

    await pressButton('Save password');

    expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
  });
});
