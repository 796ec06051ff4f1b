import { act, screen, userEvent } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { fillField, findSelectedTab, pressButton } from '@/test/support/renderApp';
import { enableFakeTimers } from '@/test/support/timers';

import { enterEmailedCode, openSignIn } from './steps';

const server = setUpApiServer();

async function requestCode(email) {
  await openSignIn(server);
  await fillField('Work email', email);
  await pressButton('Email me a code');
  await screen.findByLabelText('6-digit code');
}

it('signs in as soon as the sixth digit is entered', async () => {
  const { email } = server.addUser();
  await requestCode(email);

  await enterEmailedCode(server, email);

  expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
});

it('requires an email before requesting a code', async () => {
  await openSignIn(server);

  await pressButton('Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your work email.');
});

it('sends no request for an incomplete code', async () => {
  await requestCode(server.addUser().email);
  await fillField('6-digit code', '123');

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  expect(server.getRequests('POST /auth/otp/verify')).toHaveLength(0);
});

it('suggests a new code after a wrong one', async () => {
  await requestCode(server.addUser().email);

  await fillField('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired.*new code/);
});

describe('after a wrong code', () => {
  beforeEach(async () => {
    await requestCode(server.addUser().email);
    await fillField('6-digit code', '000000');
    await screen.findByRole('alert');
  });

  it('signs in when the right one is typed, with nothing deleted', async () => {
    const [code] = server.state.codesByEmail.values();

    await userEvent.type(screen.getByLabelText('6-digit code'), code);

    expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
  });

  it('shows no error while the next one is being typed', async () => {
    await userEvent.type(screen.getByLabelText('6-digit code'), '48');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

it('says that an attempt without a response may have used up the code', async () => {
  const { email } = server.addUser();
  server.injectFault('POST /auth/otp/verify', 'lose_response');
  await requestCode(email);
  await enterEmailedCode(server, email);
  await screen.findByRole('alert');
  server.clearFaults();

  await pressButton('Sign in');

  expect(await screen.findByText(/your earlier try used it up/)).toBeOnTheScreen();
});

it('states the duration of a lockout', async () => {
  server.injectError('POST /auth/otp/verify', 429, 'rate_limited', { retryAfterSeconds: 7200 });
  await requestCode(server.addUser().email);

  await fillField('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 2 hours/);
});

it('offers sign-up with the same email when no code arrives', async () => {
  await requestCode('new@example.test');

  await pressButton('Create an account');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('new@example.test');
});

describe('resending', () => {
  beforeEach(async () => {
    enableFakeTimers();
    await requestCode(server.addUser().email);
  });

  it('is unavailable during the countdown', () => {
    expect(screen.getByText(/^Send a new code in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('requests a new code and restarts the countdown', async () => {
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton('Send a new code');

    expect(await screen.findByText(/^Send a new code in/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/otp/request')).toHaveLength(2);
  });

  it('counts the time during which timers were paused', async () => {
    jest.setSystemTime(Date.now() + 30_000);

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('reports a refused request', async () => {
    server.injectError('POST /auth/otp/request', 429, 'rate_limited', { retryAfterSeconds: 600 });
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton('Send a new code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 10 minutes/);
  });
});
