import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { openTab, renderApp } from '@/test/support/renderApp';

const server = setUpApiServer();

it('tells a signed-out user who an account is for', async () => {
  await renderApp(server);

  await openTab('Account');

  expect(screen.getByRole('heading', { name: 'Do you represent a company?' })).toBeOnTheScreen();
});
