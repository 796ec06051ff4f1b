import { screen, within } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { setAppState } from '@/test/support/appState';
import { openTab, pressButton, waitForQueries } from '@/test/support/renderApp';

import { findRow, openAuthorizations, pullToRefresh } from './steps';

const server = setUpApiServer();

it.each([
  ['pending', 'Pending', 'Pending'],
  ['active', 'Active', 'Active'],
  ['revoked', 'Past', 'Revoked'],
  ['rejected', 'Past', 'Rejected'],
  ['expired', 'Past', 'Expired'],
] as const)('lists the status %s under %s only', async (status, group, statusLabel) => {
  server.addAuthorization({ effective_status: status });

  await openAuthorizations(server);

  expect(await findRow(statusLabel)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^(Pending|Active|Past)$/ })).toHaveTextContent(group);
});

it('orders the rows as pending, active, past', async () => {
  server.addAuthorization({ effective_status: 'expired' });
  server.addAuthorization({ effective_status: 'active' });
  server.addAuthorization({ effective_status: 'pending' });

  await openAuthorizations(server);

  const [first, second, third] = await screen.findAllByLabelText(/^Northgate Energy, /);
  expect(first).toHaveAccessibleName(/Pending$/);
  expect(second).toHaveAccessibleName(/Active$/);
  expect(third).toHaveAccessibleName(/Expired$/);
});

it('shows the logo, company, role and status in a row', async () => {
  server.addAuthorization({ company_logo_url: `${server.url}/media/logo.png` });

  await openAuthorizations(server);

  const row = within(await findRow('Active'));
  expect(row.getByLabelText('Northgate Energy logo')).toBeOnTheScreen();
  expect(row.getByText('Northgate Energy')).toBeOnTheScreen();
  expect(row.getByText('Field Technician')).toBeOnTheScreen();
  expect(row.getByText('Active')).toBeOnTheScreen();
});

it('counts the pending authorizations in the header', async () => {
  server.addAuthorization({ effective_status: 'pending' });
  server.addAuthorization({ effective_status: 'pending' });
  server.addAuthorization();

  await openAuthorizations(server);

  expect(await screen.findByText('2 are waiting for your answer')).toBeOnTheScreen();
});

it('says that older past authorizations are left out once there are 100', async () => {
  for (let count = 0; count < 100; count += 1) {
    server.addAuthorization({ effective_status: 'expired' });
  }

  await openAuthorizations(server);

  expect(await screen.findByText(/Only your most recent past/)).toBeOnTheScreen();
});

it('explains an empty list', async () => {
  await openAuthorizations(server);

  expect(await screen.findByText('No authorizations yet.')).toBeOnTheScreen();
  expect(screen.getByText('Companies issue them to your work email.')).toBeOnTheScreen();
});

it('shows the signed-in email when nothing is pending', async () => {
  await openAuthorizations(server);
  await screen.findByText('No authorizations yet.');

  expect(screen.getByText('maya@northgate.example')).toBeOnTheScreen();
});

it('shows a skeleton while the list loads', async () => {
  server.deferResponses('GET /authorizations');

  await openAuthorizations(server);

  expect(
    screen.getByRole('progressbar', { name: 'Loading your authorizations' }),
  ).toBeOnTheScreen();
});

it('loads the list on retry after a server error', async () => {
  server.addAuthorization();
  server.injectError('GET /authorizations', 500, 'internal_error');
  await openAuthorizations(server);
  await screen.findByText('Couldn’t load your authorizations');
  server.clearFaults();

  await pressButton('Try again');

  expect(await findRow('Active')).toBeOnTheScreen();
});

it('keeps the rows when a refresh fails', async () => {
  server.addAuthorization();
  await openAuthorizations(server);
  await findRow('Active');
  server.injectError('GET /authorizations', 500, 'internal_error');

  pullToRefresh();

  expect(await screen.findByText(/couldn’t be updated/)).toBeOnTheScreen();
  expect(await findRow('Active')).toBeOnTheScreen();
});

describe('an authorization issued after the list loaded', () => {
  beforeEach(async () => {
    await openAuthorizations(server);
    await screen.findByText('No authorizations yet.');
    await waitForQueries();
  });

  it('appears on pull to refresh', async () => {
    server.addAuthorization({ effective_status: 'pending' });

    pullToRefresh();

    expect(await findRow('Pending')).toBeOnTheScreen();
  });

  it('appears on Check again', async () => {
    server.addAuthorization({ effective_status: 'pending' });

    await pressButton('Check again');

    expect(await findRow('Pending')).toBeOnTheScreen();
  });

  it('appears on returning to the tab', async () => {
    await openTab('Verify');
    server.addAuthorization({ effective_status: 'pending' });

    await openTab('Authorizations');

    expect(await findRow('Pending')).toBeOnTheScreen();
  });

  it('appears on returning to the app', async () => {
    await setAppState('background');
    server.addAuthorization({ effective_status: 'pending' });

    await setAppState('active');

    expect(await findRow('Pending')).toBeOnTheScreen();
  });
});
