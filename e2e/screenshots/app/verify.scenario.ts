import { openApp, SAMPLE_IDS, scanQrCode, test } from '@/e2e/support';
import { getHeading } from '@/e2e/support/verification';

import { captureScreen } from '../captureScreen';

const CAMERA_BUTTONS = {
  granted: 'Turn light on',
  undetermined: 'Scan a card',
  denied: 'Open settings',
  error: 'Try again',
};

for (const [camera, buttonName] of Object.entries(CAMERA_BUTTONS)) {
  test(`camera ${camera}`, async ({ page }) => {
    await openApp(page, { camera });
    await page.getByRole('button', { name: buttonName }).waitFor();
    await captureScreen(page, `verify-camera-${camera}`);
  });
}

test('mistyped ID with the torch on', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Turn light on' }).click();
  await page.getByLabel('Enter ID').fill('au wm4m o9tw');
  await captureScreen(page, 'verify-mistyped-id');
});

test('scan feedback', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await scanQrCode(page, SAMPLE_IDS.active);
  await getHeading(page, 'Active').waitFor();
  // The feedback would otherwise disappear between two screenshots.
  await page.clock.pauseAt(Date.now() + 30_000);
  await page.getByRole('button', { name: 'Verify another' }).click();

  await scanQrCode(page, SAMPLE_IDS.active);
  await page.getByText('You just scanned this card').waitFor();
  await captureScreen(page, 'verify-same-card');

  await scanQrCode(page, 'https://menu.example');
  await page.getByText('Not a valid authorization code').waitFor();
  await captureScreen(page, 'verify-invalid-code');
});
