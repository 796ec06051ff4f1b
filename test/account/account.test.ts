import { screen, userEvent } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import {
  confirmInSheet,
  openTab,
  pressButton,
  renderApp,
  waitForQueries,
} from '@/test/support/renderApp';

const server = setUpApiServer();

async function openAccount() {
  const user = server.addUser({ photo_url: 'https://sentby.example/media/maya.jpg' });
  const { device } = await renderApp(server, { user });
  await openTab('Account');
  return { user, device };
}

async function removePhoto() {
  await pressButton('Remove photo');
  await confirmInSheet('Remove your photo?', 'Remove photo');
}

it('shows the name, email and photo', async () => {
  const { user } = await openAccount();

  expect(screen.getByText(user.display_name)).toBeOnTheScreen();
  expect(screen.getByText(user.email)).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of Maya Okafor')).toBeOnTheScreen();
});

it('shows initials after the photo is removed', async () => {
  const { user } = await openAccount();

  await removePhoto();

  expect(await screen.findByText('MO')).toBeOnTheScreen();
  expect(user.photo_url).toBeNull();
});

it('deletes the saved copy of a removed photo', async () => {
  const { device } = await openAccount();
  expect(device.photoStorage.savedUrls.size).toBe(1);

  await removePhoto();

  await screen.findByText('Photo removed');
  expect(device.photoStorage.savedUrls.size).toBe(0);
});

it('keeps the photo when its removal fails', async () => {
  server.injectError('DELETE /me/photo', 500, 'internal_error');
  await openAccount();

  await removePhoto();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again/);
  expect(screen.getByLabelText('Photo of Maya Okafor')).toBeOnTheScreen();
});

it('finds out that the photo was removed when the response is lost', async () => {
  server.injectFault('DELETE /me/photo', 'lose_response');
  await openAccount();

  await removePhoto();

  expect(await screen.findByText('Photo removed')).toBeOnTheScreen();
});

it("shows another phone's change on returning to the tab", async () => {
  const { user } = await openAccount();
  await openTab('Authorizations');
  await waitForQueries();
  user.photo_url = null;

  await openTab('Account');

  expect(await screen.findByText('MO')).toBeOnTheScreen();
});

it.each([
  ['signed in', true],
  ['signed out', false],
])('opens the privacy page when %s', async (_label, isSignedIn) => {
  const { device } = await renderApp(server, { user: isSignedIn ? server.addUser() : undefined });
  await openTab('Account');

  await userEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(device.openUrl).toHaveBeenCalledWith(`${server.url}/privacy`);
});
