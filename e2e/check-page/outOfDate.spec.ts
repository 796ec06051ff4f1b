import { expect, SAMPLE_IDS, test } from '@/e2e/support';

import {
  getMainHeading,
  openCheck,
  openResultThenRevoke,
  refuseConnections,
  setPageHidden,
} from './support';

const OUT_OF_DATE = 'This check is out of date';

test('keeps a result that is under two minutes old', async ({ page }) => {
  await page.clock.install();
  await openCheck(page, SAMPLE_IDS.active);

  await page.clock.fastForward('01:30');

  await expect(getMainHeading(page)).toHaveText('Active');
});

test('removes a result after two minutes', async ({ page }) => {
  await page.clock.install();
  await openCheck(page, SAMPLE_IDS.active);

  await page.clock.fastForward('02:00');

  await expect(getMainHeading(page)).toHaveText(OUT_OF_DATE);
  await expect(page.getByText('Maya Okafor')).toBeHidden();
});

test('Check again shows the current status', async ({ page }) => {
  await page.clock.install();
  await openResultThenRevoke(page);
  await page.clock.fastForward('02:00');

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(getMainHeading(page)).toHaveText('Revoked');
});

test('Back shows the current status, not the earlier one', async ({ page }) => {
  await openResultThenRevoke(page);
  await page.getByRole('link', { name: 'Verify another' }).click();
  await page.waitForURL('/check');

  await page.goBack();

  await expect(getMainHeading(page)).toHaveText('Revoked');
});

test('removes a result before the page enters the back/forward cache', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);

  await page.evaluate(() =>
    dispatchEvent(new PageTransitionEvent('pagehide', { persisted: true })),
  );

  await expect(getMainHeading(page)).toHaveText(OUT_OF_DATE);
});

test('verifies again on return from the background', async ({ page }) => {
  await openResultThenRevoke(page);
  await setPageHidden(page, true);

  await setPageHidden(page, false);

  await expect(getMainHeading(page)).toHaveText('Revoked');
});

test('is out of date on return from the background while offline', async ({ page, context }) => {
  await openCheck(page, SAMPLE_IDS.active);
  await setPageHidden(page, true);
  await context.setOffline(true);

  await setPageHidden(page, false);

  await expect(getMainHeading(page)).toHaveText(OUT_OF_DATE);
});

test('says on return from the background that the server is unreachable', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);
  await setPageHidden(page, true);
  await refuseConnections(page);

  await setPageHidden(page, false);

  await expect(page.getByRole('alert')).toContainText("Sentby can't be reached");
});
