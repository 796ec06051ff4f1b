import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { openTab, pressButton, restartApp, waitForQueries } from '@/test/support/renderApp';

import { findQrCode, openMyCard } from './steps';

const server = setUpApiServer();

async function openCards(roles = ['Installer', 'Surveyor', 'Assessor']) {
  roles.forEach((role) => server.addAuthorization({ role }));
  const app = await openMyCard(server);
  await findQrCode();
  return app;
}

it('has no pager for a single card', async () => {
  await openCards(['Installer']);

  expect(screen.queryByRole('button', { name: 'Next card' })).not.toBeOnTheScreen();
});

it('exposes only the current card to screen readers', async () => {
  await openCards();

  expect(screen.getByText('Installer')).toBeOnTheScreen();
  expect(screen.queryByText('Surveyor')).not.toBeOnTheScreen();
});

it('moves the dots when a swipe ends', async () => {
  await openCards();

  fireEvent(await findQrCode(), 'snapToItem', 1);

  expect(await screen.findByRole('img', { name: 'Card 2 of 3' })).toBeOnTheScreen();
});

it('shows the next card on Next card', async () => {
  await openCards();

  await pressButton('Next card');

  expect(await screen.findByText('Surveyor')).toBeOnTheScreen();
});

it('wraps around to the last card on Previous card', async () => {
  await openCards();

  await pressButton('Previous card');

  expect(await screen.findByText('Assessor')).toBeOnTheScreen();
});

it('announces the selected card', async () => {
  await openCards();

  await pressButton('Next card');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Card 2 of 3: Surveyor at Northgate Energy',
  );
});

it('keeps the selected card when an earlier one is removed', async () => {
  await openCards();
  await pressButton('Next card');
  await screen.findByText('Surveyor');
  await openTab('Verify');
  await waitForQueries();
  server.state.authorizations.shift();

  await openTab('My Card');

  await screen.findByRole('img', { name: 'Card 1 of 2' });
  expect(screen.getByText('Surveyor')).toBeOnTheScreen();
});

it('keeps the selected card after a restart', async () => {
  const { device } = await openCards();
  await pressButton('Next card');

  await restartApp(server, device);
  await openTab('My Card');

  expect(await screen.findByText('Surveyor')).toBeOnTheScreen();
});

it('replaces the dots with a count when there are too many', async () => {
  await openCards(Array.from({ length: 9 }, (_, index) => `Role ${index}`));

  expect(screen.getByText('1 of 9')).toBeOnTheScreen();
});
