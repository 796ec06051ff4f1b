import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { pressButton } from '@/test/support/renderApp';

import { openAuthorizations, openDetail } from './steps';

const WARNING = /Sentby hasn’t confirmed who runs this company/;

const server = setUpApiServer();

it.each([
  ['northgate.example · confirmed', {}],
  ['northgate.example · not confirmed', { company_verified_domain: null }],
  ['No website given', { company_website: null, company_verified_domain: null }],
])('shows "%s" on a pending row', async (badgeText, company) => {
  server.addAuthorization({ effective_status: 'pending', ...company });

  await openAuthorizations(server);

  expect(await screen.findByText(badgeText)).toBeOnTheScreen();
});

it('explains the badge when it is pressed', async () => {
  server.addAuthorization({ effective_status: 'pending', company_verified_domain: null });
  await openAuthorizations(server);

  await pressButton(/not\sconfirmed/);

  expect(screen.getByRole('heading', { name: 'Website not confirmed' })).toBeOnTheScreen();
});

it('warns in the detail before an unconfirmed company is accepted', async () => {
  server.addAuthorization({ effective_status: 'pending', company_verified_domain: null });

  await openDetail(server);

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

it('does not warn about a confirmed company', async () => {
  server.addAuthorization({ effective_status: 'pending' });

  await openDetail(server);

  expect(screen.getByRole('button', { name: 'northgate.example · confirmed' })).toBeOnTheScreen();
  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});

it("says on an unconfirmed company's row that it will see the photo", async () => {
  server.addAuthorization({ effective_status: 'pending', company_verified_domain: null });

  await openAuthorizations(server);

  expect(await screen.findByText(/This company will see your photo/)).toBeOnTheScreen();
});
