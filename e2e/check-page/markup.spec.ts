import {
  createAccount,
  createAuthorization,
  createCompany,
  expect,
  generateDomain,
  test,
} from '@/e2e/support';

import { openCheck } from './support';

const MARKUP = `"'></template><img src=x data-injected> &amp; <%= 1 %>`;

test('markup in every field stays text', async ({ page }) => {
  const company = await createCompany({
    name: `C ${MARKUP}`,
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

  for (const prefix of ['Authorized by C', 'C', 'D', 'N', 'R']) {
    await expect(page.getByText(`${prefix} ${MARKUP}`, { exact: true }).first()).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Open website' })).toHaveAttribute(
    'href',
    String(company.website),
  );
  await expect(page.locator('[data-injected]')).toHaveCount(0);
});

test('markup in id stays text', async ({ page }) => {
  await openCheck(page, MARKUP);

  await expect(page.getByLabel('Enter ID')).toHaveValue(MARKUP);
  await expect(page.locator('[data-injected]')).toHaveCount(0);
});
