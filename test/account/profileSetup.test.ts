import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { fillField, findSelectedTab, pressButton, renderApp } from '@/test/support/renderApp';

const server = setUpApiServer();

async function openProfileSetup() {
  const user = server.addUser({ display_name: null });
  const { device } = await renderApp(server, { user });
  await fillField('Your name', 'Maya Okafor');
  return { user, device };
}

async function choosePhoto() {
  await pressButton('Choose photo');
  await screen.findByLabelText('Photo of Maya Okafor');
}

it('saves the name and opens Authorizations', async () => {
  const { user } = await openProfileSetup();

  await pressButton('Save and continue');

  expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
  expect(user.display_name).toBe('Maya Okafor');
});

it.each([
  ['blank', '   ', 'Enter your name.'],
  ['overlong', 'x'.repeat(81), 'Use at most 80 characters.'],
])('rejects a %s name', async (_label, name, message) => {
  await openProfileSetup();
  await fillField('Your name', name);

  await pressButton('Save and continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('uploads the picked photo in the multipart field "file"', async () => {
  await openProfileSetup();
  await choosePhoto();

  await pressButton('Save and continue');

  await findSelectedTab('Authorizations');
  const [upload] = server.getRequests('PUT /me/photo');
  expect(upload.body.get('file').type).toBe('image/jpeg');
});

it('keeps the name and photo after a failed upload', async () => {
  server.injectFault('PUT /me/photo', 'disconnect');
  await openProfileSetup();
  await choosePhoto();

  await pressButton('Save and continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Okafor');
  expect(screen.getByLabelText('Photo of Maya Okafor')).toBeOnTheScreen();
});

it('does not upload a discarded photo', async () => {
  await openProfileSetup();
  await choosePhoto();

  await pressButton('Discard new photo');
  await pressButton('Save and continue');

  await findSelectedTab('Authorizations');
  expect(server.getRequests('PUT /me/photo')).toHaveLength(0);
});

it('offers the system settings when camera access is denied', async () => {
  const { device } = await openProfileSetup();
  device.pickPhoto.mockResolvedValue('permission_denied');

  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(device.pickPhoto).toHaveBeenCalledWith('camera');
  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

it('keeps the previous photo when a pick fails', async () => {
  const { device } = await openProfileSetup();
  await choosePhoto();
  device.pickPhoto.mockRejectedValue(new Error('Decoding failed'));

  await pressButton('Choose photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be opened/);
  expect(screen.getByLabelText('Photo of Maya Okafor')).toBeOnTheScreen();
});

it('returns to Verify on sign-out', async () => {
  await openProfileSetup();

  await pressButton('Wrong account? Sign out');

  expect(await findSelectedTab('Verify')).toBeOnTheScreen();
});

it('suggests the name that the company issued', async () => {
  server.addAuthorization({ effective_status: 'pending', rep_name: 'Maya A. Okafor' });
  const user = server.addUser({ display_name: null });
  await renderApp(server, { user });
  await screen.findByDisplayValue('Maya A. Okafor');

  await pressButton('Save and continue');

  await findSelectedTab('Authorizations');
  expect(user.display_name).toBe('Maya A. Okafor');
});
