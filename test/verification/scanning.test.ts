import { screen } from '@testing-library/react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { openTab, pressButton, renderApp } from '@/test/support/renderApp';
import { advanceTime, enableFakeTimers } from '@/test/support/timers';

import { findHeading, renderAppAndScan, VERIFY_ROUTE } from './steps';

const server = setUpApiServer();

async function returnFromResult() {
  const publicId = server.addAuthorization().public_id;
  const { device } = await renderAppAndScan(server, publicId);
  await findHeading('Active');
  await pressButton('Verify another');
  return { scanner: device.scanner, publicId };
}

beforeEach(enableFakeTimers);

it('makes one request and one result from thirty callbacks', async () => {
  const { public_id } = server.addAuthorization();
  const { device } = await renderApp(server);

  await device.scanner.scan(`repauth:v1:${public_id}`, 30);

  expect(await screen.findAllByText('Active', { includeHiddenElements: true })).toHaveLength(1);
  expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

it('scans after a tab change', async () => {
  const { device } = await renderApp(server);
  await openTab('Account');
  await openTab('Verify');

  await device.scanner.scan(server.addAuthorization().public_id);

  expect(await findHeading('Active')).toBeOnTheScreen();
});

describe('any other QR code', () => {
  it('shows a message', async () => {
    const { device } = await renderApp(server);

    await device.scanner.scan('https://menu.example');

    expect(screen.getByRole('alert')).toHaveTextContent('Not a valid authorization code');
  });

  it('clears the message once it is out of view', async () => {
    const { device } = await renderApp(server);
    await device.scanner.scan('https://menu.example');

    await advanceTime(3000);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('does not stop the scanning', async () => {
    const { device } = await renderApp(server);
    await device.scanner.scan('https://menu.example');

    await device.scanner.scan(server.addAuthorization().public_id);

    expect(await findHeading('Active')).toBeOnTheScreen();
  });
});

describe('after a result', () => {
  it('opens another card at once', async () => {
    const { scanner } = await returnFromResult();

    await scanner.scan(server.addAuthorization({ effective_status: 'revoked' }).public_id);

    expect(await findHeading('Revoked')).toBeOnTheScreen();
  });

  it('does not reopen the same card while it stays in view', async () => {
    const { scanner, publicId } = await returnFromResult();

    for (let second = 0; second < 5; second++) {
      await scanner.scan(publicId);
      await advanceTime(1000);
    }

    expect(screen.getByRole('alert')).toHaveTextContent('You just scanned this card');
    expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  it('reopens the same card on Check again', async () => {
    const { scanner, publicId } = await returnFromResult();
    await scanner.scan(publicId);

    await pressButton('Check again');

    expect(await findHeading('Active')).toBeOnTheScreen();
  });

  it('reopens the same card after it was out of view', async () => {
    const { scanner, publicId } = await returnFromResult();
    await advanceTime(3000);

    await scanner.scan(publicId);

    expect(await findHeading('Active')).toBeOnTheScreen();
  });
});
