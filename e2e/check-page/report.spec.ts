import type { Route } from '@playwright/test';

import { expect, SAMPLE_IDS, test } from '@/e2e/support';

import {
  chooseReportReason,
  COMPANY_PAGE_PATH,
  createActiveId,
  exhaustReportLimit,
  getMainHeading,
  openCheck,
  openReport,
  sendReport,
  setPageHidden,
} from './support';

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'without JavaScript', () => {
    test.use({ javaScriptEnabled });

    test('reports a result', async ({ page }) => {
      await openCheck(page, await createActiveId());
      await chooseReportReason(page);

      await sendReport(page);

      await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    });

    test("reports the impersonation of a page's company", async ({ page }) => {
      await openCheck(page, await createActiveId(), COMPANY_PAGE_PATH);
      await openReport(page);
      await expect(page.getByLabel('They said they were from Northgate Energy')).toBeChecked();

      await sendReport(page);

      await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    });

    test('says when there were too many reports', async ({ page }) => {
      await exhaustReportLimit(page);
      await openCheck(page, await createActiveId());
      await chooseReportReason(page);

      await sendReport(page);

      await expect(page.getByText('Too many reports')).toBeVisible();
    });

    test('Close returns to the result', async ({ page }) => {
      await openCheck(page, SAMPLE_IDS.active);
      await openReport(page);

      await page.getByRole('dialog').getByLabel('Close').click();

      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(getMainHeading(page)).toHaveText('Active');
    });
  });
}

test('says who receives each reason', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);

  await openReport(page);

  await expect(page.getByRole('group', { name: 'Goes to Northgate Energy' })).toContainText(
    'They behaved badly',
  );
  await expect(page.getByRole('group', { name: 'Goes to Sentby' })).toContainText(
    'The company looks fake',
  );
});

test('a second press while sending makes no second request', async ({ page }) => {
  await openCheck(page, await createActiveId());
  await chooseReportReason(page);
  const heldRoutes: Route[] = [];
  await page.route('**/reports', (route) => void heldRoutes.push(route));

  await page.getByRole('button', { name: 'Send report' }).dblclick();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await heldRoutes[0]?.continue();

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  expect(heldRoutes).toHaveLength(1);
});

test('keeps the reason while offline, and sends it afterwards', async ({ page, context }) => {
  await openCheck(page, await createActiveId());
  await chooseReportReason(page);
  await context.setOffline(true);
  await sendReport(page);
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await context.setOffline(false);
  await sendReport(page);

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
});

test('says that the report may not have arrived when the server hangs', async ({ page }) => {
  await page.clock.install();
  await page.route('**/reports', () => {});
  await openCheck(page, SAMPLE_IDS.active);
  await chooseReportReason(page);
  await sendReport(page);

  await page.clock.fastForward('00:08');

  await expect(page.getByRole('alert')).toContainText('The report may not have arrived');
});

test('an open report survives the result going out of date', async ({ page }) => {
  await page.clock.install();
  await openCheck(page, await createActiveId());
  await chooseReportReason(page);

  await page.clock.fastForward('02:00');
  await sendReport(page);

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
});

test('an open report survives a switch to another app', async ({ page }) => {
  await openCheck(page, await createActiveId());
  await chooseReportReason(page);

  await setPageHidden(page, true);
  await setPageHidden(page, false);
  await sendReport(page);

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
});

test('a result that is out of date can still be reported', async ({ page }) => {
  await page.clock.install();
  await openCheck(page, await createActiveId());
  await page.clock.fastForward('02:00');

  await chooseReportReason(page);
  await sendReport(page);

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
});
