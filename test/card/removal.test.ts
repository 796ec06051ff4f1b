import { screen } from '@testing-library/react-native';

import { findRow } from '@/test/authorizations/steps';
import { setUpApiServer } from '@/test/support/apiServer';
import { openTab, pressButton } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import { findQrCode, openMyCard } from './steps';

// Under fake timers, a query advances the clock for as long as its timeout.
const WITHIN_ONE_POLL = { timeout: 75_000, interval: 500 };

const server = setUpApiServer();

async function showCard() {
  enableFakeTimers();
  const authorization = server.addAuthorization();
  await openMyCard(server);
  await findQrCode();
  return authorization;
}

it.each([
  ['revoked', 'Northgate Energy has revoked this authorization.'],
  ['expired', 'This authorization has expired.'],
] as const)(
  'replaces an open card with a notice at the next poll once it is %s',
  async (status, notice) => {
    const authorization = await showCard();

    authorization.effective_status = status;

    expect(await screen.findByText(notice, {}, WITHIN_ONE_POLL)).toBeOnTheScreen();
    expect(screen.queryByText(authorization.public_id)).not.toBeOnTheScreen();
  },
);

it('shows the remaining card after the notice is dismissed', async () => {
  const revoked = server.addAuthorization({ role: 'Installer' });
  const remaining = await showCard();
  revoked.effective_status = 'revoked';
  await screen.findByText('Card removed', {}, WITHIN_ONE_POLL);

  await pressButton('Got it');

  expect(screen.queryByText('Card removed')).not.toBeOnTheScreen();
  expect(screen.getByText(remaining.public_id)).toBeOnTheScreen();
});

it('gives no notice of a revocation that the list has already shown', async () => {
  const authorization = await showCard();
  authorization.effective_status = 'revoked';
  await openTab('Authorizations');
  await findRow('Revoked');

  await openTab('My Card');

  expect(screen.getByText('No active authorization to show.')).toBeOnTheScreen();
  expect(screen.queryByText('Card removed')).not.toBeOnTheScreen();
});

it('asks the server about a card that passes its expiry between two polls', async () => {
  enableFakeTimers();
  const card = server.addAuthorization({ expires_at: new Date(Date.now() + 30_000).toISOString() });
  await openMyCard(server);
  await findQrCode();
  Object.assign(card, { expires_at: null, role: 'Renewed role' });

  jest.setSystemTime(Date.now() + 30_000);

  expect(await screen.findByText('Renewed role')).toBeOnTheScreen();
  expect(screen.queryByText('Card removed')).not.toBeOnTheScreen();
});

it('stops polling on leaving the tab', async () => {
  await showCard();
  await openTab('Verify');
  const requestCount = server.getRequests('GET /authorizations').length;

  await advanceTime(WITHIN_ONE_POLL.timeout);

  expect(server.getRequests('GET /authorizations')).toHaveLength(requestCount);
});

it("keeps a card that the server reports as active when the phone's clock is ahead", async () => {
  server.addAuthorization({ expires_at: new Date(Date.now() - 60_000).toISOString() });

  await openMyCard(server);

  expect(await findQrCode()).toBeOnTheScreen();
});
