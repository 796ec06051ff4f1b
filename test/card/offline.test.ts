import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { loadSavedAuthorizations } from '@/lib/authorization/savedAuthorizations';
import { formatDate } from '@/lib/common/formatDate';
import { findRow, openAuthorizations } from '@/test/authorizations/steps';
import { setUpApiServer } from '@/test/support/apiServer';
import { getSavedPhotoUri, type FakeDevice } from '@/test/support/fakeDevice';
import {
  confirmInSheet,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@/test/support/renderApp';
import { enableFakeTimers } from '@/test/support/timers';

import { findQrCode, openMyCard } from './steps';

const TWO_MINUTES_MS = 120_000;
const CARD_PHOTO_URL = 'https://sentby.example/media/approved.jpg';

const server = setUpApiServer();

/** Stays on the Verify tab, so nothing depends on My Card having been opened. */
async function launchOnline() {
  const user = server.addUser({ photo_url: `${server.url}/media/maya.jpg` });
  const { device } = await renderApp(server, { user });
  await waitFor(async () => expect(await loadSavedAuthorizations(user)).not.toBeNull());
  return device;
}

async function restartOnMyCard(device: FakeDevice) {
  await restartApp(server, device);
  await openTab('My Card');
}

async function restartOffline(device: FakeDevice) {
  server.isReachable = false;
  await device.network.setConnected(false);
  await restartOnMyCard(device);
}

function addExpiringAuthorization() {
  enableFakeTimers();
  return server.addAuthorization({
    expires_at: new Date(Date.now() + TWO_MINUTES_MS).toISOString(),
  });
}

it('shows a saved card, marked as offline', async () => {
  const { public_id: publicId } = server.addAuthorization();
  const device = await launchOnline();

  await restartOffline(device);

  expect(await screen.findByText(publicId)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it("saves a card's photo when it differs from the profile's", async () => {
  server.addAuthorization({ rep_photo_url: CARD_PHOTO_URL });

  const device = await launchOnline();

  expect(device.photoStorage.savedUrls).toContain(CARD_PHOTO_URL);
});

it('shows the saved photo on a saved card', async () => {
  server.addAuthorization({ rep_photo_url: CARD_PHOTO_URL });
  const device = await launchOnline();

  await restartOffline(device);

  await waitFor(() =>
    expect(screen.getByLabelText('Photo of Maya Okafor')).toHaveProp('source', [
      { uri: getSavedPhotoUri(CARD_PHOTO_URL) },
    ]),
  );
});

it('saves a card ahead of a backlog of pending authorizations that is too large to save', async () => {
  for (let count = 0; count < 1000; count += 1) {
    server.addAuthorization({ effective_status: 'pending' });
  }
  const card = server.addAuthorization();

  await launchOnline();

  const { authorizations } = await loadSavedAuthorizations(server.state.users[0]);
  expect(authorizations).toHaveLength(300);
  expect(authorizations).toContainEqual(card);
});

it('shows a saved card without waiting for a slow server', async () => {
  server.addAuthorization();
  const device = await launchOnline();
  server.deferResponses('GET /authorizations');

  await restartOnMyCard(device);

  await findQrCode();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

it('marks a saved card as offline when the network does not reach the server', async () => {
  server.addAuthorization();
  const device = await launchOnline();
  server.isReachable = false;

  await restartOnMyCard(device);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('marks a saved card as not updated after a server error', async () => {
  server.addAuthorization();
  const device = await launchOnline();
  server.injectError('GET /authorizations', 503, 'database_unavailable');

  await restartOnMyCard(device);

  expect(await screen.findByText('Not updated')).toBeOnTheScreen();
});

it('saves a card as soon as it is accepted', async () => {
  server.addAuthorization({ effective_status: 'pending' });
  const { device } = await openAuthorizations(server);
  await pressButton(/^Accept/);
  await findRow('Active');

  await restartOffline(device);

  expect(await findQrCode()).toBeOnTheScreen();
});

it('shows no saved card past its expiry', async () => {
  addExpiringAuthorization();
  const device = await launchOnline();
  jest.setSystemTime(Date.now() + TWO_MINUTES_MS);

  await restartOffline(device);

  expect(await screen.findByText('No active authorization to show.')).toBeOnTheScreen();
});

it('removes a saved card that expires while it is open', async () => {
  const { public_id: publicId } = addExpiringAuthorization();
  await restartOffline(await launchOnline());
  await findQrCode();

  jest.setSystemTime(Date.now() + TWO_MINUTES_MS);

  expect(await screen.findByText(/The saved end date has passed/)).toBeOnTheScreen();
  expect(screen.queryByText(publicId)).not.toBeOnTheScreen();
});

describe('a saved card that was renewed after it was saved', () => {
  const SAVED_AT = '2027-01-04T12:00:00.000Z';
  let device;

  beforeEach(async () => {
    enableFakeTimers();
    jest.setSystemTime(new Date(SAVED_AT));
    const authorization = server.addAuthorization({ expires_at: '2027-01-06T12:00:00.000Z' });
    device = await launchOnline();
    authorization.expires_at = null;
    jest.setSystemTime(new Date('2027-01-08T12:00:00.000Z'));
    await restartOffline(device);
  });

  it('says when the copy was saved, and that it may be out of date', async () => {
    const message = new RegExp(`saved on ${formatDate(SAVED_AT)}.* may be out of date`);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('does not tell the user to ask for a new one', async () => {
    await openTab('Authorizations');

    await pressButton(/^Northgate Energy/);

    expect(screen.getByText(/If the company has renewed/)).toBeOnTheScreen();
    expect(screen.queryByText(/ask for a new one/)).not.toBeOnTheScreen();
  });

  it('comes back with the connection', async () => {
    await screen.findByText(/may be out of date/);

    server.isReachable = true;
    await device.network.setConnected(true);

    expect(await findQrCode()).toBeOnTheScreen();
  });
});

it('removes a saved card that was revoked once the connection returns', async () => {
  const authorization = server.addAuthorization();
  const device = await launchOnline();
  server.isReachable = false;
  await restartOnMyCard(device);
  await screen.findByText('Offline');
  await device.network.setConnected(false);
  authorization.effective_status = 'revoked';

  server.isReachable = true;
  await device.network.setConnected(true);

  expect(await screen.findByText('Card removed')).toBeOnTheScreen();
});

it('shows the saved list with an offline notice', async () => {
  server.addAuthorization();
  await restartOffline(await launchOnline());

  await openTab('Authorizations');

  expect(await findRow('Active')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

it('asks for a connection when nothing is saved', async () => {
  server.isReachable = false;

  await openMyCard(server);

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

it('treats an unreadable saved list as missing', async () => {
  server.isReachable = false;
  const user = server.addUser();
  await AsyncStorage.setItem(`sentby.authorizations.${user.id}`, '[{"id":');

  await renderApp(server, { user });
  await openTab('My Card');

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

it('deletes the saved cards on sign-out', async () => {
  server.addAuthorization();
  await launchOnline();
  await openTab('Account');

  await pressButton('Sign out');
  await confirmInSheet('Sign out?', 'Sign out');

  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(['sentby.installation']),
  );
});
