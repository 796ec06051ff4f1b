import { screen, waitFor, within } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import {
  confirmInSheet,
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '@/test/support/renderApp';

const server = setUpApiServer();
const SHEET_TITLE = 'Delete your account?';
const FIELD_LABEL = 'Type DELETE to confirm';

async function openDeleteSheet() {
  const app = await renderApp(server, { user: server.addUser() });
  await openTab('Account');
  await pressButton('Delete account');
  return app;
}

it.each(['', 'DELET', 'delete'])('disables deletion while the field contains %j', async (text) => {
  await openDeleteSheet();

  await fillField(FIELD_LABEL, text);

  const sheet = within(screen.getByLabelText(SHEET_TITLE));
  expect(sheet.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

it.each(['DELETE', 'DELETE '])('deletes the account and signs out after %j', async (text) => {
  await openDeleteSheet();
  await fillField(FIELD_LABEL, text);

  await confirmInSheet(SHEET_TITLE, 'Delete account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(server.state.users).toHaveLength(0);
});

it.each([
  [['active', 'active', 'pending'], /Your 2 active and 1 pending authorizations are revoked/],
  [['pending', 'expired'], /Your 1 pending authorization is revoked/],
  [['rejected'], 'Your profile and photo are erased. This can’t be undone.'],
])('states what happens to authorizations %j', async (statuses, message) => {
  statuses.forEach((status) => server.addAuthorization({ effective_status: status }));

  await openDeleteSheet();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("tells a company's last admin to remove the company first", async () => {
  server.injectError('DELETE /account', 409, 'last_company_admin');
  await openDeleteSheet();
  await fillField(FIELD_LABEL, 'DELETE');

  await confirmInSheet(SHEET_TITLE, 'Delete account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Remove the company/);
});

it('requires the confirmation again after the sheet was closed', async () => {
  await openDeleteSheet();
  await fillField(FIELD_LABEL, 'DELETE');

  await pressButton('Keep my account');
  await pressButton('Delete account');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

it('counts the authorizations again each time the sheet opens', async () => {
  server.addAuthorization();
  await openDeleteSheet();
  await screen.findByText(/Your 1 active/);
  await pressButton('Keep my account');
  server.addAuthorization();

  await pressButton('Delete account');

  expect(await screen.findByText(/Your 2 active/)).toBeOnTheScreen();
});

it('states no count when the list cannot be reloaded', async () => {
  server.addAuthorization();
  await openDeleteSheet();
  await screen.findByText(/Your 1 active/);
  await pressButton('Keep my account');
  server.isReachable = false;

  await pressButton('Delete account');

  expect(await screen.findByText(/Any active or pending authorizations/)).toBeOnTheScreen();
});

describe('a deletion without a response', () => {
  async function confirmDeletion() {
    await fillField(FIELD_LABEL, 'DELETE');
    await confirmInSheet(SHEET_TITLE, 'Delete account');
  }

  it('is reported as done when it took effect', async () => {
    server.injectFault('DELETE /account', 'lose_response');
    await openDeleteSheet();

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('is reported as done once the connection returns', async () => {
    server.injectFault('DELETE /account', 'lose_response');
    const release = server.deferResponses('DELETE /account');
    const { device } = await openDeleteSheet();
    await confirmDeletion();
    await waitFor(() => expect(server.getRequests('DELETE /account')).toHaveLength(1));
    server.injectFault('POST /auth/refresh', 'disconnect');
    release();
    await screen.findByText(/may have worked/);
    await device.network.setConnected(false);

    server.clearFaults();
    await device.network.setConnected(true);

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('is not reported as done when the session had ended before it', async () => {
    server.injectFault('DELETE /account', 'disconnect');
    await openDeleteSheet();
    await screen.findByText('Your profile and photo are erased. This can’t be undone.');
    server.state.endSessions();

    await confirmDeletion();

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});
