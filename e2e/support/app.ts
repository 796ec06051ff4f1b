import type { Page } from '@playwright/test';
import { toBuffer } from 'qrcode';

import { createApiClient, requireSuccess } from './apiClient';
import type { Credentials } from './factories/accounts';
import { getUrl } from './urls';

/** `parameters` are the preview's URL parameters, such as `{ camera: 'denied' }`. */
export async function openApp(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  const query = new URLSearchParams({ api: getUrl('server'), ...parameters });
  await page.goto(getUrl('preview', `/?${query}`));
}

/** Opens the app with a stored session, as on any launch after the first sign-in. */
export async function signInToApp(page: Page, { email, password }: Credentials): Promise<void> {
  const { user, refresh_token: refreshToken } = await requireSuccess(
    createApiClient().POST('/auth/login', { body: { email, password } }),
  );
  // A static file of the build gives access to the preview's storage without starting the app.
  await page.goto(getUrl('preview', '/metadata.json'));
  await page.evaluate(
    (session) => localStorage.setItem('sentby.session', session),
    JSON.stringify({ state: { user, refreshToken }, version: 0 }),
  );
  await openApp(page);
}

/** Shows a PNG image to the preview's scanner. */
export async function scanImage(page: Page, image: Buffer): Promise<void> {
  await page
    .getByLabel('Choose QR image')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer: image });
}

export async function scanQrCode(page: Page, text: string): Promise<void> {
  await scanImage(page, await toBuffer(text));
}
