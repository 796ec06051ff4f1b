import type { Page } from '@playwright/test';

import {
  createAuthorization,
  createCompany,
  expect,
  openApp,
  readNextMail,
  scanQrCode,
  test,
} from '@/e2e/support';
import { getHeading, sendReport } from '@/e2e/support/verification';

async function openReportSheet(page: Page, publicId: string) {
  await openApp(page);
  await scanQrCode(page, publicId);
  await page.getByRole('button', { name: 'Report this visit' }).click();
}

test("a report of the wrong face reaches the company's admin", async ({ page }) => {
  const company = await createCompany({ isDomainVerified: true });
  const { public_id } = await createAuthorization({ company });
  await openReportSheet(page, public_id);

  await sendReport(page, "They don't match the photo or name");

  await expect(page.getByText(`It has gone to ${company.name}.`)).toBeVisible();
  expect((await readNextMail(company.admin.email, /report/i)).text).toContain(public_id);
});

test('a report that failed offline can be sent once the connection returns', async ({ page }) => {
  const { public_id } = await createAuthorization({ status: 'revoked' });
  await openReportSheet(page, public_id);
  await page.context().setOffline(true);
  await sendReport(page, 'They tried to use this card');
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(getHeading(page, 'Report sent')).toBeVisible();
});
