import { EventEmitter, once } from 'node:events';

import type { Locator, Page } from '@playwright/test';

import { getPhotoPath, type PhotoName } from '@/dev/images';
import {
  createAuthorization,
  createUploadOptions,
  requireSuccess,
  type Account,
  type Company,
} from '@/e2e/support';

type IssueFields = { name?: string; email: string; role?: string };

export function getRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

export function getRowNames(page: Page): Locator {
  return page.getByRole('table').getByRole('link');
}

export function getDetailPanel(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Authorization details' });
}

export async function clickButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function clickDialogButton(page: Page, name: string): Promise<void> {
  await clickButton(page.getByRole('dialog'), name);
}

export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Sign in');
}

/** Opens the issue form and fills it in without submitting it. */
export async function fillIssueForm(
  page: Page,
  { name = 'Maya Okafor', email, role = 'Field Technician' }: IssueFields,
): Promise<void> {
  await clickButton(page, 'Issue authorization');
  await page.getByLabel('Full name').fill(name);
  await page.getByRole('combobox', { name: 'Role' }).fill(role);
  await page.getByLabel('Work email').fill(email);
}

export async function createPendingAuthorizations(company: Company, count: number): Promise<void> {
  for (let index = 1; index <= count; index += 1) {
    await createAuthorization({ company, status: 'pending', name: `Person ${index}` });
  }
}

/** Delays every request that matches `url` until the returned function is called. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  const emitter = new EventEmitter();
  const released = once(emitter, 'release');
  await page.route(url, (route) => released.then(() => route.continue()));
  return () => emitter.emit('release');
}

export async function uploadPhoto({ client }: Account, photo: PhotoName): Promise<void> {
  await requireSuccess(client.PUT('/me/photo', createUploadOptions(getPhotoPath(photo))));
}

export function getDateInDays(dayCount: number): Date {
  return new Date(Date.now() + dayCount * 86_400_000);
}
