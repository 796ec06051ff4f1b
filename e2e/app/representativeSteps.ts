import type { Locator, Page } from '@playwright/test';

import { signInToApp, type Credentials } from '@/e2e/support';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function signInToTab(page: Page, account: Credentials, name: string): Promise<void> {
  await signInToApp(page, account);
  await openTab(page, name);
}

export function getRow(page: Page, statusLabel: string): Locator {
  return page.getByRole('button', { name: new RegExp(`, ${statusLabel}$`) }).first();
}

export function getQrCode(page: Page): Locator {
  return page.getByRole('img', { name: 'QR code' });
}
