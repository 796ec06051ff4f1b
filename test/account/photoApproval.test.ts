import { screen, waitFor } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { getSavedPhotoUri } from '@/test/support/fakeDevice';
import {
  confirmInSheet,
  openTab,
  pressButton,
  renderApp,
  waitForQueries,
} from '@/test/support/renderApp';

const EARLIER_URL = 'https://sentby.example/media/earlier.jpg';
const CURRENT_URL = 'https://sentby.example/media/current.jpg';

const server = setUpApiServer();

async function launchOnTab(name, photoUrl = CURRENT_URL) {
  const app = await renderApp(server, { user: server.addUser({ photo_url: photoUrl }) });
  await openTab('Authorizations');
  await screen.findByRole('heading', { name: 'Active' });
  await openTab(name);
  return app;
}

async function choosePhoto() {
  await pressButton('Edit profile');
  await pressButton('Choose photo');
  await screen.findByRole('button', { name: 'Discard new photo' });
}

async function removePhoto() {
  await pressButton('Remove photo');
  await confirmInSheet('Remove your photo?', 'Remove photo');
  await screen.findByText('Photo removed');
}

describe('before Save', () => {
  it.each([
    [['Northgate'], 'Northgate'],
    [['Northgate', 'Northgate', 'Cedar'], 'Northgate and Cedar'],
    [['Northgate', 'Cedar', 'Harbor'], 'each of your companies'],
  ])('says that with cards from %j a new photo waits for %s', async (companyNames, approvers) => {
    for (const name of companyNames) {
      server.addAuthorization({ company_name: name, rep_photo_url: CURRENT_URL });
    }
    await launchOnTab('Account');

    await choosePhoto();

    expect(screen.getByText(`approval from ${approvers}.`, { exact: false })).toBeOnTheScreen();
  });

  it('mentions no approval for a first photo', async () => {
    server.addAuthorization();
    await launchOnTab('Account', null);

    await choosePhoto();

    expect(screen.queryByText(/approval/)).not.toBeOnTheScreen();
  });

  it('mentions the approval for a photo that follows a removal', async () => {
    server.addAuthorization({ rep_photo_url: CURRENT_URL });
    await launchOnTab('Account');
    await removePhoto();

    await choosePhoto();

    expect(screen.getByText(/will need approval/)).toBeOnTheScreen();
  });
});

it('shows that a saved photo is waiting', async () => {
  server.addAuthorization({ rep_photo_url: CURRENT_URL });
  await launchOnTab('Account');
  await choosePhoto();

  await pressButton('Save');

  expect(await screen.findByText('New photo awaiting approval')).toBeOnTheScreen();
});

describe.each([
  ['pending_review', 'New photo awaiting approval'],
  ['declined', 'Latest photo declined'],
])('the photo status %s', (photoStatus, label) => {
  it.each(['My Card', 'Authorizations', 'Account'])('shows on %s with its company', async (tab) => {
    server.addAuthorization({ company_name: 'Cedar', photo_status: photoStatus });

    await launchOnTab(tab);

    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.getByText('Cedar')).toBeOnTheScreen();
  });
});

it.each([
  ['pending_review', EARLIER_URL, /^Northgate Energy is still to approve.*your earlier photo/],
  ['declined', null, /^Northgate Energy declined your photo.*your initials/],
])(
  'says in the detail what verifiers see when the status is %s',
  async (photoStatus, url, message) => {
    server.addAuthorization({ photo_status: photoStatus, rep_photo_url: url });
    await launchOnTab('Authorizations');

    await pressButton(/^Northgate Energy/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

it('lists on Account only the companies that have not approved, once each', async () => {
  server.addAuthorization({ company_name: 'Cedar', rep_photo_url: CURRENT_URL });
  server.addAuthorization({ company_name: 'Harbor', photo_status: 'pending_review' });
  server.addAuthorization({ company_name: 'Harbor', photo_status: 'pending_review' });

  await launchOnTab('Account');

  expect(screen.getByText(/Cedar|Harbor/)).toHaveTextContent('Harbor');
});

it("shows on a card the photo that its company's verifiers see", async () => {
  server.addAuthorization({ photo_status: 'pending_review', rep_photo_url: EARLIER_URL });

  await launchOnTab('My Card');

  expect(await screen.findByLabelText('Photo of Maya Okafor')).toHaveProp('source', [
    { uri: getSavedPhotoUri(EARLIER_URL) },
  ]);
});

it('deletes the saved earlier photo once the new one is approved', async () => {
  const card = server.addAuthorization({
    photo_status: 'pending_review',
    rep_photo_url: EARLIER_URL,
  });
  const { device } = await launchOnTab('Verify');
  await waitForQueries();
  Object.assign(card, { photo_status: 'visible', rep_photo_url: CURRENT_URL });

  await openTab('My Card');

  await waitFor(() => expect([...device.photoStorage.savedUrls]).toEqual([CURRENT_URL]));
});

it('shows initials on a card after Remove photo', async () => {
  server.addAuthorization({ photo_status: 'pending_review', rep_photo_url: EARLIER_URL });
  await launchOnTab('Account');
  await removePhoto();

  await openTab('My Card');

  expect(await screen.findByText('MO')).toBeOnTheScreen();
});
