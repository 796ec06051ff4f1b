import { expect, SAMPLE_IDS, test } from '@/e2e/support';

import {
  exhaustRateLimit,
  failNextCheck,
  getMainHeading,
  openCheck,
  refuseConnections,
  submitId,
  submitIdWithoutAnswer,
  UNKNOWN_ID,
} from './support';

const UNREACHABLE_MESSAGE = "Sentby can't be reached, so this person hasn't been checked.";

test("the site's root leads to the ID field", async ({ page }) => {
  await page.goto('/');

  await expect(page.getByLabel('Enter ID')).toBeInViewport();
});

test('links companies to the dashboard', async ({ page }) => {
  await page.goto('/check');

  await expect(page.getByRole('link', { name: 'Open the dashboard' })).toHaveAttribute(
    'href',
    '/dashboard/',
  );
});

test('verifies an ID typed in lower case with spaces', async ({ page }) => {
  await page.goto('/check');

  await submitId(page, ' au 7k4m q9tx ');

  await expect(getMainHeading(page)).toHaveText('Active');
});

test('keeps an invalid ID in the field and says what is wrong', async ({ page }) => {
  await page.goto('/check');

  await submitId(page, 'AU-7K4M-Q0TX');

  const field = page.getByLabel('Enter ID');
  await expect(field).toHaveAccessibleDescription('IDs never contain 0, O, 1 or I. Look again.');
  await expect(field).toHaveValue('AU-7K4M-Q0TX');
});

test('offers an unknown ID for editing', async ({ page }) => {
  await openCheck(page, UNKNOWN_ID);

  await expect(getMainHeading(page)).toHaveText('No authorization found with this ID');
  await expect(page.getByLabel('Edit ID')).toHaveValue(UNKNOWN_ID);
});

test('completes an unknown ID that lacked its last two characters', async ({ page }) => {
  await openCheck(page, 'au7k4mq9');
  const field = page.getByLabel('Edit ID');

  await field.press('End');
  await field.pressSequentially('tx');
  await field.press('Enter');

  await expect(getMainHeading(page)).toHaveText('Active');
});

test('says when there were too many checks', async ({ page }) => {
  await exhaustRateLimit(page);

  await openCheck(page, SAMPLE_IDS.active);

  await expect(getMainHeading(page)).toHaveText('Too many checks, try again shortly');
});

test('Try again repeats a check that failed', async ({ page }) => {
  await failNextCheck(page, SAMPLE_IDS.active);
  await openCheck(page, SAMPLE_IDS.active);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getMainHeading(page)).toHaveText('Active');
});

test('keeps the typed ID when the browser is offline', async ({ page, context }) => {
  await page.goto('/check');
  await context.setOffline(true);

  await submitId(page, SAMPLE_IDS.active);

  await expect(page.getByRole('alert')).toContainText(
    "Verification needs a connection This person hasn't been checked.",
  );
  await expect(page.getByLabel('Enter ID')).toHaveValue(SAMPLE_IDS.active);
});

test('removes the offline notice when the connection returns', async ({ page, context }) => {
  await page.goto('/check');
  await context.setOffline(true);
  await submitId(page, SAMPLE_IDS.active);
  await expect(page.getByRole('alert')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('alert')).toBeHidden();
});

test('says that nobody was checked when the server hangs', async ({ page }) => {
  await page.goto('/check');

  await submitIdWithoutAnswer(page, SAMPLE_IDS.active);

  await expect(page.getByRole('alert')).toContainText(
    "No answer came in time, so this person hasn't been checked.",
  );
});

test('says that nobody was checked when the server refuses the connection', async ({ page }) => {
  await page.goto('/check');
  await refuseConnections(page);

  await submitId(page, SAMPLE_IDS.active);

  await expect(page.getByRole('alert')).toContainText(UNREACHABLE_MESSAGE);
});

test('says that nobody was checked when a proxy answers for a stopped server', async ({ page }) => {
  await page.goto('/check');
  await page.route('**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));

  await submitId(page, SAMPLE_IDS.active);

  await expect(page.getByRole('alert')).toContainText(UNREACHABLE_MESSAGE);
});

test('verifies the kept ID once the server is back', async ({ page }) => {
  await page.goto('/check');
  await refuseConnections(page);
  await submitId(page, SAMPLE_IDS.active);
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Verify' }).click();

  await expect(getMainHeading(page)).toHaveText('Active');
});

test('Verify another opens an empty field', async ({ page }) => {
  await openCheck(page, SAMPLE_IDS.active);

  await page.getByRole('link', { name: 'Verify another' }).click();

  await expect(page.getByLabel('Enter ID')).toBeEmpty();
});
