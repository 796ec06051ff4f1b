import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import {
  fillField,
  findSelectedTab,
  openTab,
  pressButton,
  renderApp,
} from '@/test/support/renderApp';

const server = setUpApiServer();

beforeEach(async () => {
  await renderApp(server, { user: server.addUser({ display_name: 'Maya Okafor' }) });
  await openTab('Account');
  await pressButton('Edit profile');
});

it('starts with the current name', () => {
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Okafor');
});

it('shows the saved name on the Account tab', async () => {
  await fillField('Your name', 'Maya Lindqvist');

  await pressButton('Save');
  await findSelectedTab('Authorizations');
  await openTab('Account');

  expect(screen.getByText('Maya Lindqvist')).toBeOnTheScreen();
});

it('goes back without confirmation when nothing changed', async () => {
  await pressButton('Back');

  expect(await findSelectedTab('Account')).toBeOnTheScreen();
});

it('keeps unsaved changes when the user continues editing', async () => {
  await fillField('Your name', 'Maya Lindqvist');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Lindqvist');
});

it('discards unsaved changes after confirmation', async () => {
  await fillField('Your name', 'Maya Lindqvist');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});
