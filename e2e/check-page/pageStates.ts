import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '@/e2e/support';

import {
  chooseReportReason,
  COMPANY_PAGE_PATH,
  createActiveId,
  exhaustRateLimit,
  exhaustReportLimit,
  failCamera,
  failNextCheck,
  openCheck,
  openReport,
  sendReport,
  submitId,
  UNKNOWN_ID,
} from './support';

/** Opens each state of the page, for the accessibility tests and the screenshots. */
export const PAGE_STATES: Record<string, (page: Page) => Promise<unknown>> = {
  home: (page) => page.goto('/check'),
  'invalid-id': (page) => openCheck(page, 'AU-7K4M-Q0TX'),
  'unknown-id': (page) => openCheck(page, UNKNOWN_ID),
  active: (page) => openCheck(page, SAMPLE_IDS.active),
  'active-without-photo': (page) => openCheck(page, SAMPLE_IDS.activeWithoutPhoto),
  'active-unconfirmed': (page) => openCheck(page, SAMPLE_IDS.activeWithUnverifiedDomain),
  pending: (page) => openCheck(page, SAMPLE_IDS.pending),
  revoked: (page) => openCheck(page, SAMPLE_IDS.revoked),
  rejected: (page) => openCheck(page, SAMPLE_IDS.rejected),
  expired: (page) => openCheck(page, SAMPLE_IDS.expired),
  company: (page) => page.goto(COMPANY_PAGE_PATH),
  'company-unknown-id': (page) => openCheck(page, UNKNOWN_ID, COMPANY_PAGE_PATH),
  'other-company': (page) =>
    openCheck(page, SAMPLE_IDS.activeWithUnverifiedDomain, COMPANY_PAGE_PATH),
  'unconfirmed-domain': (page) => page.goto('/check/north-gate.example'),
  'camera-denied': (page) => failCamera(page, 'NotAllowedError'),
  privacy: (page) => page.goto('/privacy'),
  'photo-failed': async (page) => {
    await page.route('**/media/photos/*', (route) => route.abort());
    await openCheck(page, SAMPLE_IDS.active);
  },
  report: async (page) => {
    await openCheck(page, SAMPLE_IDS.revoked);
    await chooseReportReason(page);
  },
  'report-impersonation': async (page) => {
    await openCheck(page, SAMPLE_IDS.activeWithUnverifiedDomain, COMPANY_PAGE_PATH);
    await openReport(page);
  },
  'report-sent': async (page) => {
    await openCheck(page, await createActiveId());
    await chooseReportReason(page);
    await sendReport(page);
    await page.getByText('Report sent').waitFor();
  },
  'report-limit': async (page) => {
    await exhaustReportLimit(page);
    await openCheck(page, SAMPLE_IDS.active);
    await chooseReportReason(page);
    await sendReport(page);
    await page.getByRole('alert').waitFor();
  },
  'enlarged-photo': async (page) => {
    await openCheck(page, SAMPLE_IDS.active);
    await page.getByLabel('Enlarge photo').click();
  },
  'domain-explanation': async (page) => {
    await openCheck(page, SAMPLE_IDS.activeWithUnverifiedDomain);
    await page.getByText('· not confirmed').click();
  },
  'out-of-date': async (page) => {
    await page.clock.install();
    await openCheck(page, SAMPLE_IDS.active);
    await page.clock.fastForward('02:00');
  },
  offline: async (page) => {
    await page.goto('/check', { waitUntil: 'networkidle' });
    await page.context().setOffline(true);
    await submitId(page, SAMPLE_IDS.active);
    await page.getByRole('alert').waitFor();
  },
  'rate-limited': async (page) => {
    await exhaustRateLimit(page);
    await openCheck(page, SAMPLE_IDS.active);
  },
  error: async (page) => {
    await failNextCheck(page, SAMPLE_IDS.active);
    await openCheck(page, SAMPLE_IDS.active);
  },
};
