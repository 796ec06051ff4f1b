import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { setUpApiServer } from '@/test/support/apiServer';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { findSelectedTab, pressButton, renderApp } from '@/test/support/renderApp';

const server = setUpApiServer();
const RENDER_ERROR = new Error('Render failed');

async function renderCrashingApp() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createFakeDevice();
  device.scanner.View = () => {
    throw RENDER_ERROR;
  };
  await renderApp(server, { device });
  await screen.findByRole('heading', { name: 'Something went wrong' });
  consoleError.mockRestore();
  return device;
}

it('reports a render error as a crash', async () => {
  const device = await renderCrashingApp();

  expect(device.reportCrash).toHaveBeenCalledWith(RENDER_ERROR);
});

it('has a light status bar over its navy background', async () => {
  await renderCrashingApp();

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.statusBarStyle).toBe('light');
});

it('returns to Verify after a render error', async () => {
  const device = await renderCrashingApp();
  device.scanner.View = createFakeDevice().scanner.View;

  await pressButton('Back to Verify');

  expect(await findSelectedTab('Verify')).toBeOnTheScreen();
});
