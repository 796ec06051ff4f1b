import { fireEvent, screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { pressButton } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import { findConfirmedSummary, scanAuthorization } from './steps';

const PHOTO_LABEL = 'Photo of Maya Okafor';
const ENLARGED_PHOTO_LABEL = 'Enlarged photo of Maya Okafor';
const COMPARISON_ADVICE =
  "Compare this photo with their face. If it's not them, don't let them in.";
const FAILURE_ADVICE = "The photo didn't load. Try again, or ask for photo ID.";

const server = setUpApiServer();

async function showResultWithPhoto() {
  const app = await scanAuthorization(server, { rep_photo_url: `${server.url}/media/photo.jpg` });
  await findConfirmedSummary();
  return app;
}

function emitImageEvent(label: string, eventName: 'load' | 'error') {
  fireEvent(screen.getByLabelText(label, { includeHiddenElements: true }), eventName, {
    nativeEvent: {},
  });
}

it('shows that the photo is loading', async () => {
  await showResultWithPhoto();

  expect(screen.getByLabelText('Loading photo')).toBeOnTheScreen();
});

it('advises comparing a loaded photo', async () => {
  await showResultWithPhoto();

  emitImageEvent(PHOTO_LABEL, 'load');

  expect(screen.getByText(COMPARISON_ADVICE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading photo')).not.toBeOnTheScreen();
});

it('does not cache the photo', async () => {
  await showResultWithPhoto();

  expect(screen.getByLabelText(PHOTO_LABEL)).toHaveProp('cachePolicy', 'none');
});

it('says that the photo failed, not that there is none', async () => {
  await showResultWithPhoto();

  emitImageEvent(PHOTO_LABEL, 'error');

  expect(screen.getByText(FAILURE_ADVICE)).toBeOnTheScreen();
  expect(screen.getByText('MO')).toBeOnTheScreen();
});

it('requests a failed photo on Try again', async () => {
  await showResultWithPhoto();
  emitImageEvent(PHOTO_LABEL, 'error');

  await pressButton('Try again');

  expect(screen.getByLabelText('Loading photo')).toBeOnTheScreen();
});

it('requests a failed photo when the connection returns', async () => {
  const { device } = await showResultWithPhoto();
  await device.network.setConnected(false);
  emitImageEvent(PHOTO_LABEL, 'error');

  await device.network.setConnected(true);

  expect(screen.getByLabelText('Loading photo')).toBeOnTheScreen();
});

describe('after 8 seconds without a response', () => {
  beforeEach(async () => {
    enableFakeTimers();
    await showResultWithPhoto();
    await advanceTime(8000);
  });

  it('says that the photo failed', () => {
    expect(screen.getByText(FAILURE_ADVICE)).toBeOnTheScreen();
  });

  it('still shows the photo when it arrives', () => {
    emitImageEvent(PHOTO_LABEL, 'load');

    expect(screen.getByText(COMPARISON_ADVICE)).toBeOnTheScreen();
  });
});

describe('the enlarged photo', () => {
  beforeEach(async () => {
    await showResultWithPhoto();
    emitImageEvent(PHOTO_LABEL, 'load');
    await pressButton('Enlarge photo of Maya Okafor');
  });

  it("closes on VoiceOver's escape gesture", () => {
    fireEvent(screen.getByLabelText(ENLARGED_PHOTO_LABEL), 'accessibilityEscape');

    expect(screen.queryByLabelText(ENLARGED_PHOTO_LABEL)).not.toBeOnTheScreen();
  });

  it('is requested on Try again after it failed', async () => {
    emitImageEvent(ENLARGED_PHOTO_LABEL, 'error');

    await pressButton('Try again');

    expect(screen.getByLabelText('Loading photo')).toBeOnTheScreen();
  });
});
