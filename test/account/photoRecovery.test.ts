import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { buildPickedPhoto } from '@/test/support/factories';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { pressButton, renderApp } from '@/test/support/renderApp';

const server = setUpApiServer();

async function launchWithRecoveredPhoto(profile) {
  const device = createFakeDevice();
  device.recoverPhoto.mockResolvedValueOnce(buildPickedPhoto());
  await renderApp(server, { user: server.addUser(profile), device });
}

it.each([
  ['Edit profile', 'Maya Okafor'],
  ['Set up your profile', null],
])('reopens "%s" with a photo that was taken before a restart', async (title, displayName) => {
  await launchWithRecoveredPhoto({ display_name: displayName });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard new photo' })).toBeOnTheScreen();
});

it('does not offer a discarded photo again', async () => {
  await launchWithRecoveredPhoto();
  await pressButton('Back');
  await pressButton('Discard changes');

  await pressButton('Edit profile');

  expect(screen.queryByRole('button', { name: 'Discard new photo' })).not.toBeOnTheScreen();
});
