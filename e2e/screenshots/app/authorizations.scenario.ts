import { getRow, openTab, signInToTab } from '@/e2e/app/representativeSteps';
import {
  createAccount,
  createAuthorization,
  createCompany,
  getUrl,
  SAMPLE_REPRESENTATIVE,
  test,
} from '@/e2e/support';

import { captureScreen } from '../captureScreen';

test('authorizations', async ({ page, context }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'Authorizations');
  await getRow(page, 'Pending').waitFor();
  await captureScreen(page, 'authorizations');

  await page.getByRole('button', { name: /^Reject/ }).click();
  await captureScreen(page, 'authorizations-reject');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: /^Accept/ }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'authorizations-offline');
});

test('authorization detail', async ({ page }) => {
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'Authorizations');

  for (const statusLabel of ['Active', 'Pending', 'Expired']) {
    await getRow(page, statusLabel).click();
    await captureScreen(page, `detail-${statusLabel.toLowerCase()}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('authorization just accepted', async ({ page }) => {
  const representative = await createAccount();
  const company = await createCompany({ isDomainVerified: true });
  await createAuthorization({ status: 'pending', representative, role: 'Surveyor' });
  await createAuthorization({ status: 'pending', company, representative });
  await signInToTab(page, representative, 'Authorizations');
  // An answer that is under way keeps the accepted row in position.
  await page.route(getUrl('server', '/authorizations/*/accept'), () => {}, { times: 1 });
  await page.getByRole('button', { name: /^Accept Surveyor/ }).click();
  await page.getByRole('button', { name: /^Accept Field Technician/ }).click();
  await getRow(page, 'Active').waitFor();
  await captureScreen(page, 'authorizations-accepted');
});

test('authorization revoked, then deleted with its company', async ({ page }) => {
  const company = await createCompany({ isDomainVerified: true });
  const representative = await createAccount();
  const { id } = await createAuthorization({ company, representative });
  await signInToTab(page, representative, 'Authorizations');
  await getRow(page, 'Active').waitFor();

  await company.admin.client.POST('/authorizations/{id}/revoke', {
    params: { path: { id } },
    body: {},
  });
  await getRow(page, 'Active').click();
  await page.getByText('The company revoked this authorization.').waitFor();
  await captureScreen(page, 'detail-revoked');

  await company.admin.client.DELETE('/company');
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await page.getByText('This authorization is no longer available.').waitFor();
  await captureScreen(page, 'detail-unavailable');
});

test('no authorizations', async ({ page }) => {
  await signInToTab(page, await createAccount(), 'Authorizations');
  await page.getByText('No authorizations yet.').waitFor();
  await captureScreen(page, 'authorizations-empty');

  await openTab(page, 'My Card');
  await captureScreen(page, 'card-empty');
});

test('authorizations loading', async ({ page }) => {
  await page.route(getUrl('server', '/authorizations'), () => {});
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'Verify');
  // Stops the request timeout, which would replace the skeletons.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.reload();

  await openTab(page, 'Authorizations');
  await captureScreen(page, 'authorizations-loading');

  await openTab(page, 'My Card');
  await captureScreen(page, 'card-loading');
});

test('authorizations not loaded', async ({ page, context }) => {
  await page.route(getUrl('server', '/authorizations'), (route) => route.fulfill({ status: 502 }));
  await signInToTab(page, SAMPLE_REPRESENTATIVE, 'Authorizations');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'authorizations-error');

  await context.setOffline(true);
  await openTab(page, 'My Card');
  await captureScreen(page, 'card-offline-unsaved');
});
