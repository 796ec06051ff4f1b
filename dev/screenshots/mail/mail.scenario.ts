import type { Page } from '@playwright/test';

import {
  createAccount,
  createApiClient,
  createAuthorization,
  createCompany,
  generateEmail,
  getUrl,
  readNextMail,
  test,
} from '@/e2e/support';

import { captureScreen, EXTREME_CASES } from '../support';

async function captureNextMail(page: Page, email: string, name: string) {
  const mail = await readNextMail(email);
  await page.goto(getUrl('inbox', `/api/email/${mail.id}/html`));
  await captureScreen(page, name, { fullPage: true });
}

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
