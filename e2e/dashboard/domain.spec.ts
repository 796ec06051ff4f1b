import {
  createAuthorization,
  createCompany,
  expect,
  generateDomain,
  setTxtRecords,
  signInToDashboard,
  test,
} from '@/e2e/support';

import { clickButton } from './helpers';

test('publishing the record shown confirms the website', async ({ page }) => {
  const { admin } = await createCompany();
  await signInToDashboard(page, admin, '/company');
  const name = await page.getByRole('group', { name: 'Record name' }).innerText();
  const value = await page.getByRole('group', { name: 'Record value' }).innerText();

  await setTxtRecords(name, [value]);
  await clickButton(page, 'Check now');

  await expect(page.getByRole('figure')).toContainText('· confirmed');
});

test('the table links to the confirmation of an unconfirmed website', async ({ page }) => {
  const company = await createCompany();
  await createAuthorization({ company, status: 'pending' });
  await signInToDashboard(page, company.admin);

  await page.getByRole('link', { name: 'Confirm your website' }).click();

  await expect(page.getByRole('button', { name: 'Check now' })).toBeVisible();
});

test('a missing record has its own message', async ({ page }) => {
  const { admin } = await createCompany();
  await signInToDashboard(page, admin, '/company');

  await clickButton(page, 'Check now');

  await expect(page.getByRole('alert')).toContainText('couldn’t find the record');
});

test('a record with another value has its own message', async ({ page }) => {
  const website = generateDomain();
  const { admin } = await createCompany({ website });
  await setTxtRecords(`_sentby.${website}`, ['sentby-verification=another-value']);
  await signInToDashboard(page, admin, '/company');

  await clickButton(page, 'Check now');

  await expect(page.getByRole('alert')).toContainText('its value is different');
});

test('a DNS failure has its own message', async ({ page }) => {
  const { admin } = await createCompany();
  await page.route('/company/domain/verify', (route) =>
    route.fulfill({ status: 422, json: { code: 'dns_unavailable', message: 'DNS timed out' } }),
  );
  await signInToDashboard(page, admin, '/company');

  await clickButton(page, 'Check now');

  await expect(page.getByRole('alert')).toContainText('DNS didn’t answer');
});

test('saving another website asks to confirm the new domain', async ({ page }) => {
  const { admin } = await createCompany({ isDomainVerified: true });
  await signInToDashboard(page, admin, '/company');

  await page.getByLabel('Website (optional)').fill('www.harbor.example');
  await clickButton(page, 'Save changes');
  await clickButton(page, 'Change website');

  await expect(page.getByRole('group', { name: 'Record name' })).toHaveText(
    '_sentby.harbor.example',
  );
  await expect(page.getByRole('button', { name: 'Check now' })).toBeVisible();
});
