import {
  createAuthorization,
  createCompany,
  expect,
  SAMPLE_IDS,
  test,
  VIEWPORTS,
} from '@/e2e/support';
import { LONGEST } from '@/e2e/support/extremeValues';

import { COMPANY_PAGE_PATH, createActiveId, getMainHeading, openCheck, submitId } from './support';

const COMPANY_WARNING =
  'Anyone could have registered this company name. Call them on a number you already have.';

test('the header names a confirmed company and its domain', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);

  await expect(page.locator('header').first()).toHaveText(
    'Active Authorized by Northgate Energy northgate.example',
  );
  await expect(page.getByText(COMPANY_WARNING)).toBeHidden();
});

test("the header of a company that only claims another's website has neither", async ({ page }) => {
  await openCheck(page, await createActiveId({ website: 'northgate.example' }));

  await expect(page.locator('header').first()).toHaveText('Active Company not confirmed');
  await expect(page.getByText(COMPANY_WARNING)).toBeInViewport({ ratio: 1 });
});

test("a company's page refuses the active card of another confirmed company", async ({ page }) => {
  const publicId = await createActiveId({ isDomainVerified: true });
  await page.goto(COMPANY_PAGE_PATH);

  await submitId(page, publicId);

  await expect(getMainHeading(page)).toHaveText('Not from Northgate Energy');
});

test('a company without a website is active, with the warning', async ({ page }) => {
  await openCheck(page, await createActiveId({ website: null }));

  await expect(getMainHeading(page)).toHaveText('Active');
  await expect(page.getByText(COMPANY_WARNING)).toBeVisible();
});

test('the warning needs no scrolling on a small phone with the longest names', async ({ page }) => {
  const company = await createCompany({ name: LONGEST.companyName });
  const { public_id } = await createAuthorization({
    company,
    name: LONGEST.name,
    role: LONGEST.role,
  });
  await page.setViewportSize(VIEWPORTS.smallPhone);

  await openCheck(page, public_id);

  await expect(page.getByText(COMPANY_WARNING)).toBeInViewport({ ratio: 1 });
});

test('shows a long domain to its end', async ({ page }) => {
  const website = `northgate.example.${'w'.repeat(63)}.example`;

  await openCheck(page, await createActiveId({ website }));

  await expect(page.getByText(website).filter({ visible: true })).toBeInViewport({ ratio: 1 });
});

test('shows a non-ASCII domain in punycode', async ({ page }) => {
  await openCheck(page, await createActiveId({ website: 'www.bücher.example' }));

  await expect(page.getByText('xn--bcher-kva.example · not confirmed')).toBeVisible();
});

test('links to an unconfirmed website only from the explanation', async ({ page }) => {
  await openCheck(page, await createActiveId({}));
  const websiteLink = page.getByRole('link', { name: 'Open website' });
  await expect(websiteLink).toBeHidden();

  await page.getByText('· not confirmed').click();

  await expect(websiteLink).toBeVisible();
});
