import { drawQrCode, test } from '@/e2e/check-page/fakeCamera';
import { PAGE_STATES } from '@/e2e/check-page/pageStates';
import {
  chooseReportReason,
  COMPANY_PAGE_PATH,
  createActiveId,
  exhaustReportLimit,
  openCheck,
  sendReport,
  startScanning,
  submitId,
  submitIdWithoutAnswer,
} from '@/e2e/check-page/support';
import { createAuthorization, createCompany, SAMPLE_IDS, VIEWPORTS } from '@/e2e/support';
import { EXTREME_CASES, LONGEST } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

for (const [name, openState] of Object.entries(PAGE_STATES)) {
  test(name, async ({ page }) => {
    await openState(page);
    await captureScreen(page, name, { fullPage: true });

    await page.setViewportSize(VIEWPORTS.desktop);
    await page.screenshot({
      path: `.output/screenshots/check-page/${name}.${VIEWPORTS.desktop.width}.light.png`,
      scale: 'css',
    });
  });
}

for (const { label, name, role, company } of EXTREME_CASES) {
  test(`active-${label}`, async ({ page }) => {
    const authorization = await createAuthorization({
      name,
      role,
      company: await createCompany(company),
    });
    await openCheck(page, authorization.public_id);
    await captureScreen(page, `active-${label}`, { fullPage: true });
  });
}

test('company-longest', async ({ page }) => {
  const company = await createCompany({
    // A confirmed name is protected, and other scenarios need LONGEST.companyName.
    name: LONGEST.companyName.replace('Atlantic', 'Adriatic'),
    website: 'customer-services.adriatic-intercontinental-water.example',
    logo: 'wide',
    isDomainVerified: true,
  });
  const { public_id } = await createAuthorization({
    company,
    name: LONGEST.name,
    role: LONGEST.role,
  });
  await page.goto(`/check/${company.verified_domain}`);
  await captureScreen(page, 'company-longest', { fullPage: true });
  await submitId(page, SAMPLE_IDS.active);
  await page.getByText('Not from').waitFor();
  await captureScreen(page, 'other-company-longest', { fullPage: true });
  await openCheck(page, public_id);
  await captureScreen(page, 'active-confirmed-longest');
});

test('scanning', async ({ page, createCameraPage }) => {
  const cameraPage = await createCameraPage(await drawQrCode(page, 'https://forged.example'));
  await cameraPage.goto(COMPANY_PAGE_PATH);
  await startScanning(cameraPage);
  await cameraPage.getByText('Not a valid authorization code').waitFor();
  await captureScreen(cameraPage, 'scanning', { extraViewports: [VIEWPORTS.desktop] });
});

test('timeout', async ({ page }) => {
  await page.goto('/check');
  await submitIdWithoutAnswer(page, SAMPLE_IDS.active);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'timeout', { fullPage: true });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  // captureScreen would finish the animation that makes the result out of date.
  test('photo-failed', async ({ page }) => {
    await page.route('**/media/**', (route) => route.abort());
    await openCheck(page, SAMPLE_IDS.active);
    await page.screenshot({ path: '.output/screenshots/check-page/no-script-photo-failed.png' });
  });

  test('report', async ({ page }) => {
    await openCheck(page, await createActiveId());
    await chooseReportReason(page);
    await captureScreen(page, 'no-script-report');
    await sendReport(page);
    await captureScreen(page, 'no-script-report-sent');
  });

  test('report-limit', async ({ page }) => {
    await exhaustReportLimit(page);
    await openCheck(page, SAMPLE_IDS.active);
    await chooseReportReason(page);
    await sendReport(page);
    await captureScreen(page, 'no-script-report-limit');
  });
});
