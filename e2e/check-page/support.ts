import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@/e2e/support/baseConfig';

export const UNKNOWN_ID = 'AU-ZZZZ-ZZZZ';
export const COMPANY_WARNING =
  "Sentby hasn't confirmed who runs this company. Call them on a number you already have.";

const MAX_CHECKS_PER_MINUTE = 30;

export async function openCheck(page: Page, id: string): Promise<void> {
  await page.goto(`/check?${new URLSearchParams({ id })}`);
}

export async function submitId(page: Page, typedId: string): Promise<void> {
  await page.getByRole('textbox').fill(typedId);
  await page.getByRole('button', { name: 'Verify' }).click();
}

export function getMainHeading(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

export async function exhaustRateLimit(page: Page): Promise<void> {
  await Promise.all(
    Array.from({ length: MAX_CHECKS_PER_MINUTE }, () => page.request.get(`/verify/${UNKNOWN_ID}`)),
  );
}

/** Answers the next check with the server's error page, since tests share a healthy database. */
export async function failNextCheck(page: Page, publicId: string): Promise<void> {
  const script = `
    import { loadPageAssets } from './src/features/verification/check-page/assets.ts';
    import { renderFailurePage } from './src/features/verification/check-page/render.ts';
    console.log(renderFailurePage(loadPageAssets(), 'database_unavailable', process.argv[1]));`;
  const body = execFileSync(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', script, publicId],
    { cwd: path.join(ROOT_DIRECTORY, 'server') },
  );
  await page.route(
    (url) => url.pathname === '/check',
    (route) => route.fulfill({ status: 503, contentType: 'text/html', body }),
    { times: 1 },
  );
}
