import {
  createAuthorization,
  createCompany,
  expect,
  generateDomain,
  test,
  VIEWPORTS,
  type CompanyOptions,
} from '@/e2e/support';
import { LONGEST } from '@/e2e/support/extremeValues';

import { COMPANY_WARNING, getMainHeading, openCheck } from './support';

async function createActiveId(companyOptions: CompanyOptions) {
  const authorization = await createAuthorization({ company: await createCompany(companyOptions) });
  return authorization.public_id;
}

test('a confirmed company differs from an impostor with its name, logo and website', async ({
  page,
  createPage,
}) => {
  const profile = {
    name: 'Northgate Energy',
    logo: 'northgate',
    website: generateDomain(),
  } as const;
  const impostorPage = await createPage();

  await openCheck(page, await createActiveId({ ...profile, isDomainVerified: true }));
  await openCheck(impostorPage, await createActiveId(profile));

  await expect(page.getByText(`${profile.website} · confirmed`)).toBeVisible();
  await expect(page.getByText(COMPANY_WARNING)).toBeHidden();
  await expect(impostorPage.getByText(`${profile.website} · not confirmed`)).toBeVisible();
  await expect(impostorPage.getByText(COMPANY_WARNING)).toBeInViewport({ ratio: 1 });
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
