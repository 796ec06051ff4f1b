import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { findSelectedTab, pressButton } from '@/test/support/renderApp';

import { findQrCode, openMyCard } from './steps';

const server = setUpApiServer();

it('shows the company, role and ID beside the QR code', async () => {
  const { public_id: publicId } = server.addAuthorization();

  await openMyCard(server);

  await findQrCode();
  expect(screen.getByText('Northgate Energy')).toBeOnTheScreen();
  expect(screen.getByText('Field Technician')).toBeOnTheScreen();
  expect(screen.getByText(publicId)).toBeOnTheScreen();
});

it('shows the issued name instead of the display name', async () => {
  server.addAuthorization({ rep_name: 'Maya Okafor' });

  await openMyCard(server, { display_name: 'Chief Inspector' });

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Chief Inspector')).not.toBeOnTheScreen();
});

it('shows no status', async () => {
  server.addAuthorization();

  await openMyCard(server);

  await findQrCode();
  expect(screen.queryByText(/active|authorized|confirmed/i)).not.toBeOnTheScreen();
});

it('prints the address of the verification page', async () => {
  server.addAuthorization();

  await openMyCard(server);

  expect(await screen.findByText(`${new URL(server.url).host}/check`)).toBeOnTheScreen();
});

it('shows the photo of a holder who has one', async () => {
  const photoUrl = `${server.url}/media/maya.jpg`;
  server.addAuthorization({ rep_photo_url: photoUrl });

  await openMyCard(server, { photo_url: photoUrl });

  expect(await screen.findByLabelText('Photo of Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
});

it('leads a holder without a photo to the profile form', async () => {
  server.addAuthorization();
  await openMyCard(server);

  await pressButton('Add photo');

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it.each(['pending', 'revoked', 'rejected', 'expired'] as const)(
  'has no card for the status %s',
  async (status) => {
    server.addAuthorization({ effective_status: status });

    await openMyCard(server);

    expect(await screen.findByText('No active authorization to show.')).toBeOnTheScreen();
  },
);

it('mentions a pending authorization in the empty state', async () => {
  server.addAuthorization({ effective_status: 'pending' });

  await openMyCard(server);

  expect(await screen.findByText(/An authorization is waiting for your answer/)).toBeOnTheScreen();
});

it('leads from the empty state to Authorizations', async () => {
  await openMyCard(server);

  await pressButton('View authorizations');

  expect(await findSelectedTab('Authorizations')).toBeOnTheScreen();
});

it('shows a skeleton while the card loads', async () => {
  server.deferResponses('GET /authorizations');

  await openMyCard(server);

  expect(screen.getByRole('progressbar', { name: 'Loading your card' })).toBeOnTheScreen();
});

it('offers a retry after a server error', async () => {
  server.injectError('GET /authorizations', 500, 'internal_error');

  await openMyCard(server);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
