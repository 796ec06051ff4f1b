import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { getTabs, openTab, renderApp } from '@/test/support/renderApp';

const server = setUpApiServer();

function expectTabs(names) {
  const tabs = getTabs();
  expect(tabs).toHaveLength(names.length);
  names.forEach((name, index) => expect(tabs[index]).toHaveAccessibleName(name));
}

it('shows two tabs to a verifier', async () => {
  await renderApp(server);

  expectTabs(['Verify', 'Account']);
});

it('shows four tabs to a representative', async () => {
  await renderApp(server, { user: server.addUser() });

  expectTabs(['Verify', 'My Card', 'Authorizations', 'Account']);
});

it('tells a signed-out user who an account is for', async () => {
  await renderApp(server);

  await openTab('Account');

  expect(screen.getByRole('heading', { name: 'Do you represent a company?' })).toBeOnTheScreen();
});

it('keeps the tab bar as a native view, so that its role applies to the tabs', async () => {
  await renderApp(server);

  expect(screen.getByTestId('tab-bar')).toHaveProp('collapsable', false);
});
