import { screen, within } from '@testing-library/react-native';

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
  await renderApp(server, { user: server.addUser() });
  await openTab('Account');
  await pressButton('Delete account');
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
