import { screen, userEvent, within } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { pressButton } from '@/test/support/renderApp';

import {
  COMPANY_ROUTE,
  findConfirmedSummary,
  findHeading,
  getResultAnnouncements,
  scanAuthorization,
  VERIFY_ROUTE,
} from './steps';

const WARNING =
  'Anyone could have registered this company name. Call them on a number you already have.';

const server = setUpApiServer();

it('shows a confirmed domain without a warning', async () => {
  await scanAuthorization(server, { company_website: 'https://www.northgate.example/about' });

  expect(await screen.findByText('northgate.example · confirmed')).toBeOnTheScreen();
  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});

it.each([null, 'other.example'])('warns when the verified domain is %s', async (domain) => {
  await scanAuthorization(server, { company_verified_domain: domain });

  expect(await screen.findByText('northgate.example · not confirmed')).toBeOnTheScreen();
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

it('does not say that an unconfirmed company authorized the representative', async () => {
  await scanAuthorization(server, { company_verified_domain: null });

  expect(await screen.findByText('Company not confirmed')).toBeOnTheScreen();
  expect(screen.queryByText(/Authorized by/)).not.toBeOnTheScreen();
});

it('warns about a company without a website', async () => {
  await scanAuthorization(server, { company_website: null, company_verified_domain: null });

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

it.each([
  { status: 500, body: { code: 'internal_error', message: 'Internal error' } },
  { status: 200, body: { verified_domain: true } },
  'disconnect' as const,
])('says that the company could not be checked when its request yields %j', async (fault) => {
  server.injectFault(COMPANY_ROUTE, fault);

  await scanAuthorization(server);

  expect(await screen.findByText("Company couldn't be checked")).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});

it('repeats only the failed company request on Check again', async () => {
  server.injectFault(COMPANY_ROUTE, 'disconnect');
  await scanAuthorization(server);
  await screen.findByText("Company couldn't be checked");
  server.clearFaults();

  await pressButton('Check again');

  expect(await findConfirmedSummary()).toBeOnTheScreen();
  expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

it('shows the status while the confirmation request is pending', async () => {
  server.deferResponses(COMPANY_ROUTE);

  await scanAuthorization(server);

  expect(await findHeading('Active')).toBeOnTheScreen();
  expect(screen.getByText('Checking company…')).toBeOnTheScreen();
});

it('announces the warning with the status', async () => {
  await scanAuthorization(server, { company_verified_domain: null });

  await screen.findByText(WARNING);

  expect(getResultAnnouncements()).toContain(
    `Active. Company not confirmed. Maya Okafor, Field Technician. ${WARNING}`,
  );
});

it('leaves a non-ASCII domain in punycode', async () => {
  await scanAuthorization(server, {
    company_website: 'https://xn--nrthgate-nbh.example',
    company_verified_domain: 'xn--nrthgate-nbh.example',
  });

  expect(await screen.findByText('xn--nrthgate-nbh.example · confirmed')).toBeOnTheScreen();
});

it('explains the confirmation when the row is tapped', async () => {
  await scanAuthorization(server);

  await pressButton(/northgate.example · confirmed/);

  expect(screen.getByText(/^Confirmed means/)).toBeOnTheScreen();
  expect(screen.getByText(/with one from a bill/)).toBeOnTheScreen();
});

it('opens an unconfirmed website from the explanation', async () => {
  const { device } = await scanAuthorization(server, { company_verified_domain: null });
  await pressButton(/northgate.example · not confirmed/);

  await userEvent.press(screen.getByRole('link', { name: 'Open website' }));

  expect(device.openUrl).toHaveBeenCalledWith('https://northgate.example');
});

it('reports a website that cannot be opened inside the explanation', async () => {
  const { device } = await scanAuthorization(server, { company_verified_domain: null });
  device.openUrl.mockRejectedValue(new Error('No browser is installed'));
  await pressButton(/northgate.example · not confirmed/);
  const sheet = within(screen.getByLabelText('Website not confirmed'));

  await userEvent.press(sheet.getByRole('link', { name: 'Open website' }));

  expect(await sheet.findByRole('alert')).toHaveTextContent(/couldn’t open the website/);
});
