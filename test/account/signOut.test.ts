import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { fillCredentials } from '@/test/auth/steps';
import { setUpApiServer } from '@/test/support/apiServer';
import { createFakeDevice } from '@/test/support/fakeDevice';
import {
  confirmInSheet,
  findSelectedTab,
  openTab,
  pressButton,
  renderApp,
} from '@/test/support/renderApp';

const server = setUpApiServer();

async function signOut() {
  await openTab('Account');
  await pressButton('Sign out');
  await confirmInSheet('Sign out?', 'Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

it('ends the session on the server', async () => {
  await renderApp(server, { user: server.addUser() });

  await signOut();

  await waitFor(() => expect(server.getRequests('POST /auth/logout')).toHaveLength(1));
});

it('stays signed out after a restart when the server was unreachable', async () => {
  server.isReachable = false;
  const { device } = await renderApp(server, { user: server.addUser() });
  await signOut();

  screen.unmount();
  await renderApp(server, { device });
  await openTab('Account');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('deletes everything that is saved about the user', async () => {
  const user = server.addUser({ photo_url: 'https://sentby.example/media/maya.jpg' });
  const { device } = await renderApp(server, { user });
  await AsyncStorage.setItem('any key', 'any value');

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual(['sentby.installation']);
  expect(device.photoStorage.savedUrls.size).toBe(0);
  expect([...device.secureStorage.items.values()].join()).not.toContain(user.email);
});

it("shows the next user none of the previous user's authorizations", async () => {
  server.addAuthorization({ role: 'Field Technician' });
  await renderApp(server, { user: server.addUser() });
  await openTab('Authorizations');
  await screen.findByText('Field Technician');
  await signOut();
  server.deferResponses('GET /authorizations');

  await pressButton('Sign in');
  await fillCredentials(server.addUser({ email: 'next@example.test' }).email);
  await pressButton('Sign in');

  await findSelectedTab('Authorizations');
  expect(screen.queryByText('Field Technician')).toBeNull();
});

it('aborts a photo download that is under way', async () => {
  const device = createFakeDevice();
  device.photoStorage.save = jest.fn(() => new Promise(() => {}));
  const user = server.addUser({ photo_url: 'https://sentby.example/media/maya.jpg' });
  await renderApp(server, { user, device });

  await signOut();

  const [, signal] = device.photoStorage.save.mock.lastCall;
  expect(signal.aborted).toBe(true);
});
