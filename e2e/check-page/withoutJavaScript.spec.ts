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

test('an open result goes out of date', async ({ page, context }) => {
  await openCheck(page, SAMPLE_IDS.active);
  await expect(getMainHeading(page)).toHaveText('Active');
  const session = await context.newCDPSession(page);

  await session.send('Animation.setPlaybackRate', { playbackRate: 100 });

  await expect(getMainHeading(page)).toHaveText('This check is out of date');
  await expect(page.getByText('Maya Okafor')).toBeHidden();
});

test('says in place of a failed photo that it did not load', async ({ page }) => {
  await page.route('**/media/photos/*', (route) => route.abort());

  await openCheck(page, SAMPLE_IDS.active);

  const fallbackText = await page
    .getByAltText('Photo of Maya Okafor')
    .evaluate((photo) => getComputedStyle(photo, '::after').content);
  expect(fallbackText).toContain("The photo didn't load.");
});
