import type { Locator, Page } from '@playwright/test';

/** Types `text` into the Verify screen's field and submits it. */
export async function submitTypedId(page: Page, text: string): Promise<void> {
  await page.getByLabel('Enter ID').pressSequentially(text);
  await page.getByRole('button', { name: 'Verify', exact: true }).click();
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Selects `reasonLabel` in the open report sheet and sends it. */
export async function sendReport(page: Page, reasonLabel: string): Promise<void> {
  await page.getByRole('radio', { name: reasonLabel }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}
