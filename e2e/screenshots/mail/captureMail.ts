import type { Page } from '@playwright/test';

import { getUrl, readNextMail } from '@/e2e/support';

import { captureScreen } from '../captureScreen';

export async function captureNextMail(
  page: Page,
  email: string,
  name: string,
  subject?: RegExp,
): Promise<void> {
  const mail = await readNextMail(email, subject);
  const url = getUrl('inbox', `/api/email/${mail.id}/html`);
  // The inbox serves the HTML without its charset.
  await page.route(url, async (route) =>
    route.fulfill({ response: await route.fetch(), contentType: 'text/html; charset=utf-8' }),
  );
  await page.goto(url);
  await captureScreen(page, name, { fullPage: true });
}
