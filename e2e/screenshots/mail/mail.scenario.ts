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
import { EXTREME_CASES } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

async function captureNextMail(page: Page, email: string, name: string, subject?: RegExp) {
  const mail = await readNextMail(email, subject);
  const url = getUrl('inbox', `/api/email/${mail.id}/html`);
  // The inbox serves the HTML without its charset.
  await page.route(url, async (route) =>
    route.fulfill({ response: await route.fetch(), contentType: 'text/html; charset=utf-8' }),
  );
  await page.goto(url);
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
