import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { createFakeDevice, getSavedPhotoUri } from '@/test/support/fakeDevice';
import { findSelectedTab, getTabs, openTab, renderApp } from '@/test/support/renderApp';

const server = setUpApiServer();

it('opens Verify when a session is restored', async () => {
  await renderApp(server, { user: server.addUser() });

  expect(await findSelectedTab('Verify')).toBeOnTheScreen();
});

it('keeps the session and the saved photo on an offline launch', async () => {
  server.isReachable = false;
  const user = server.addUser({ photo_url: 'https://sentby.example/media/maya.jpg' });

  await renderApp(server, { user, device: createFakeDevice({ isConnected: false }) });
  await openTab('Account');

  expect(screen.getByLabelText('Photo of Maya Okafor')).toHaveProp('source', [
    { uri: getSavedPhotoUri(user.photo_url) },
  ]);
});

it('tells the user when the server has ended the session', async () => {
  server.injectError('POST /auth/refresh', 401, 'invalid_refresh_token');

  await renderApp(server, { user: server.addUser() });

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(getTabs()).toHaveLength(2);
});

it('verifies without a token while the refresh is still pending', async () => {
  server.deferResponses('POST /auth/refresh');
  const authorization = server.addAuthorization({ role: 'Field Technician' });
  const { device } = await renderApp(server, { user: server.addUser() });

  await device.scanner.scan(authorization.public_id);

  expect(await screen.findByText('Field Technician')).toBeOnTheScreen();
  expect(server.getRequests('GET /verify/{publicId}')[0].accessToken).toBeUndefined();
});

it('completes a verification during which the session ends', async () => {
  server.injectError('POST /auth/refresh', 401, 'invalid_refresh_token');
  const releaseRefresh = server.deferResponses('POST /auth/refresh');
  const releaseVerification = server.deferResponses('GET /verify/{publicId}');
  const { device } = await renderApp(server, { user: server.addUser() });
  await device.scanner.scan(server.addAuthorization({ role: 'Field Technician' }).public_id);

  releaseRefresh();
  await screen.findByText(/You’ve been signed out/);
  releaseVerification();

  expect(await screen.findByText('Field Technician')).toBeOnTheScreen();
});
