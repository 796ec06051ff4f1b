import { expect, findAccessibilityViolations, test, VIEWPORTS } from '@/e2e/support';

import { SCREENS } from './screens';

// Contrast cannot be measured while a dialog fades in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, openScreen] of Object.entries(SCREENS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${name} has no serious axe violation in the ${colorScheme} scheme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });

      await openScreen(page);

      expect(await findAccessibilityViolations(page)).toEqual([]);
    });
  }

  test(`${name} does not scroll sideways at 320 px`, async ({ page }) => {
    await openScreen(page);

    await page.setViewportSize(VIEWPORTS.narrowBrowser);

    await expect(page.locator('html')).toHaveJSProperty(
      'scrollWidth',
      VIEWPORTS.narrowBrowser.width,
    );
  });
}
