import { getQrCode, signInToTab } from '@/e2e/app/representativeSteps';
import { test } from '@/e2e/check-page/fakeCamera';
import { getMainHeading, startScanning } from '@/e2e/check-page/support';
import { createAccount, createAuthorization, createCompany, expect } from '@/e2e/support';

for (const [pageName, getPath] of [
  ['the general check page', () => '/check'],
  ["the company's check page", (domain: string | null) => `/check/${domain}`],
] as const) {
  test(`${pageName} scans My Card`, async ({ page, createCameraPage }) => {
    const representative = await createAccount({ photo: 'maya' });
    const company = await createCompany({ isDomainVerified: true });
    const { public_id } = await createAuthorization({ representative, company });
    await signInToTab(page, representative, 'My Card');
    await expect(getQrCode(page)).toBeVisible();
    const verifierPage = await createCameraPage(await page.screenshot({ type: 'jpeg' }));
    const path = getPath(company.verified_domain);
    await verifierPage.goto(path);

    await startScanning(verifierPage);

    await expect(getMainHeading(verifierPage)).toHaveText('Active');
    await expect(verifierPage).toHaveURL(`${path}?id=${public_id}`);
  });
}
