import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { createFakeDevice, getSavedPhotoUri } from '@/test/support/fakeDevice';
import { openTab, renderApp, restartApp } from '@/test/support/renderApp';

// The keys and values that release 1.0.0 wrote.
const USER = {
  id: '0b9c7a52-6f0e-4b8e-9d55-3f1c2a7e8d41',
  email: 'maya@northgate.example',
  display_name: 'Maya Okafor',
  photo_url: 'https://sentby.example/media/photos/maya.jpg',
};
const SESSION = JSON.stringify({ state: { user: USER, refreshToken: 'token' }, version: 0 });
const SAVED_LIST_KEY = `sentby.authorizations.${USER.id}`;
const SAVED_CARD = {
  id: '5d1e0f3a-2c47-4a9b-8e16-7b3d9c0a4f62',
  public_id: 'AU-7K4M-Q9TX',
  effective_status: 'active',
  rep_name: 'Maya Okafor',
  rep_email: 'maya@northgate.example',
  role: 'Field Technician',
  issued_at: '2026-03-04T12:00:00.000Z',
  expires_at: null,
  responded_at: '2026-03-05T12:00:00.000Z',
  revoked_at: null,
  last_checked_at: null,
  company_name: 'Northgate Energy',
  company_logo_url: null,
  company_website: 'https://northgate.example',
  company_description: null,
  company_verified_domain: 'northgate.example',
};

const server = setUpApiServer();

async function launchOfflineWithSession() {
  server.isReachable = false;
  const device = createFakeDevice({ isConnected: false });
  await device.secureStorage.setItem('sentby.session', SESSION);
  await renderApp(server, { device });
  return device;
}

describe('an update from 1.0.0', () => {
  async function launchAfterUpdate(savedCards) {
    await AsyncStorage.setItem(SAVED_LIST_KEY, JSON.stringify(savedCards));
    await launchOfflineWithSession();
  }

  it.each([
    ['a card', [SAVED_CARD]],
    ['no cards', []],
  ])('keeps the session of a user with %s', async (_label, savedCards) => {
    await launchAfterUpdate(savedCards);

    await openTab('Account');

    expect(screen.getByText(USER.email)).toBeOnTheScreen();
  });

  it('keeps the saved card with its photo', async () => {
    await launchAfterUpdate([SAVED_CARD]);

    await openTab('My Card');

    expect(await screen.findByText(SAVED_CARD.public_id)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByLabelText('Photo of Maya Okafor')).toHaveProp('source', [
        { uri: getSavedPhotoUri(USER.photo_url) },
      ]),
    );
  });

  it('states no time for the saved list', async () => {
    await launchAfterUpdate([SAVED_CARD]);

    await openTab('Authorizations');

    expect(await screen.findByText(/This saved copy may be out of date/)).toBeOnTheScreen();
  });
});

describe('a reinstall, which keeps only the keychain', () => {
  it('starts signed out', async () => {
    await launchOfflineWithSession();

    await openTab('Account');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it("erases the previous user's session", async () => {
    const device = await launchOfflineWithSession();

    expect(await device.secureStorage.getItem('sentby.session')).not.toContain(USER.email);
  });

  it('keeps the next session over a restart, before any card is saved', async () => {
    const device = await launchOfflineWithSession();
    await device.secureStorage.setItem('sentby.session', SESSION);

    await restartApp(server, device);
    await openTab('Account');

    expect(screen.getByText(USER.email)).toBeOnTheScreen();
  });
});
