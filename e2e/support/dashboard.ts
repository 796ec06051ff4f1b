import type { Page } from '@playwright/test';

import type { Credentials } from './factories/accounts';
import { VIEWPORTS } from './viewports';

export async function openDashboard(page: Page, path: string = '/'): Promise<void> {
  await page.setViewportSize(VIEWPORTS.desktop);
  await page.goto(`/dashboard${path}`);
}

/** Stores the session cookie in the context of `page`, then opens the dashboard at `path`. */
export async function signInToDashboard(
  page: Page,
  { email, password }: Credentials,
  path?: string,
): Promise<void> {
  await page.request.post('/auth/login', {
    headers: { 'X-Session-Transport': 'cookie' },
    data: { email, password },
    failOnStatusCode: true,
  });
  await openDashboard(page, path);
}
