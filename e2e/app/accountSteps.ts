import type { Locator, Page } from '@playwright/test';

import { expect, openApp, signInToApp, type Credentials } from '@/e2e/support';

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** Opens the Account tab, signed in when `account` is given. */
export async function openAccount(page: Page, account?: Credentials): Promise<void> {
  await (account ? signInToApp(page, account) : openApp(page));
  await page.getByRole('tab', { name: 'Account' }).click();
}

export async function openSignIn(page: Page): Promise<void> {
  await openAccount(page);
  await pressButton(page, 'Sign in');
}

export async function openSignUp(page: Page): Promise<void> {
  await openAccount(page);
  await pressButton(page, 'Create an account');
}

export async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await getField(page, 'Work email').fill(email);
  await getField(page, 'Password').fill(password);
}

export async function choosePhoto(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles(filePath);
  await expect(page.getByRole('button', { name: 'Discard new photo' })).toBeVisible();
}

export async function deleteAccount(page: Page): Promise<void> {
  await pressButton(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page.getByRole('dialog'), 'Delete account');
}

export async function confirmPasswordSheet(page: Page): Promise<void> {
  await pressButton(page, 'Email me a code');
  // The sheet holds the keyboard focus until it has faded out.
  await page.getByText('We’ll email a code').waitFor({ state: 'detached' });
}
