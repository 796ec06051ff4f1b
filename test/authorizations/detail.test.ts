import { screen } from '@testing-library/react-native';

import { formatDate, formatDateTime } from '@/lib/common/formatDate';
import { setUpApiServer } from '@/test/support/apiServer';
import { setAppState } from '@/test/support/appState';
import { findSelectedTab, openTab, pressButton, waitForQueries } from '@/test/support/renderApp';

import { findRow, openDetail } from './steps';

const TIMESTAMP = '2026-06-10T12:00:00.000Z';
const SHOW_CARD = 'Show card for this authorization';

const server = setUpApiServer();

it.each([
  ['Name', 'M. A. Okafor', { rep_name: 'M. A. Okafor' }],
  ['Email', 'maya@northgate.example', {}],
  ['Issued', formatDate(TIMESTAMP), { issued_at: TIMESTAMP }],
  ['Accepted', formatDate(TIMESTAMP), { responded_at: TIMESTAMP }],
  ['Rejected', formatDate(TIMESTAMP), { effective_status: 'rejected', responded_at: TIMESTAMP }],
  ['Revoked', formatDate(TIMESTAMP), { effective_status: 'revoked', revoked_at: TIMESTAMP }],
  ['Expires', 'No end date', {}],
  ['Ended', formatDateTime(TIMESTAMP), { effective_status: 'expired', expires_at: TIMESTAMP }],
  ['Last checked', formatDateTime(TIMESTAMP), { last_checked_at: TIMESTAMP }],
  ['Last checked', 'Never', {}],
  ['Authorization ID', 'AU-7K4M-Q9TX', { public_id: 'AU-7K4M-Q9TX' }],
  ['About the company', 'Gas supplier.', { company_description: 'Gas supplier.' }],
] as const)('shows %s as %s', async (label, expectedValue, fields) => {
  server.addAuthorization(fields);

  await openDetail(server);

  expect(screen.root).toHaveTextContent(label + expectedValue, { exact: false });
});

it('copies the ID and says so', async () => {
  const { public_id: publicId } = server.addAuthorization();
  const { device } = await openDetail(server);

  await pressButton('Copy ID');

  expect(device.copyToClipboard).toHaveBeenCalledWith(publicId);
  expect(await screen.findByText('ID copied')).toBeOnTheScreen();
});

it('offers the card after Accept', async () => {
  server.addAuthorization({ effective_status: 'pending' });
  await openDetail(server);

  await pressButton(/^Accept/);

  expect(await screen.findByRole('button', { name: SHOW_CARD })).toBeOnTheScreen();
});

it('shows a rejection in the list after going back', async () => {
  server.addAuthorization({ effective_status: 'pending' });
  await openDetail(server);
  await pressButton(/^Reject/);
  await pressButton('Reject authorization');
  await screen.findByText(/You rejected this authorization/);

  await pressButton('Back');

  expect(await findRow('Rejected')).toBeOnTheScreen();
});

it.each(['revoked', 'rejected', 'expired'] as const)(
  'offers advice instead of actions when the status is %s',
  async (status) => {
    server.addAuthorization({ effective_status: status });

    await openDetail(server);

    expect(screen.getByText(/for a new one/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Show card|Accept|Reject/ })).not.toBeOnTheScreen();
  },
);

it('opens the card of this authorization', async () => {
  const other = server.addAuthorization();
  const installer = server.addAuthorization({ role: 'Installer' });
  await openDetail(server, 'Installer');

  await pressButton(SHOW_CARD);

  await findSelectedTab('My Card');
  expect(await screen.findByText(installer.public_id)).toBeOnTheScreen();
  expect(screen.queryByText(other.public_id)).not.toBeOnTheScreen();
});

it('switches to its card when My Card was left on another one', async () => {
  const other = server.addAuthorization();
  const installer = server.addAuthorization({ role: 'Installer' });
  await openDetail(server, 'Installer');
  await pressButton(SHOW_CARD);
  await pressButton('Previous card');
  await screen.findByText(other.public_id);
  await openTab('Authorizations');
  await pressButton(/Installer/);

  await pressButton(SHOW_CARD);

  await findSelectedTab('My Card');
  expect(await screen.findByText(installer.public_id)).toBeOnTheScreen();
});

it('says so when the authorization no longer exists', async () => {
  server.addAuthorization();
  await openDetail(server);
  await waitForQueries();
  await setAppState('background');
  server.state.authorizations = [];

  await setAppState('active');

  expect(await screen.findByText('This authorization is no longer available.')).toBeOnTheScreen();
});
