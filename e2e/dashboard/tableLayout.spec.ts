import type { Locator } from '@playwright/test';

import {
  expect,
  SAMPLE_ADMIN,
  SAMPLE_IDS,
  signInToDashboard,
  test,
  VIEWPORTS,
} from '@/e2e/support';

import { getRow } from './helpers';
import { openSampleDetail } from './screens';

function getClippedWidth(label: Locator) {
  return label.evaluate((element) => element.scrollWidth - element.clientWidth);
}

test('the ID and the Expires column are visible at 1100 px', async ({ page }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);

  await page.setViewportSize({ width: 1100, height: 700 });

  await expect(page.getByRole('columnheader', { name: 'Expires' })).toBeVisible();
  await expect(getRow(page, SAMPLE_IDS.active)).toContainText(SAMPLE_IDS.active, {
    useInnerText: true,
  });
});

for (const label of ['Change expiry', 'Revoke']) {
  test(`the detail's "${label}" is not clipped at 320 px`, async ({ page }) => {
    await openSampleDetail(page);

    await page.setViewportSize(VIEWPORTS.smallPhone);

    expect(await getClippedWidth(page.getByText(label, { exact: true }))).toBe(0);
  });

  test(`the selection's "${label}" is not clipped at 320 px`, async ({ page }) => {
    await signInToDashboard(page, SAMPLE_ADMIN);
    await page.getByLabel('Select this page').check();

    await page.setViewportSize(VIEWPORTS.smallPhone);

    expect(await getClippedWidth(page.getByText(label, { exact: true }))).toBe(0);
  });
}
