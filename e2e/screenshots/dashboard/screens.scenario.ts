import { SCREENS } from '@/e2e/dashboard/screens';
import { createAuthorization, createCompany, signInToDashboard, test } from '@/e2e/support';
import { clickButton, clickDialogButton } from '@/e2e/dashboard/helpers';
import { EXTREME_CASES, LONGEST } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

// The table's columns and the detail panel change at several widths.
const RESPONSIVE_SCREENS = ['table', 'detail'];
const EXTRA_VIEWPORTS = [
  { width: 768, height: 1024 },
  { width: 1280, height: 720 },
  { width: 1920, height: 1080 },
];

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(name, async ({ page }) => {
    await openScreen(page);
    await captureScreen(page, name, {
      fullPage: name.startsWith('company'),
      extraViewports: RESPONSIVE_SCREENS.includes(name) ? EXTRA_VIEWPORTS : [],
    });
  });
}

for (const { label, name, role, company: companyOptions } of EXTREME_CASES) {
  test(`${label} values`, async ({ page }) => {
    const company = await createCompany(companyOptions);
    await createAuthorization({
      company,
      name,
      role,
      expiresAt: new Date(Date.now() + 12 * 86_400_000),
    });
    await signInToDashboard(page, company.admin);
    await page.getByRole('table').waitFor();
    await captureScreen(page, `table-${label}`);

    await page.getByRole('link', { name }).click();
    await clickButton(page, 'Revoke');
    await page.getByLabel('Reason').fill(LONGEST.revokeReason);
    await captureScreen(page, `revoke-${label}`);

    await clickDialogButton(page, 'Revoke');
    await page.getByText('Revoked by').waitFor();
    await captureScreen(page, `detail-${label}`);

    await page.goto('/dashboard/company');
    await page.getByText(/Check now|Add your website above/).waitFor();
    await captureScreen(page, `company-${label}`, { fullPage: true });
  });
}
