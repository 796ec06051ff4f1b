import { PAGE_STATES } from '@/e2e/check-page/pageStates';
import { openCheck } from '@/e2e/check-page/support';
import { createAuthorization, createCompany, test, VIEWPORTS } from '@/e2e/support';
import { EXTREME_CASES } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

for (const [name, openState] of Object.entries(PAGE_STATES)) {
  test(name, async ({ page }) => {
    await openState(page);
    await captureScreen(page, name, { fullPage: true });

    await page.setViewportSize(VIEWPORTS.desktop);
    await page.screenshot({
      path: `.output/screenshots/check-page/${name}.${VIEWPORTS.desktop.width}.light.png`,
      scale: 'css',
    });
  });
}

for (const { label, name, role, company } of EXTREME_CASES) {
  test(`active-${label}`, async ({ page }) => {
    const authorization = await createAuthorization({
      name,
      role,
      company: await createCompany(company),
    });
    await openCheck(page, authorization.public_id);
    await captureScreen(page, `active-${label}`, { fullPage: true });
  });
}
