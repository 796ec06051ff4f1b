import {
  addAdmin,
  confirmDomain,
  createAccount,
  createApiClient,
  createAuthorization,
  createCompany,
  generateCompanyName,
  generateDomain,
  removeAdmin,
  test,
} from '@/e2e/support';

import { captureNextMail } from './captureMail';

const SUPPORT_EMAIL = 'support@sentby.example';

test('reauthentication code', async ({ page }) => {
  const { client, email } = await createAccount();
  await client.POST('/auth/reauthentication/request');
  await captureNextMail(page, email, 'reauthentication-code');
});

test('admin joined and removed', async ({ page }) => {
  const company = await createCompany();
  await removeAdmin(company.admin, await addAdmin(company));
  await captureNextMail(page, company.admin.email, 'admin-joined', /new admin/);
  await captureNextMail(page, company.admin.email, 'admin-removed', /removed/);
});

test('company changed and removed', async ({ page }) => {
  const { admin } = await createCompany({ isDomainVerified: true });
  await admin.client.PUT('/company', {
    body: { name: generateCompanyName(), website: generateDomain() },
  });
  await admin.client.DELETE('/company');
  await captureNextMail(page, admin.email, 'company-changed', /changed/);
  await captureNextMail(page, admin.email, 'company-removed', /removed/);
});

test('reports', async ({ page }) => {
  const company = await createCompany();
  const params = { path: { publicId: (await createAuthorization({ company })).public_id } };
  for (const reason of ['identity_mismatch', 'fake_company'] as const) {
    await createApiClient().POST('/verify/{publicId}/reports', { params, body: { reason } });
  }
  await captureNextMail(page, company.admin.email, 'report-to-company', /reported/);
  await captureNextMail(page, SUPPORT_EMAIL, 'report-to-operator', new RegExp(company.name));
});

test('matching names', async ({ page }) => {
  const { name, admin } = await createCompany();
  await createCompany({ name: `${name} Ltd` });
  await confirmDomain(admin);
  await captureNextMail(page, SUPPORT_EMAIL, 'matching-names', new RegExp(name));
});
