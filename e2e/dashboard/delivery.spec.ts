import { gzipSync } from 'node:zlib';

import {
  createAuthorization,
  createCompany,
  expect,
  getUrl,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { getDetailPanel } from './helpers';
import { SCREENS } from './screens';

const MAX_SCRIPT_BYTES = 250_000;
const MARKUP = '<img src=x onerror=alert(1)>';

// Together these load every kind of resource: chunks, fonts, images, dialogs and dropdowns.
const SCREEN_NAMES = ['sign-in', 'issue', 'revoke', 'company-unconfirmed'];

for (const [name, openScreen] of Object.entries(SCREENS).filter(([name]) =>
  SCREEN_NAMES.includes(name),
)) {
  test(`${name} causes no Content-Security-Policy violation`, async ({ page }) => {
    const violatedDirectives: string[] = [];
    await page.exposeFunction('reportViolation', (directive: string) =>
      violatedDirectives.push(directive),
    );
    await page.addInitScript(
      "addEventListener('securitypolicyviolation', (event) => reportViolation(event.violatedDirective))",
    );

    await openScreen(page);

    expect(violatedDirectives).toEqual([]);
  });

  test(`${name} requests nothing from another host`, async ({ page }) => {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));

    await openScreen(page);

    expect([...origins]).toEqual([getUrl('server')]);
  });

  test(`${name} loads at most 250 kB of gzipped JavaScript`, async ({ page }) => {
    const scripts: Promise<Buffer>[] = [];
    page.on('response', (response) => {
      if (response.url().endsWith('.js')) scripts.push(response.body());
    });

    await openScreen(page);

    const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
  });
}

test('markup in a name, role or company name stays text', async ({ page }) => {
  const company = await createCompany({ name: MARKUP });
  const { id } = await createAuthorization({
    company,
    status: 'pending',
    name: MARKUP,
    role: MARKUP,
  });

  await signInToDashboard(page, company.admin, `/authorizations/${id}`);

  await expect(getDetailPanel(page).getByRole('heading', { name: MARKUP })).toBeVisible();
  await expect(page.getByRole('link', { name: MARKUP })).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});
