import type { Page } from '@playwright/test';

import {
  addAdmin,
  confirmDomain,
  createAccount,
  createCompany,
  expect,
  generateCompanyName,
  generateDomain,
  removeAdmin,
  requireSuccess,
  signInToDashboard,
  test,
  VIEWPORTS,
  type Company,
} from '@/e2e/support';

import { openProfile, submitCompanyRemoval, updateCompany } from './companySteps';
import { clickButton } from './helpers';

function fetchCompany({ admin }: Company) {
  return requireSuccess(admin.client.GET('/company'));
}

test.describe('saving a description after a rename and a confirmation elsewhere', () => {
  async function saveStaleDescription(page: Page) {
    const company = await openProfile(page);
    const changes = { name: generateCompanyName(), website: generateDomain() };
    await updateCompany(company, changes);
    await confirmDomain(company.admin);
    await page.getByLabel('Description').fill('Broadband');
    await clickButton(page, 'Save changes');
    await page.getByText('Not saved yet').waitFor();
    return { ...company, ...changes };
  }

  test('shows what changed', async ({ page }) => {
    const { name, website } = await saveStaleDescription(page);

    await expect(page.getByRole('alert').getByRole('listitem')).toContainText([
      `The name is now ${name}`,
      `The website is now https://${website}`,
    ]);
  });

  test('keeps the changes of both windows on the second save', async ({ page }) => {
    const company = await saveStaleDescription(page);

    await clickButton(page, 'Save changes');

    await page.getByText('Company profile saved').waitFor();
    expect(await fetchCompany(company)).toMatchObject({
      name: company.name,
      verified_domain: company.website,
      description: 'Broadband',
    });
  });
});

test('"Create company" does not overwrite a company that was joined since', async ({ page }) => {
  const account = await createAccount();
  const company = await createCompany();
  await signInToDashboard(page, account);
  await page.getByLabel('Company name').fill('Harbor Fiber');
  await addAdmin(company, account);

  await clickButton(page, 'Create company');

  await expect(page.getByRole('alert')).toContainText(`become an admin of ${company.name}`);
  expect(await fetchCompany(company)).toMatchObject({ name: company.name });
});

test('"Remove company" does not erase a company that was joined since', async ({ page }) => {
  const formerCompany = await openProfile(page, { website: null });
  const { admin } = formerCompany;
  const joinedCompany = await createCompany();
  await removeAdmin(await addAdmin(formerCompany), admin);
  await addAdmin(joinedCompany, admin);

  await submitCompanyRemoval(page, formerCompany.name);

  await expect(page.getByText('Nothing was removed')).toBeVisible();
  expect(await fetchCompany(joinedCompany)).toMatchObject({ id: joinedCompany.id });
});

test('a conflict scrolls into view in a short window', async ({ page }) => {
  await updateCompany(await openProfile(page), { description: 'Broadband' });
  await page.setViewportSize(VIEWPORTS.smallLaptop);

  await page.getByLabel('Company name').press('Enter');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('navigating refetches the company', async ({ page }) => {
  await updateCompany(await openProfile(page), { name: 'Harbor Fiber' });

  await page.getByRole('link', { name: 'Admins' }).click();

  await expect(page.getByText('The people who manage Harbor Fiber')).toBeVisible();
});

test('a website change warns about a confirmation that was made elsewhere', async ({ page }) => {
  await confirmDomain((await openProfile(page)).admin);

  await page.getByLabel('Website (optional)').fill('harbor.example');
  await clickButton(page, 'Save changes');

  await expect(page.getByRole('dialog', { name: 'Lose your confirmation?' })).toBeVisible();
});
