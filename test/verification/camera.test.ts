import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { setAppState } from '@/test/support/appState';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { openTab, pressButton, renderApp } from '@/test/support/renderApp';

import { findHeading, scanAuthorization } from './steps';

const server = setUpApiServer();

describe('permission', () => {
  it('is explained before the system prompt appears', async () => {
    const device = createFakeDevice({ cameraPermission: 'undetermined' });

    await renderApp(server, { device });

    expect(screen.getByText(/uses the camera to read the QR code/)).toBeOnTheScreen();
    expect(device.scanner.requestPermission).not.toHaveBeenCalled();
  });

  it('starts the camera when the prompt is accepted', async () => {
    const device = createFakeDevice({ cameraPermission: 'undetermined' });
    await renderApp(server, { device });

    await pressButton('Scan a card');

    expect(device.scanner.isRunning()).toBe(true);
  });

  it('shows a notice when the prompt is refused', async () => {
    const device = createFakeDevice({ cameraPermission: 'undetermined' });
    device.scanner.promptResult = 'denied';
    await renderApp(server, { device });

    await pressButton('Scan a card');

    expect(await findHeading('The camera is turned off')).toBeOnTheScreen();
  });

  it('offers the system settings when denied', async () => {
    const device = createFakeDevice({ cameraPermission: 'denied' });
    await renderApp(server, { device });

    await pressButton('Open settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the camera after access is granted in the system settings', async () => {
    const device = createFakeDevice({ cameraPermission: 'denied' });
    await renderApp(server, { device });

    await setAppState('background');
    device.scanner.permission = 'granted';
    await setAppState('active');

    expect(device.scanner.isRunning()).toBe(true);
  });
});

describe('camera', () => {
  it('has its own notice when it fails to start', async () => {
    const { device } = await renderApp(server);

    await device.scanner.failToMount();

    expect(await findHeading('The camera didn’t start')).toBeOnTheScreen();
  });

  it('restarts on Try again', async () => {
    const { device } = await renderApp(server);
    await device.scanner.failToMount();

    await pressButton('Try again');

    expect(device.scanner.isRunning()).toBe(true);
  });

  it('stops on leaving its tab', async () => {
    const { device } = await renderApp(server);

    await openTab('Account');

    expect(device.scanner.isRunning()).toBe(false);
  });

  it('restarts on returning to its tab', async () => {
    const { device } = await renderApp(server);
    await openTab('Account');

    await openTab('Verify');

    expect(device.scanner.isRunning()).toBe(true);
  });

  it('stops in the background', async () => {
    const { device } = await renderApp(server);

    await setAppState('background');

    expect(device.scanner.isRunning()).toBe(false);
  });

  it('scans again on return from the background', async () => {
    const { device } = await renderApp(server);
    await setAppState('background');
    await setAppState('active');

    await device.scanner.scan(server.addAuthorization().public_id);

    expect(await findHeading('Active')).toBeOnTheScreen();
  });

  it('stops while a result is open', async () => {
    const { device } = await scanAuthorization(server);

    await findHeading('Active');

    expect(device.scanner.isRunning()).toBe(false);
  });
});

describe('torch', () => {
  it('turns on with its button', async () => {
    const { device } = await renderApp(server);

    await pressButton('Turn light on');

    expect(device.scanner.isTorchOn()).toBe(true);
  });

  it('is off when the camera restarts', async () => {
    const { device } = await renderApp(server);
    await pressButton('Turn light on');

    await openTab('Account');
    await openTab('Verify');

    expect(device.scanner.isTorchOn()).toBe(false);
  });
});
