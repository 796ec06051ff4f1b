import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { pressButton } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import { findRow, openAuthorizations, pullToRefresh } from './steps';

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

  expect(await screen.findByRole('heading', { name: 'Active' })).toBeOnTheScreen();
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

it('finds out that Accept worked when its response is lost', async () => {
  await openPendingRow();
  server.injectFault(ACCEPT_ROUTE, 'lose_response');

  await pressButton(/^Accept/);

  expect(await screen.findByText('Accepted. Your card is ready.')).toBeOnTheScreen();
});

describe('when the server stops answering', () => {
  beforeEach(async () => {
    await openPendingRow();
    server.isReachable = false;
    await pressButton(/^Accept/);
    await screen.findByRole('alert');
  });

  it('says that Accept may have worked', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/may have worked/);
  });

  it('clears the error once the list loads again', async () => {
    server.isReachable = true;

    pullToRefresh();

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });
});

describe('with two pending rows', () => {
  function getRowLabels() {
    return screen.getAllByLabelText(/^(Cedar|Harbor), /).map((row) => row.props.accessibilityLabel);
  }

  beforeEach(async () => {
    enableFakeTimers();
    for (const name of ['Cedar', 'Harbor']) {
      server.addAuthorization({
        effective_status: 'pending',
        company_name: name,
        role: 'Installer',
      });
    }
    await openAuthorizations(server);
  });

  it('keeps an accepted row in position, marked as accepted', async () => {
    await pressButton('Accept Installer at Cedar');

    await screen.findByText('Accepted');
    expect(getRowLabels()).toEqual(['Cedar, Installer, Active', 'Harbor, Installer, Pending']);
  });

  it('moves no row while another answer is under way', async () => {
    const harborButton = await screen.findByLabelText('Accept Installer at Harbor');
    server.deferResponses(ACCEPT_ROUTE);
    await userEvent.press(harborButton);
    await waitFor(() => expect(server.getRequests(ACCEPT_ROUTE)).toHaveLength(1));
    server.clearFaults();
    await pressButton('Accept Installer at Cedar');
    await screen.findByText('Accepted');

    await advanceTime(3000);

    expect(screen.queryByRole('heading', { name: 'Active' })).not.toBeOnTheScreen();
  });

  it('disables Accept behind a rejection sheet that has just closed', async () => {
    await pressButton('Reject Installer at Cedar');

    await pressButton('Reject authorization');

    await waitFor(() => expect(screen.getByLabelText('Accept Installer at Harbor')).toBeDisabled());
  });

  it('disables Accept on the row that replaces a removed one', async () => {
    const release = server.deferResponses(ACCEPT_ROUTE);
    await pressButton('Accept Installer at Cedar');

    server.state.authorizations.shift();
    release();

    await waitFor(() => expect(getRowLabels()).toEqual(['Harbor, Installer, Pending']));
    expect(screen.getByLabelText('Accept Installer at Harbor')).toBeDisabled();
  });

  it('accepts the second row once the first has moved', async () => {
    await pressButton('Accept Installer at Cedar');
    await screen.findByRole('heading', { name: 'Active' });

    await pressButton('Accept Installer at Harbor');

    expect(await screen.findByLabelText('Harbor, Installer, Active')).toBeOnTheScreen();
  });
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
