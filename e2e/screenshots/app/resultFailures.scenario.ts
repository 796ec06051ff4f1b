import type { Page, Route } from '@playwright/test';

import { getUrl, openApp, SAMPLE_IDS, scanQrCode, test } from '@/e2e/support';
import { getHeading } from '@/e2e/support/verification';

import { captureScreen } from '../captureScreen';

const FAULTS = {
  unreachable: (route: Route) => route.abort(),
  'rate-limited': (route: Route) => route.fulfill({ status: 429 }),
  error: (route: Route) => route.fulfill({ status: 500 }),
};

async function captureFailure(page: Page, label: string, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).waitFor();
  await captureScreen(page, `result-${label}`);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await getHeading(page, 'Check who’s there').waitFor();
});

for (const [label, handleRoute] of Object.entries(FAULTS)) {
  test(label, async ({ page }) => {
    await page.route(getUrl('server', '/verify/*'), handleRoute);
    await scanQrCode(page, SAMPLE_IDS.active);
    await captureFailure(page, label, 'Try again');
  });
}

test('unknown ID', async ({ page }) => {
  await scanQrCode(page, 'AU-ZZZZ-ZZZZ');
  await captureFailure(page, 'unknown-id', 'Edit ID');
});

test('checking, then timeout', async ({ page }) => {
  await page.route(getUrl('server', '/verify/*'), () => {});
  await page.clock.pauseAt(Date.now() + 60_000);
  await scanQrCode(page, SAMPLE_IDS.active);
  await getHeading(page, 'Checking…').waitFor();
  await captureScreen(page, 'result-checking');

  await page.clock.fastForward('00:08');
  await page.clock.resume();
  await captureFailure(page, 'timeout', 'Try again');
});

test('out of date', async ({ page }) => {
  await scanQrCode(page, SAMPLE_IDS.active);
  await getHeading(page, 'Active').waitFor();
  await page.clock.fastForward('02:00');
  await captureFailure(page, 'out-of-date', 'Check again');
});
