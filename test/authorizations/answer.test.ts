import { screen, userEvent, within } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { pressButton } from '@/test/support/renderApp';

import { findRow, openAuthorizations } from './steps';

const ACCEPT_ROUTE = 'POST /authorizations/{id}/accept';
const REJECT_ROUTE = 'POST /authorizations/{id}/reject';

const server = setUpApiServer();

async function openPendingRow() {
  const authorization = server.addAuthorization({ effective_status: 'pending' });
  await openAuthorizations(server);
  await findRow('Pending');
  return authorization;
}

it('moves an accepted row to Active', async () => {
  await openPendingRow();

  await pressButton(/^Accept/);

  expect(await findRow('Active')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).not.toBeOnTheScreen();
});

it('ignores a second press of Accept', async () => {
  await openPendingRow();
  const release = server.deferResponses(ACCEPT_ROUTE);
  await pressButton(/^Accept/);

  await userEvent.press(await screen.findByRole('button', { name: /^Accept/, busy: true }));
  release();

  await findRow('Active');
  expect(server.getRequests(ACCEPT_ROUTE)).toHaveLength(1);
});

it('keeps the row pending and says why when Accept cannot connect', async () => {
  await openPendingRow();
  server.injectFault(ACCEPT_ROUTE, 'disconnect');

  await pressButton(/^Accept/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(await findRow('Pending')).toBeOnTheScreen();
});

it('moves a row to Past once Reject is confirmed', async () => {
  await openPendingRow();

  await pressButton(/^Reject/);
  await pressButton('Reject authorization');

  expect(await findRow('Rejected')).toBeOnTheScreen();
});

it('rejects nothing when the confirmation is cancelled', async () => {
  await openPendingRow();

  await pressButton(/^Reject/);
  await pressButton('Cancel');

  expect(screen.queryByText('Reject this authorization?')).not.toBeOnTheScreen();
  expect(server.getRequests(REJECT_ROUTE)).toHaveLength(0);
});

it('shows a failed rejection in the confirmation sheet', async () => {
  await openPendingRow();
  server.injectError(REJECT_ROUTE, 500, 'internal_error');

  await pressButton(/^Reject/);
  await pressButton('Reject authorization');

  const sheet = within(screen.getByLabelText('Reject this authorization?'));
  expect(await sheet.findByRole('alert')).toHaveTextContent(/Something went wrong/);
});

describe('an answer that reaches the server after another change', () => {
  it.each([
    ['revoked', 'Revoked', 'Northgate Energy has revoked this authorization.'],
    ['expired', 'Expired', 'This authorization has expired.'],
    ['active', 'Active', 'You’ve already accepted this authorization.'],
    ['rejected', 'Rejected', 'You’ve already rejected this authorization.'],
  ] as const)('reports the status %s and updates the row', async (status, statusLabel, message) => {
    const authorization = await openPendingRow();
    const release = server.deferResponses(ACCEPT_ROUTE);

    await pressButton(/^Accept/);
    authorization.effective_status = status;
    release();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await findRow(statusLabel)).toBeOnTheScreen();
  });

  it('closes the confirmation sheet', async () => {
    const authorization = await openPendingRow();
    await pressButton(/^Reject/);
    authorization.effective_status = 'revoked';

    await pressButton('Reject authorization');

    await findRow('Revoked');
    expect(screen.queryByText('Reject this authorization?')).not.toBeOnTheScreen();
  });

  it('removes the row of a company that no longer exists', async () => {
    await openPendingRow();
    const release = server.deferResponses(ACCEPT_ROUTE);

    await pressButton(/^Accept/);
    server.state.authorizations = [];
    release();

    expect(await screen.findByText('This authorization is no longer available.')).toBeOnTheScreen();
    expect(await screen.findByText('No authorizations yet.')).toBeOnTheScreen();
  });
});
