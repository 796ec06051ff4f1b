import type { Page, Route } from '@playwright/test';

import {
  createAuthorization,
  createCompany,
  getUrl,
  openApp,
  SAMPLE_IDS,
  scanQrCode,
  test,
} from '@/e2e/support';
import { LONGEST } from '@/e2e/support/extremeValues';
import { getHeading, sendReport } from '@/e2e/support/verification';

import { captureScreen } from '../captureScreen';

const FAULTS = {
  sending: () => {},
  offline: (route: Route) => route.abort(),
  limit: (route: Route) => route.fulfill({ status: 429 }),
};

async function openReportSheet(page: Page, publicId: string) {
  await openApp(page);
  await scanQrCode(page, publicId);
  await page.getByText(/· .*confirmed$/).waitFor();
  await page.getByRole('button', { name: 'Report this visit' }).click();
}

test('reasons, then sent', async ({ page }) => {
  const company = await createCompany({ isDomainVerified: true });
  await openReportSheet(page, (await createAuthorization({ company })).public_id);
  await captureScreen(page, 'report');

  await sendReport(page, 'They behaved badly');
  await getHeading(page, 'Report sent').waitFor();
  await captureScreen(page, 'report-sent');
});

test('longest', async ({ page }) => {
  const company = await createCompany({ name: LONGEST.companyName });
  const { public_id } = await createAuthorization({ company, status: 'revoked' });
  await openReportSheet(page, public_id);
  await captureScreen(page, 'report-longest');
});

for (const [label, handleRoute] of Object.entries(FAULTS)) {
  test(label, async ({ page }) => {
    await page.route(getUrl('server', '/verify/*/reports'), handleRoute);
    await openReportSheet(page, SAMPLE_IDS.active);
    await sendReport(page, 'They behaved badly');
    await captureScreen(page, `report-${label}`);
  });
}
