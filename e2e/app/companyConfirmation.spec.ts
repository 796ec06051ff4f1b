import type { Route } from '@playwright/test';

import {
  createAuthorization,
  createCompany,
  expect,
  generateCompanyName,
  generateDomain,
  getUrl,
  openApp,
  SAMPLE_IDS,
  scanQrCode,
  test,
  VIEWPORTS,
} from '@/e2e/support';

const WARNING = 'Anyone could have registered this company name.';
const COMPANY_PATH = '/verify/*/company';

test("a confirmed company's name and domain are in the header", async ({ page }) => {
  await openApp(page);

  await scanQrCode(page, SAMPLE_IDS.active);

  await expect(
    page.getByText(/^Authorized by Northgate Energy.*northgate\.example$/),
  ).toBeVisible();
});

test("an impostor with a confirmed company's name, logo and website is not confirmed", async ({
  page,
}) => {
  const profile = { name: generateCompanyName(), website: generateDomain() };
  // The name is refused once the genuine company is confirmed, so the impostor registers first.
  const impostor = await createAuthorization({ company: await createCompany(profile) });
  await createCompany({ ...profile, isDomainVerified: true });
  await openApp(page);

  await scanQrCode(page, impostor.public_id);

  await expect(page.getByText('Company not confirmed')).toBeVisible();
  await expect(page.getByText(WARNING)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Authorized by')).toBeHidden();
});

test('nothing moves when the company request confirms the company', async ({ page }) => {
  const companyRoute = new Promise<Route>((resolve) =>
    page.route(getUrl('server', COMPANY_PATH), resolve),
  );
  await openApp(page);
  await scanQrCode(page, SAMPLE_IDS.active);
  await expect(page.getByText('Checking company…')).toBeVisible();
  const expectedBox = await page.getByText('Maya Okafor').boundingBox();

  await (await companyRoute).continue();

  await expect(page.getByText('Authorized by Northgate Energy')).toBeVisible();
  expect(await page.getByText('Maya Okafor').boundingBox()).toEqual(expectedBox);
});

test('Check again confirms a company whose request failed', async ({ page }) => {
  await page.route(getUrl('server', COMPANY_PATH), (route) => route.abort(), { times: 1 });
  await openApp(page);
  await scanQrCode(page, SAMPLE_IDS.active);
  await expect(page.getByText("Company couldn't be checked")).toBeVisible();

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByText('Authorized by Northgate Energy')).toBeVisible();
});

test('an unconfirmed company shows under the warning without scrolling', async ({ page }) => {
  const company = await createCompany();
  const { public_id } = await createAuthorization({ company });
  await openApp(page);

  await scanQrCode(page, public_id);

  await expect(page.getByText(WARNING)).toBeVisible();
  await expect(page.getByText(company.name)).toBeInViewport({ ratio: 1 });
});

test('long texts cannot push the warning off a small screen', async ({ page }) => {
  const { public_id } = await createAuthorization({
    name: 'W'.repeat(80),
    role: 'W'.repeat(60),
    company: await createCompany({ name: 'W'.repeat(100), description: 'W'.repeat(500) }),
  });
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await openApp(page);

  await scanQrCode(page, public_id);

  await expect(page.getByText(WARNING)).toBeInViewport({ ratio: 1 });
});
