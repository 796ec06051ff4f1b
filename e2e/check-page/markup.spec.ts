import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  generateCompanyName,
  generateDomain,
  SAMPLE_IDS,
  test,
} from '@/e2e/support';

import { getMainHeading, openCheck, submitId } from './support';

const MARKUP = `"'></template><img src=x data-injected> &amp; <%= 1 %>`;

test('markup in every field stays text', async ({ page }) => {
  const companyName = generateCompanyName();
  const company = await createCompany({
    name: `${companyName} ${MARKUP}`,
    description: `D ${MARKUP}`,
    website: `https://${generateDomain()}/${MARKUP}`,
    isDomainVerified: true,
  });
  const { public_id } = await createAuthorization({
    company,
    representative: await createAccount({ photo: 'maya' }),
    name: `N ${MARKUP}`,
    role: `R ${MARKUP}`,
  });

  await openCheck(page, public_id);

  for (const prefix of [`Authorized by ${companyName}`, companyName, 'D', 'N', 'R']) {
    await expect(page.getByText(`${prefix} ${MARKUP}`, { exact: true }).first()).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Open website' })).toHaveAttribute(
    'href',
    String(company.website),
  );
  await expect(page.locator('[data-injected]')).toHaveCount(0);
});

test("markup in a company's name stays text on its own page", async ({ page }) => {
  const name = `${generateCompanyName()} ${MARKUP}`;
  const { verified_domain } = await createCompany({ name, isDomainVerified: true });
  await page.goto(`/check/${verified_domain}`);
  await expect(getMainHeading(page)).toHaveText(`Is this visitor from ${name}?`);

  await submitId(page, SAMPLE_IDS.active);

  await expect(getMainHeading(page)).toHaveText(`Not from ${name}`);
  await expect(page.locator('[data-injected]')).toHaveCount(0);
});

test('markup in id stays text', async ({ page }) => {
  await openCheck(page, MARKUP);

  await expect(page.getByLabel('Enter ID')).toHaveValue(MARKUP);
  await expect(page.locator('[data-injected]')).toHaveCount(0);
});
