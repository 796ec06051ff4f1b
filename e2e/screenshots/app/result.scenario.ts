import type { Page } from '@playwright/test';

import {
  createAuthorization,
  createCompany,
  generateCompanyName,
  generateDomain,
  getUrl,
  openApp,
  SAMPLE_IDS,
  scanQrCode,
  test,
} from '@/e2e/support';
import { getHeading } from '@/e2e/support/verification';
import { EXTREME_CASES, LONGEST } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

const PUBLIC_IDS = {
  active: SAMPLE_IDS.active,
  'active-no-photo': SAMPLE_IDS.activeWithoutPhoto,
  'active-unconfirmed': SAMPLE_IDS.activeWithUnverifiedDomain,
  pending: SAMPLE_IDS.pending,
  revoked: SAMPLE_IDS.revoked,
  rejected: SAMPLE_IDS.rejected,
  expired: SAMPLE_IDS.expired,
};

async function openResult(page: Page, publicId: string, domainText = /· .*confirmed$|^No website/) {
  await openApp(page);
  await scanQrCode(page, publicId);
  await page.getByText(domainText).waitFor();
}

for (const [label, publicId] of Object.entries(PUBLIC_IDS)) {
  test(label, async ({ page }) => {
    await openResult(page, publicId);
    await captureScreen(page, `result-${label}`);
  });
}

for (const { label, name, role, company } of EXTREME_CASES) {
  test(label, async ({ page }) => {
    const authorization = await createAuthorization({
      name,
      role,
      company: await createCompany(company),
    });
    await openResult(page, authorization.public_id);
    await captureScreen(page, `result-${label}`);
  });
}

test('enlarged photo', async ({ page }) => {
  await openResult(page, SAMPLE_IDS.active);
  await page.getByRole('button', { name: 'Enlarge photo' }).click();
  await page.getByRole('img', { name: 'Enlarged photo' }).waitFor();
  await captureScreen(page, 'result-enlarged-photo');
});

test('domain explanation', async ({ page }) => {
  await openResult(page, SAMPLE_IDS.active);
  await page.getByRole('button', { name: 'confirmed' }).click();
  await getHeading(page, 'Website confirmed').waitFor();
  await captureScreen(page, 'result-domain-explanation');
});

test('domain checking', async ({ page }) => {
  await page.route(getUrl('server', '/verify/*/company'), () => {});
  await openResult(page, SAMPLE_IDS.active, /checking…$/);
  await captureScreen(page, 'result-domain-checking');
});

test('domain unavailable', async ({ page }) => {
  await page.route(getUrl('server', '/verify/*/company'), (route) => route.abort());
  await openResult(page, SAMPLE_IDS.active, /· .*checked$/);
  await captureScreen(page, 'result-domain-unavailable');
});

test('longest confirmed company', async ({ page }) => {
  const company = await createCompany({
    name: `${generateCompanyName()} ${LONGEST.companyName}`.slice(0, LONGEST.companyName.length),
    website: `customer-services.atlantic-intercontinental.${generateDomain()}`,
    isDomainVerified: true,
  });
  await openResult(page, (await createAuthorization({ company })).public_id);
  await captureScreen(page, 'result-longest-confirmed');
});

test('photo loading, then timeout', async ({ page }) => {
  await page.route(getUrl('server', '/media/**'), () => {});
  await openResult(page, SAMPLE_IDS.active);
  await captureScreen(page, 'result-photo-loading');

  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'result-photo-failed');
});
