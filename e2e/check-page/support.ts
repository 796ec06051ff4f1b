import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import {
  createAuthorization,
  createCompany,
  requireSuccess,
  type CompanyOptions,
} from '@/e2e/support';
import { ROOT_DIRECTORY } from '@/e2e/support/baseConfig';

export const UNKNOWN_ID = 'AU-ZZZZ-ZZZZ';
/** The page of the sample company, Northgate Energy. */
export const COMPANY_PAGE_PATH = '/check/northgate.example';

const MAX_CHECKS_PER_MINUTE = 30;
const MAX_REPORTS_PER_HOUR = 5;

export async function createActiveId(companyOptions?: CompanyOptions): Promise<string> {
  const authorization = await createAuthorization({ company: await createCompany(companyOptions) });
  return authorization.public_id;
}

export async function openCheck(
  page: Page,
  id: string,
  pagePath: string = '/check',
): Promise<void> {
  await page.goto(`${pagePath}?${new URLSearchParams({ id })}`);
}

/** Leaves a green result on `page`, and returns its ID. */
export async function openResultThenRevoke(page: Page): Promise<string> {
  const company = await createCompany();
  const { id, public_id } = await createAuthorization({ company });
  await openCheck(page, public_id);
  await requireSuccess(
    company.admin.client.POST('/authorizations/{id}/revoke', {
      params: { path: { id } },
      body: {},
    }),
  );
  return public_id;
}

export async function submitId(page: Page, typedId: string): Promise<void> {
  await page.getByRole('textbox').fill(typedId);
  await page.getByRole('button', { name: 'Verify' }).click();
}

/** Submits `typedId` to a server that never answers the check. */
export async function submitIdWithoutAnswer(page: Page, typedId: string): Promise<void> {
  await page.route('**/check?id=*', () => {}, { times: 1 });
  await submitId(page, typedId);
}

export async function refuseConnections(page: Page): Promise<void> {
  await page.route('**', (route) => route.abort('connectionrefused'));
}

export function getMainHeading(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

// Playwright keeps every page visible, so the change is simulated.
export async function setPageHidden(page: Page, isHidden: boolean): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

export async function startScanning(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Scan their card' }).click();
}

/** Starts scanning in a browser whose camera fails with the DOMException `errorName`. */
export async function failCamera(page: Page, errorName: string): Promise<void> {
  await page.goto('/check');
  await page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
  }, errorName);
  await startScanning(page);
}

export async function openReport(page: Page): Promise<void> {
  await page.getByRole('link', { name: 'Report this visit' }).click();
}

export async function chooseReportReason(page: Page): Promise<void> {
  await openReport(page);
  await page.getByLabel('They behaved badly').check();
}

export async function sendReport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send report' }).click();
}

export async function exhaustRateLimit(page: Page): Promise<void> {
  await Promise.all(
    Array.from({ length: MAX_CHECKS_PER_MINUTE }, () => page.request.get(`/verify/${UNKNOWN_ID}`)),
  );
}

export async function exhaustReportLimit(page: Page): Promise<void> {
  await Promise.all(
    Array.from({ length: MAX_REPORTS_PER_HOUR }, () =>
      page.request.post(`/verify/${UNKNOWN_ID}/reports`, { data: { reason: 'misconduct' } }),
    ),
  );
}

/** Answers the next check with the server's error page, since tests share a healthy database. */
export async function failNextCheck(page: Page, publicId: string): Promise<void> {
  const script = `
    import { loadPageAssets } from './assets.ts';
    import { getFailure } from './failureContent.ts';
    import { sendPage } from './render.ts';
    const locals = { assets: loadPageAssets(), pagePath: '/check', publicId: process.argv[1] };
    sendPage({ locals, send: console.log }, 'failure', { failure: getFailure('internal_error') });`;
  const body = execFileSync(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', script, publicId],
    { cwd: path.join(ROOT_DIRECTORY, 'server/src/features/verification/check-page') },
  );
  await page.route(
    (url) => url.pathname === '/check',
    (route) => route.fulfill({ status: 503, contentType: 'text/html', body }),
    { times: 1 },
  );
}
