import type { Locator, Page } from '@playwright/test';

/** Types `text` into the Verify screen's field and submits it. */
export async function submitTypedId(page: Page, text: string): Promise<void> {
  await page.getByLabel('Enter ID').pressSequentially(text);
  await page.getByRole('button', { name: 'Verify', exact: true }).click();
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}
