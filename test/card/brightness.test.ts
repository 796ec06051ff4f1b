import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { setAppState } from '@/test/support/appState';
import { openTab, pressButton } from '@/test/support/renderApp';

import { findQrCode, openMyCard } from './steps';

const server = setUpApiServer();

async function showCard() {
  server.addAuthorization();
  const { device } = await openMyCard(server);
  await findQrCode();
  return device;
}

it('raises the brightness while a card is shown', async () => {
  const { brightness } = await showCard();

  expect(brightness.isRaised).toBe(true);
});

it('leaves the brightness unchanged without a card', async () => {
  const { device } = await openMyCard(server);

  await screen.findByText('No active authorization to show.');
  expect(device.brightness.isRaised).toBe(false);
});

it('restores the brightness on leaving the tab', async () => {
  const { brightness } = await showCard();

  await openTab('Account');

  expect(brightness.isRaised).toBe(false);
});

it('restores the brightness when another screen covers the card', async () => {
  const { brightness } = await showCard();

  await pressButton('Add photo');

  expect(brightness.isRaised).toBe(false);
});

it.each(['inactive', 'background'] as const)(
  'restores the brightness in the %s app state',
  async (appState) => {
    const { brightness } = await showCard();

    await setAppState(appState);

    expect(brightness.isRaised).toBe(false);
  },
);

it('raises the brightness again on returning to the app', async () => {
  const { brightness } = await showCard();
  await setAppState('background');

  await setAppState('active');

  expect(brightness.isRaised).toBe(true);
});
