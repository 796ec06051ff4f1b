import type { Route } from '@playwright/test';

import { SAMPLE_ADMIN, signInToDashboard, test } from '@/e2e/support';

import { captureScreen } from '../captureScreen';

const PATHS = { table: '/authorizations', detail: '/authorizations/any', admins: '/admins' };

const STATES = [
  { state: 'loading', role: 'progressbar', handleRoute: () => {} },
  { state: 'error', role: 'alert', handleRoute: (route: Route) => route.fulfill({ status: 500 }) },
] as const;

for (const [name, path] of Object.entries(PATHS)) {
  for (const { state, role, handleRoute } of STATES) {
    test(`${name}-${state}`, async ({ page }) => {
      await page.route('/company/**', handleRoute);
      await signInToDashboard(page, SAMPLE_ADMIN, path);
      await page.getByRole('heading', { level: 1 }).waitFor();
      await page.getByRole(role).first().waitFor();
      await captureScreen(page, `${name}-${state}`);
    });
  }
}

test('table-offline', async ({ page, context }) => {
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByRole('table').waitFor();
  await context.setOffline(true);
  await page.getByText('Last updated at').waitFor();
  await captureScreen(page, 'table-offline');
});

test('startup-offline', async ({ page }) => {
  await page.route('/auth/refresh', (route) => route.abort());
  await signInToDashboard(page, SAMPLE_ADMIN);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'startup-offline');
});
