import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { pressButton } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import {
  COMPANY_ROUTE,
  findHeading,
  renderAppAndScan,
  scanAuthorization,
  VERIFY_ROUTE,
} from './steps';

const CONNECTION_TITLE = 'Verification needs a connection';
const UNEXPECTED_TITLE = 'The check didn’t work';

const server = setUpApiServer();

it('shows that it is checking until the server answers', async () => {
  server.deferResponses(VERIFY_ROUTE);

  await scanAuthorization(server);

  expect(await findHeading('Checking…')).toBeOnTheScreen();
});

it('reports an unknown ID', async () => {
  await renderAppAndScan(server, 'AU-ZZZZ-ZZZZ');

  expect(await findHeading('No authorization found with this ID')).toBeOnTheScreen();
  expect(screen.getByText('AU-ZZZZ-ZZZZ')).toBeOnTheScreen();
});

it('advises refusing the holder of an unknown ID', async () => {
  await renderAppAndScan(server, 'AU-ZZZZ-ZZZZ');

  expect(await screen.findByText(/don’t let them in or pay/)).toBeOnTheScreen();
});

it.each([
  'disconnect' as const,
  { status: 404, body: { code: 'not_found', message: 'Not found' } },
  { status: 429, body: '' },
  { status: 503, body: '' },
])('says that the person has not been checked and whom to call after %j', async (fault) => {
  server.injectFault(VERIFY_ROUTE, fault);

  await scanAuthorization(server);

  expect(await screen.findByText(/hasn’t been checked.*call the company/)).toBeOnTheScreen();
});

it('asks for a connection when the phone is offline', async () => {
  server.isReachable = false;
  const device = createFakeDevice({ isConnected: false });

  await renderAppAndScan(server, server.addAuthorization().public_id, device);

  expect(await findHeading(CONNECTION_TITLE)).toBeOnTheScreen();
  expect(
    screen.getByText(/Connect to Wi-Fi or mobile data, or call the company/),
  ).toBeOnTheScreen();
});

it('does not ask an online phone for Wi-Fi when the server is down', async () => {
  server.isReachable = false;

  await scanAuthorization(server);

  expect(await screen.findByText(/^Sentby can’t be reached/)).toBeOnTheScreen();
  expect(screen.queryByText(/Wi-Fi/)).not.toBeOnTheScreen();
});

it('shows that it is checking while NetInfo falsely reports no connection', async () => {
  server.deferResponses(VERIFY_ROUTE);
  server.deferResponses(COMPANY_ROUTE);
  const device = createFakeDevice({ isConnected: false });

  await renderAppAndScan(server, server.addAuthorization().public_id, device);

  expect(screen.getByRole('heading', { name: 'Checking…' })).toBeOnTheScreen();
});

it('counts an error response as proof of a connection', async () => {
  await renderAppAndScan(server, 'AU-ZZZZ-ZZZZ', createFakeDevice({ isConnected: false }));

  await findHeading('No authorization found with this ID');

  expect(onlineManager.isOnline()).toBe(true);
});

it('retries automatically when the connection returns', async () => {
  server.isReachable = false;
  const { device } = await scanAuthorization(server);
  await findHeading(CONNECTION_TITLE);
  await device.network.setConnected(false);

  server.isReachable = true;
  await device.network.setConnected(true);

  expect(await findHeading('Active')).toBeOnTheScreen();
});

it('times out after 8 seconds', async () => {
  enableFakeTimers();
  server.deferResponses(VERIFY_ROUTE);
  await scanAuthorization(server);

  await advanceTime(8000);

  expect(await findHeading(CONNECTION_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/No answer came in time/)).toBeOnTheScreen();
});

it('reports the rate limit without retrying', async () => {
  server.injectError(VERIFY_ROUTE, 429, 'rate_limited');

  await scanAuthorization(server);

  expect(await findHeading('Too many checks, try again shortly')).toBeOnTheScreen();
  expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

it.each([
  ['a server error', 500, { code: 'internal_error', message: 'Internal error' }],
  ["a captive portal's page", 200, '<html>Sign in to Wi-Fi</html>'],
  ['an empty body', 200, ''],
  ['unrelated JSON', 200, { status: 'active' }],
  ["a proxy's HTML 404", 404, '<html>Not Found</html>'],
  ["a proxy's JSON 404", 404, { code: 404, message: 'Not Found' }],
  ['an unknown route', 404, { code: 'route_not_found', message: 'No such route' }],
])('shows a neutral error for %s', async (_description, status, body) => {
  server.injectFault(VERIFY_ROUTE, { status, body });

  await scanAuthorization(server);

  expect(await findHeading(UNEXPECTED_TITLE)).toBeOnTheScreen();
});

it.each([
  { effective_status: 'suspended' },
  { public_id: 'AU-ZZZZ-ZZZZ' },
  { issued_at: 'yesterday' },
  { company_website: 'tel:5550100' },
])('shows a neutral error for a result with %j', async (overrides) => {
  const { public_id } = server.addAuthorization();
  const validBody = await (await fetch(`${server.url}/verify/${public_id}`)).json();
  server.injectFault(VERIFY_ROUTE, { status: 200, body: { ...validBody, ...overrides } });

  await renderAppAndScan(server, public_id);

  expect(await findHeading(UNEXPECTED_TITLE)).toBeOnTheScreen();
});

it('recovers on Try again', async () => {
  server.injectError(VERIFY_ROUTE, 503, 'database_unavailable');
  await scanAuthorization(server);
  await findHeading(UNEXPECTED_TITLE);

  server.clearFaults();
  await pressButton('Try again');

  expect(await findHeading('Active')).toBeOnTheScreen();
});
