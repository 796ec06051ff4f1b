import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { setAppState } from '@/test/support/appState';
import { pressButton } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import { findHeading, scanAuthorization } from './steps';

const REPORT_ROUTE = 'POST /verify/{publicId}/reports';
const TWO_MINUTES_MS = 120_000;

const server = setUpApiServer();

async function openReportSheet(overrides = {}) {
  await scanAuthorization(server, overrides);
  await screen.findByText(/^northgate.example · .*confirmed$/);
  await pressButton('Report this visit');
}

async function selectReason(name = 'They behaved badly') {
  await userEvent.press(screen.getByRole('radio', { name }));
}

async function sendReport(reasonLabel?: string) {
  await selectReason(reasonLabel);
  await pressButton('Send report');
}

describe.each([
  ['They tried to use this card', 'inactive_authorization', 'Northgate Energy'],
  ["They don't match the photo or name", 'identity_mismatch', 'Northgate Energy'],
  ['They behaved badly', 'misconduct', 'Northgate Energy'],
  ['The company looks fake', 'fake_company', 'Sentby, not the company'],
  ['The photo or text is offensive', 'offensive_content', 'Sentby, not the company'],
])('%s', (label, reason, recipient) => {
  beforeEach(() => openReportSheet({ effective_status: 'revoked' }));

  it(`is listed as going to ${recipient}`, () => {
    const group = within(screen.getByLabelText(`Goes to ${recipient}`));

    expect(group.getByRole('radio', { name: label })).toBeOnTheScreen();
  });

  it(`is sent as ${reason}`, async () => {
    await sendReport(label);

    await findHeading('Report sent');
    expect(server.getRequests(REPORT_ROUTE).map(({ body }) => body)).toEqual([{ reason }]);
  });
});

it('does not offer the reason for an inactive card on an active result', async () => {
  await openReportSheet();

  expect(screen.queryByText('They tried to use this card')).not.toBeOnTheScreen();
});

it("does not present an unconfirmed company's name as the recipient", async () => {
  await openReportSheet({ company_verified_domain: null });

  expect(screen.getByText('Goes to whoever registered “Northgate Energy”')).toBeOnTheScreen();
});

it('asks for a reason before sending', async () => {
  await openReportSheet();

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose what happened.');
});

it('stays open while sending', async () => {
  server.deferResponses(REPORT_ROUTE);
  await openReportSheet();
  await sendReport();
  const sendButton = await screen.findByRole('button', { name: 'Send report', busy: true });

  fireEvent(sendButton, 'requestClose');

  expect(sendButton).toBeOnTheScreen();
});

it('says when the limit ends', async () => {
  server.injectError(REPORT_ROUTE, 429, 'rate_limited', { retryAfterSeconds: 1800 });
  await openReportSheet();

  await sendReport();

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Too many reports.*in 30 minutes/);
});

it('sends the same reason again after a lost connection', async () => {
  await openReportSheet();
  server.isReachable = false;
  await sendReport();
  await screen.findByText(/your report may not have arrived/);
  server.isReachable = true;

  await pressButton('Send report');

  expect(await findHeading('Report sent')).toBeOnTheScreen();
});

it('keeps the selected reason when the result goes out of date', async () => {
  enableFakeTimers();
  await openReportSheet();
  await selectReason();

  await advanceTime(TWO_MINUTES_MS);

  expect(screen.getByText('This check is out of date')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'They behaved badly' })).toBeChecked();
});

it('keeps the selected reason when the app returns from the background', async () => {
  await openReportSheet();
  await selectReason();

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByRole('radio', { name: 'They behaved badly' })).toBeChecked();
});

it('reports a result that is already out of date', async () => {
  enableFakeTimers();
  await scanAuthorization(server);
  await findHeading('Active');
  await advanceTime(TWO_MINUTES_MS);

  await pressButton('Report this visit');
  await sendReport();

  expect(await findHeading('Report sent')).toBeOnTheScreen();
});
