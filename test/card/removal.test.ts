import { screen } from '@testing-library/react-native';

import { findRow } from '@/test/authorizations/steps';
import { setUpApiServer } from '@/test/support/apiServer';
import { openTab, pressButton, waitForQueries } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import { findQrCode, openMyCard } from './steps';

const POLL_INTERVAL_MS = 60_000;

const server = setUpApiServer();

async function showCard() {
  enableFakeTimers();
  const authorization = server.addAuthorization();
  await openMyCard(server);
  await findQrCode();
  await waitForQueries();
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
    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText(notice)).toBeOnTheScreen();
    expect(screen.queryByText(authorization.public_id)).not.toBeOnTheScreen();
  },
);

it('shows the remaining card after the notice is dismissed', async () => {
  const revoked = server.addAuthorization({ role: 'Installer' });
  const remaining = await showCard();
  revoked.effective_status = 'revoked';
  await advanceTime(POLL_INTERVAL_MS);
  await screen.findByText('Card removed');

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
  await waitForQueries();
  Object.assign(card, { expires_at: null, role: 'Renewed role' });

  jest.setSystemTime(Date.now() + 30_000);

  expect(await screen.findByText('Renewed role')).toBeOnTheScreen();
  expect(screen.queryByText('Card removed')).not.toBeOnTheScreen();
});

it('stops polling on leaving the tab', async () => {
  await showCard();
  await openTab('Verify');
  const requestCount = server.getRequests('GET /authorizations').length;

  await advanceTime(POLL_INTERVAL_MS);

  expect(server.getRequests('GET /authorizations')).toHaveLength(requestCount);
});

it("keeps a card that the server reports as active when the phone's clock is ahead", async () => {
  server.addAuthorization({ expires_at: new Date(Date.now() - 60_000).toISOString() });

  await openMyCard(server);

  expect(await findQrCode()).toBeOnTheScreen();
});
