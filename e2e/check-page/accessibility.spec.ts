import { expect, findAccessibilityViolations, test, VIEWPORTS } from '@/e2e/support';

import { PAGE_STATES } from './pageStates';

for (const [name, openState] of Object.entries(PAGE_STATES)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${name} has no serious axe violation in ${colorScheme} mode`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });

      await openState(page);

      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  }

  test(`${name} fits the width of a small phone at 200% text size`, async ({ page }) => {
    await page.setViewportSize(VIEWPORTS.smallPhone);
    await openState(page);

    await page.evaluate(() => document.documentElement.style.setProperty('font-size', '200%'));

    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', VIEWPORTS.smallPhone.width);
  });
}
