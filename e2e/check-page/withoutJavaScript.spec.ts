import { expect, SAMPLE_IDS, test } from '@/e2e/support';

import { getMainHeading, openCheck, submitId } from './support';

test.use({ javaScriptEnabled: false });

test('verifies a typed ID', async ({ page }) => {
  await page.goto('/check');

  await submitId(page, SAMPLE_IDS.revoked);

  await expect(getMainHeading(page)).toHaveText('Revoked');
});

test('names the time zone', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.expired);

  await expect(page.getByRole('time')).toHaveText([/UTC/, /UTC/, /UTC/, /UTC/]);
});

test('enlarges the photo', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);

  await page.getByLabel('Enlarge photo').click();

  const photoBox = await page.getByAltText('Photo of Maya Okafor').boundingBox();
  expect(photoBox?.width).toBeGreaterThan(300);
});

test('explains what confirmed means', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);

  await page.getByText('· confirmed').click();

  await expect(page.getByText('Compare this address, letter by letter')).toBeVisible();
});
