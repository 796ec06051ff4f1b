import type { Page } from '@playwright/test';

import { getMainHeading, submitId } from '@/e2e/check-page/support';
import {
  createAuthorization,
  createCompany,
  expect,
  getUrl,
  SAMPLE_ADMIN,
  signInToDashboard,
  test,
} from '@/e2e/support';
import { downloadFile } from '@/e2e/support/downloads';
import { readQrCode } from '@/e2e/support/qrCodes';

import { openProfile } from './companySteps';
import { clickButton } from './helpers';

const SAMPLE_CHECK_PATH = '/check/northgate.example';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

for (const label of ['Check link', 'Wording for a letter']) {
  test(`"${label}" copies the link of a confirmed company's page`, async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN, '/company');

    await clickButton(page, `Copy ${label}`);

    await expect.poll(() => readClipboard(page)).toContain(getUrl('server', SAMPLE_CHECK_PATH));
  });
}

test("the downloaded QR code contains the link of the company's page", async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN, '/company');

  const { content } = await downloadFile(page, 'Download QR code');

  expect(await readQrCode(page, content)).toBe(getUrl('server', SAMPLE_CHECK_PATH));
});

test("the leaflet's QR code opens a page that rejects a confirmed look-alike's card", async ({
  page,
}) => {
  const { name, verified_domain } = await openProfile(page, { isDomainVerified: true });
  const lookAlike = await createCompany({
    name: `${name} Services`,
    website: verified_domain?.replace('northgate', 'north-gate'),
    isDomainVerified: true,
  });
  const { public_id } = await createAuthorization({ company: lookAlike });
  await page.getByRole('link', { name: 'Open leaflet' }).click();
  const leaflet = await page.getByRole('figure', { name: 'Leaflet' }).screenshot();

  await page.goto(await readQrCode(page, leaflet));
  await submitId(page, public_id);

  await expect(getMainHeading(page)).toHaveText(`Not from ${name}`);
});

test('the leaflet prints as one A5 page', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN, '/company/leaflet');
  await page.getByRole('figure', { name: 'Leaflet' }).waitFor();

  const pdf = await page.pdf({ preferCSSPageSize: true });

  const pageSizesInPoints = [...pdf.toString().matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(
    ([, width, height]) => [Math.round(Number(width)), Math.round(Number(height))],
  );
  expect(pageSizesInPoints).toEqual([[420, 595]]);
});

test('an unconfirmed company sees what confirming would give it', async ({ page }) => {
  await openProfile(page);

  await expect(page.getByText('Confirm your website to get your own page')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Check link' })).toHaveText(
    getUrl('server', '/check'),
  );
});
