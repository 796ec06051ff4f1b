import {
  createAccount,
  createApiClient,
  createAuthorization,
  createCompany,
  generateEmail,
  test,
} from '@/e2e/support';
import { EXTREME_CASES } from '@/e2e/support/extremeValues';

import { captureNextMail } from './captureMail';

test('confirmation code', async ({ page }) => {
  const email = generateEmail();
  await createApiClient().POST('/auth/signup', { body: { email } });
  await captureNextMail(page, email, 'confirmation-code');
});

test('sign-in code', async ({ page }) => {
  const { email } = await createAccount();
  await createApiClient().POST('/auth/otp/request', { body: { email } });
  await captureNextMail(page, email, 'sign-in-code');
});

test('sign-up with an existing account', async ({ page }) => {
  const { email } = await createAccount();
  await createApiClient().POST('/auth/signup', { body: { email } });
  await captureNextMail(page, email, 'account-exists');
});

test('code request without an account', async ({ page }) => {
  const email = generateEmail();
  await createApiClient().POST('/auth/otp/request', { body: { email } });
  await captureNextMail(page, email, 'no-account');
});

test('revoked authorization', async ({ page }) => {
  const company = await createCompany();
  const { id, rep_email } = await createAuthorization({ company });
  await company.admin.client.POST('/authorizations/{id}/revoke', {
    params: { path: { id } },
    body: {},
  });
  await captureNextMail(page, rep_email, 'revoked', /revoked/);
});

for (const isDomainVerified of [true, false]) {
  const label = isDomainVerified ? 'verified-domain' : 'unverified-domain';

  test(`issued authorization: ${label}`, async ({ page }) => {
    const company = await createCompany({ isDomainVerified });
    const expiresAt = new Date(new Date().getFullYear() + 1, 2, 4, 23, 59);
    const authorization = await createAuthorization({ status: 'pending', company, expiresAt });
    await captureNextMail(page, authorization.rep_email, `issued-${label}`);
  });

  test(`admin invitation: ${label}`, async ({ page }) => {
    const { admin } = await createCompany({ isDomainVerified });
    const email = generateEmail('ruth');
    await admin.client.POST('/company/invitations', { body: { email } });
    await captureNextMail(page, email, `invitation-${label}`);
  });
}

for (const { label, name, role, company: companyOptions } of EXTREME_CASES) {
  test(`issued authorization: ${label}`, async ({ page }) => {
    const company = await createCompany(companyOptions);
    const authorization = await createAuthorization({ status: 'pending', company, name, role });
    await captureNextMail(page, authorization.rep_email, `issued-${label}`);
  });
}
