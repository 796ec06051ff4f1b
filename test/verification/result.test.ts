import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { ScreenStackItem } from 'react-native-screens';

import { formatDate, formatDateTime } from '@/lib/common/formatDate';
import { setUpApiServer } from '@/test/support/apiServer';
import { renderApp } from '@/test/support/renderApp';

import {
  findConfirmedSummary,
  findHeading,
  getResultAnnouncements,
  renderAppAndScan,
  scanAuthorization,
  VERIFY_ROUTE,
} from './steps';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const EXPIRES_AT = '2026-06-30T12:00:00.000Z';
const REFUSAL_ADVICE = "Don't let them in or pay. Call the company on a number you already have.";
const NO_PHOTO_ADVICE = "There's no photo. Ask for photo ID and compare the name.";
const PENDING_ADVICE = "They haven't accepted this authorization. Ask them to, then check again.";

const server = setUpApiServer();

it.each([
  ['active', 'Active', 'Authorized by Northgate Energy', NO_PHOTO_ADVICE],
  ['pending', 'Pending', 'Not authorized yet', PENDING_ADVICE],
  ['revoked', 'Revoked', 'No longer authorized', REFUSAL_ADVICE],
  ['rejected', 'Rejected', 'This authorization was declined', REFUSAL_ADVICE],
  ['expired', 'Expired', `Ended on ${formatDate(EXPIRES_AT)}`, REFUSAL_ADVICE],
] as const)('shows the wording for the %s status', async (status, label, summary, advice) => {
  await scanAuthorization(server, { effective_status: status, expires_at: EXPIRES_AT });

  expect(await findHeading(label)).toBeOnTheScreen();
  expect(await screen.findByText(summary)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

it.each([
  ['active', notificationAsync, 'success'],
  ['pending', notificationAsync, 'warning'],
  ['revoked', notificationAsync, 'error'],
  ['rejected', impactAsync, 'heavy'],
  ['expired', impactAsync, 'rigid'],
] as const)('plays the haptic for the %s status once', async (status, playHaptic, hapticType) => {
  await scanAuthorization(server, { effective_status: status });

  await screen.findByText('northgate.example · confirmed');

  expect(jest.mocked(playHaptic).mock.calls).toEqual([[hapticType]]);
});

it('announces the status and the representative to screen readers', async () => {
  await scanAuthorization(server, { effective_status: 'revoked' });

  await findHeading('Revoked');

  expect(getResultAnnouncements()).toContain(
    'Revoked. No longer authorized. Maya Okafor, Field Technician.',
  );
});

it('shows the representative, the company and the dates', async () => {
  const authorization = server.addAuthorization({ expires_at: EXPIRES_AT });

  await renderAppAndScan(server, authorization.public_id);

  for (const expectedText of [
    'Maya Okafor',
    'Field Technician',
    authorization.public_id,
    'Northgate Energy',
    'Gas and electricity for homes in the north.',
    formatDate(authorization.issued_at),
    formatDateTime(EXPIRES_AT),
    /^Checked today at /,
  ]) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

it('says when there is no end date', async () => {
  await scanAuthorization(server, { expires_at: null });

  expect(await screen.findByText('No end date')).toBeOnTheScreen();
});

it.each([
  ['active', 'Expires'],
  ['pending', 'Expires'],
  ['revoked', 'Was due to end'],
  ['rejected', 'Was due to end'],
  ['expired', 'Ended'],
] as const)('labels the expiry of the %s status with "%s"', async (status, label) => {
  await scanAuthorization(server, { effective_status: status, expires_at: EXPIRES_AT });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it.each([
  ['active', 'light'],
  ['pending', 'dark'],
] as const)('gives the %s status a %s status bar', async (status, expectedStyle) => {
  await scanAuthorization(server, { effective_status: status });

  await screen.findByText('Maya Okafor');

  const resultScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(resultScreen.props.statusBarStyle).toBe(expectedStyle);
});

it("opens the company's website", async () => {
  const { device } = await scanAuthorization(server);

  await userEvent.press(await screen.findByRole('link', { name: 'Open website' }));

  expect(device.openUrl).toHaveBeenCalledWith('https://northgate.example');
});

it("does not send a signed-in user's access token", async () => {
  const { device } = await renderApp(server, { user: server.addUser() });

  await device.scanner.scan(server.addAuthorization().public_id);
  await findHeading('Active');

  expect(server.getRequests(VERIFY_ROUTE)).toMatchObject([{ accessToken: undefined }]);
});

it('shows initials when there is no photo or logo', async () => {
  await scanAuthorization(server);

  expect(await screen.findByText('MO')).toBeOnTheScreen();
  expect(screen.getByText('NE')).toBeOnTheScreen();
});

describe('a logo that fails to load', () => {
  async function showResultWithFailedLogo() {
    const app = await scanAuthorization(server, {
      company_logo_url: `${server.url}/media/logo.png`,
    });
    await findConfirmedSummary();
    fireEvent(screen.getByLabelText('Northgate Energy logo'), 'error', { nativeEvent: {} });
    return app;
  }

  it('is replaced by initials', async () => {
    await showResultWithFailedLogo();

    expect(screen.getByText('NE')).toBeOnTheScreen();
  });

  it('is requested again when the connection returns', async () => {
    const { device } = await showResultWithFailedLogo();
    await device.network.setConnected(false);

    await device.network.setConnected(true);

    expect(screen.getByLabelText('Northgate Energy logo')).toBeOnTheScreen();
  });
});
