import { screen, waitFor } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { setAppState } from '@/test/support/appState';
import {
  fillField,
  findSelectedTab,
  openTab,
  pressButton,
  renderApp,
  waitForQueries,
} from '@/test/support/renderApp';

const server = setUpApiServer();
const PHOTO_URL = 'https://sentby.example/media/maya.jpg';

async function choosePhoto() {
  await pressButton('Choose photo');
  await screen.findByRole('button', { name: 'Discard new photo' });
}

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

it('does not send a name that was not edited', async () => {
  await choosePhoto();

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(server.getRequests('PATCH /me')).toHaveLength(0);
});

it('says when to try again after too many uploads', async () => {
  server.injectError('PUT /me/photo', 429, 'rate_limited', { retryAfterSeconds: 600 });
  await choosePhoto();

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/lot of photos.*in 10 minutes/);
});

it('says so when the server is too busy for an upload', async () => {
  server.injectError('PUT /me/photo', 503, 'server_busy');
  await choosePhoto();

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/very busy/);
});

describe('a name that another phone saved meanwhile', () => {
  async function renameOnAnotherPhone() {
    await waitForQueries();
    await setAppState('background');
    Object.assign(server.state.users[0], { display_name: 'Maya Berg', photo_url: PHOTO_URL });
    await setAppState('active');
    await screen.findByLabelText(/^Photo of/);
  }

  it('replaces an unedited name', async () => {
    await renameOnAnotherPhone();

    await waitFor(() => expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Berg'));
  });

  it('does not replace an edited name', async () => {
    await fillField('Your name', 'Maya Lindqvist');

    await renameOnAnotherPhone();

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Lindqvist');
  });
});

describe('saving a new photo and name', () => {
  async function savePhotoAndName() {
    await choosePhoto();
    await fillField('Your name', 'Maya Lindqvist');
    await pressButton('Save');
  }

  it('cannot be discarded while it is under way', async () => {
    server.deferResponses('PUT /me/photo');
    await savePhotoAndName();
    await screen.findByRole('button', { name: 'Save', busy: true });

    await pressButton('Back');

    expect(await screen.findByText(/Still saving/)).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  it.each(['PUT /me/photo', 'PATCH /me'])(
    'completes when the response of %s is lost',
    async (route) => {
      server.injectFault(route, 'lose_response');

      await savePhotoAndName();

      expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
    },
  );

  it('is not called discarded when its outcome is unknown', async () => {
    server.injectFault('PUT /me/photo', 'lose_response');
    server.injectFault('GET /me', 'disconnect');
    await savePhotoAndName();
    await screen.findByRole('alert');

    await pressButton('Back');

    expect(await screen.findByText(/Your last save may have worked/)).toBeOnTheScreen();
  });

  describe('when only the photo succeeds', () => {
    beforeEach(async () => {
      server.injectError('PATCH /me', 500, 'internal_error');
      await savePhotoAndName();
      await screen.findByRole('alert');
    });

    it('says which part was saved', () => {
      expect(screen.getByText('Your new photo is saved.')).toBeOnTheScreen();
    });

    it('says that discarding keeps the photo', async () => {
      await pressButton('Back');

      expect(await screen.findByText(/Your new photo is already saved/)).toBeOnTheScreen();
    });

    it('does not upload the photo again on a retry', async () => {
      server.clearFaults();

      await pressButton('Save');

      await screen.findByText('Profile saved');
      expect(server.getRequests('PUT /me/photo')).toHaveLength(1);
    });
  });
});
