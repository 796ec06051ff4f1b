import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support';
import { findChromium } from '@/e2e/support/chromium';

import { getMainHeading, openResultThenRevoke, submitId } from './support';

// Playwright turns the cache off by default.
test.use({
  launchOptions: {
    executablePath: findChromium(),
    ignoreDefaultArgs: ['--disable-back-forward-cache'],
  },
});

// A page that the cache restores fires no load event.
function goBack(page: Page) {
  return page.goBack({ waitUntil: 'commit' });
}

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'without JavaScript', () => {
    test.use({ javaScriptEnabled });

    test('Back from a second check does not restore the first result', async ({ page }) => {
      const publicId = await openResultThenRevoke(page);
      await page.getByRole('link', { name: 'Verify another' }).click();
      await submitId(page, publicId);
      await expect(getMainHeading(page)).toHaveText('Revoked');

      await goBack(page);
      await expect(getMainHeading(page)).toHaveText("Check who's there");
      await goBack(page);

      await expect(getMainHeading(page)).toHaveText('Revoked');
    });

    test('Back from the privacy page does not restore the result', async ({ page }) => {
      await openResultThenRevoke(page);
      await page.getByRole('link', { name: 'Privacy' }).click();
      await expect(getMainHeading(page)).toHaveText('Privacy');

      await goBack(page);

      await expect(getMainHeading(page)).toHaveText('Revoked');
    });
  });
}
