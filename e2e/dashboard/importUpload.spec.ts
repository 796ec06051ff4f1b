import { writeFile } from 'node:fs/promises';

import { createCompany, expect, signInToDashboard, test } from '@/e2e/support';
import {
  chooseStaffList,
  createStaffList,
  generateStaffList,
  openImportPage,
  WORKBOOK_BYTES,
} from '@/e2e/support/staffLists';

const REFUSALS = [
  { content: 'PK\x03\x04', message: 'is damaged or protected by a password' },
  { content: WORKBOOK_BYTES, message: 'saved as .xlsx or CSV' },
  { content: createStaffList('"Ann Lee,ann@depot.example'), message: 'quotation mark in row 2' },
  { content: generateStaffList(10_001), message: 'has more than 10,000 rows' },
  { content: Buffer.alloc(6_000_000), message: 'is over 5 MB' },
];

test('opens from the Import button and takes a file by keyboard', async ({ page }) => {
  await signInToDashboard(page, (await createCompany()).admin);
  await page.getByRole('link', { name: 'Import', exact: true }).press('Enter');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).press('Enter'),
  ]);
  await fileChooser.setFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(generateStaffList(2)),
  });

  await expect(page.getByRole('button', { name: 'Issue 2 authorizations' })).toBeVisible();
});

test('takes a dropped file', async ({ page }) => {
  await openImportPage(page);
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'staff.txt'));
    return transfer;
  }, generateStaffList(2));

  await page.getByText('Drop your staff list here').dispatchEvent('drop', { dataTransfer });

  await expect(page.getByRole('button', { name: 'Issue 2 authorizations' })).toBeVisible();
});

test('issues the reviewed rows when the file changes on disk', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('staff.csv');
  const issueButton = page.getByRole('button', { name: 'Issue 2 authorizations' });
  await writeFile(filePath, generateStaffList(2));
  await openImportPage(page);
  await page.getByLabel('Staff list file').setInputFiles(filePath);
  await issueButton.waitFor();

  await writeFile(filePath, generateStaffList(3));
  await issueButton.click();

  await expect(page.getByText('2 authorizations issued')).toBeVisible();
});

for (const { content, message } of REFUSALS) {
  test(`explains a refused file with "${message}"`, async ({ page }) => {
    await openImportPage(page);

    await chooseStaffList(page, content);

    await expect(page.getByRole('alert').filter({ hasText: 'staff.csv' })).toContainText(message);
  });
}
