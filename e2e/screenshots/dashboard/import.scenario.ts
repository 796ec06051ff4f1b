import { createAuthorization, createCompany, expect, test } from '@/e2e/support';
import {
  chooseGermanColumns,
  chooseStaffList,
  chooseWorkbook,
  createStaffList,
  generateStaffList,
  IMPORTS_URL,
  openImportPage,
  WINDOWS_1250_LIST,
  WORKBOOK_BYTES,
} from '@/e2e/support/staffLists';
import { EXTREME_CASES, LONGEST } from '@/e2e/support/extremeValues';

import { captureScreen } from '../captureScreen';

const STAFF_LIST = `Employee No,First name,Last name,Work email,Job title,Depot,End date
101,Hannah,Lindqvist,hannah@depot.example,Field Technician,North,31/03/2045
102,José,Muñoz,jose@depot.example,Installer,North,31/03/2045
103,Grace,Mensah,grace.depot.example,Safety Inspector,Harbor,30/06/2045
104,Kenji,Sato,kenji@depot.example,Meter Reader,Harbor,
105,Owen,Price,owen@depot.example,Field Technician,North,31/03/2045
106,Carla,Rossi,carla@depot.example,Field Technician,North,31/03/2045
107,Yusuf,Demir,yusuf@depot.example,,Harbor,31/01/2020
108,Zoë,O’Neil,zoe@depot.example,Surveyor,North,31/12/2045`;

const AUTHORIZED_PEOPLE = [
  { name: 'Anke Köhler', email: 'anke@werk.example', role: 'Ableserin' },
  { name: 'Uwe Brandt', email: 'uwe@werk.example', role: 'Monteur' },
  { name: 'Derya Yılmaz', email: 'derya@werk.example', role: 'Technikerin' },
  { name: 'Petra Lang', email: 'petra@werk.example', role: 'Buchhalterin' },
];

const REFUSED_FILES = [
  { label: 'damaged', name: 'staff.xlsx', content: WORKBOOK_BYTES },
  { label: 'workbook', name: 'staff.xls', content: WORKBOOK_BYTES },
  { label: 'empty', name: 'staff.csv', content: createStaffList() },
  { label: 'malformed', name: 'staff.csv', content: createStaffList('"Ann Lee,ann@depot.example') },
  { label: 'too-many-rows', name: 'staff.csv', content: generateStaffList(10_001) },
  { label: 'too-large', name: 'staff.csv', content: Buffer.alloc(6_000_000) },
];

test('import flow', async ({ page }) => {
  const company = await createCompany();
  await createAuthorization({
    company,
    status: 'pending',
    name: 'Owen Price',
    email: 'owen@depot.example',
  });
  await createAuthorization({ company, status: 'revoked', email: 'carla@depot.example' });
  await openImportPage(page, company);
  await expect(page.getByText('Drop your staff list here')).toBeVisible();
  await captureScreen(page, 'import-upload', { fullPage: true });

  await chooseStaffList(page, STAFF_LIST, 'Field staff.csv');
  await expect(page.getByRole('table', { name: 'Rows' })).toBeVisible();
  await captureScreen(page, 'import-review', { fullPage: true });

  await page.getByRole('button', { name: 'Issue 4 authorizations' }).click();
  await expect(page.getByText('4 authorizations issued')).toBeVisible();
  await captureScreen(page, 'import-summary', { fullPage: true });

  await page.getByRole('button', { name: 'Import another file' }).click();
  await chooseStaffList(page, STAFF_LIST, 'Field staff.csv');
  await expect(page.getByRole('button', { name: 'Nothing to issue' })).toBeVisible();
  await captureScreen(page, 'import-nothing-to-issue');

  await page.getByRole('link', { name: 'Authorizations' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'import-leaving');

  await page.getByRole('button', { name: 'Leave' }).click();
  await expect(page.getByRole('table', { name: 'Authorizations' })).toBeVisible();
  await captureScreen(page, 'import-issued-rows');
});

test('import date order', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(
    page,
    createStaffList(
      'Ann Lee,ann@depot.example,Installer,01/12/2045',
      'Ben Ode,ben@depot.example,Surveyor,01/13/2046',
    ),
  );
  await expect(page.getByText('Which date is')).toBeVisible();
  await captureScreen(page, 'import-date-order', { fullPage: true });
});

test('import spelling', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, WINDOWS_1250_LIST);
  await page.getByRole('radio', { name: 'Łucja Wąsik' }).check();
  await expect(page.getByText('1 ready')).toBeVisible();
  await captureScreen(page, 'import-spelling', { fullPage: true });
});

test('import next month', async ({ page }) => {
  const company = await createCompany();
  for (const person of AUTHORIZED_PEOPLE) {
    await createAuthorization({ ...person, company, status: 'pending' });
  }
  await openImportPage(page, company);
  await chooseWorkbook(page, 'personal-april.xlsx');
  await expect(page.getByText('Choose the name column')).toBeVisible();
  await captureScreen(page, 'import-unknown-headings', { fullPage: true });

  await chooseGermanColumns(page);
  await page.getByRole('radiogroup', { name: 'Ausgeschieden' }).getByLabel('Has left').check();
  await page.getByRole('checkbox', { name: 'Anke Köhler Ableserin' }).check();
  await captureScreen(page, 'import-comparison', { fullPage: true });
});

test('import over the daily limit', async ({ page }) => {
  await openImportPage(page);
  await chooseStaffList(page, generateStaffList(600));
  await expect(page.getByText('You can send 500 emails')).toBeVisible();
  await captureScreen(page, 'import-daily-limit');
});

test('import checking', async ({ page }) => {
  await openImportPage(page);
  await page.route(IMPORTS_URL, () => {});
  await chooseStaffList(page, STAFF_LIST);
  await expect(page.getByText('Checking each row')).toBeVisible();
  await captureScreen(page, 'import-checking');
});

test('import without a connection', async ({ page }) => {
  await openImportPage(page);
  await page.route(IMPORTS_URL, (route) => route.abort(), { times: 1 });
  await chooseStaffList(page, STAFF_LIST);
  await expect(page.getByText('Can’t reach Sentby')).toBeVisible();
  await captureScreen(page, 'import-check-failed');

  await page.getByRole('button', { name: 'Send the same file' }).click();
  const issueButton = page.getByRole('button', { name: 'Issue 6 authorizations' });
  await expect(issueButton).toBeVisible();
  await page.route(IMPORTS_URL, (route) => route.abort());
  await issueButton.click();
  await expect(page.getByText('Can’t reach Sentby')).toBeVisible();
  await captureScreen(page, 'import-issue-failed');

  await page.route(IMPORTS_URL, () => {});
  await issueButton.click();
  await expect(page.getByRole('progressbar', { name: 'Issuing' })).toBeVisible();
  await captureScreen(page, 'import-issuing');
});

test('import extreme values', async ({ page }) => {
  const lines = EXTREME_CASES.map(
    ({ label, name, role }) => `${name},${label}@depot.example,${role}`,
  );
  const invalidLine = `${LONGEST.name} III,${'x'.repeat(300)},`;
  await openImportPage(page);
  await chooseStaffList(
    page,
    ['Name,Email,Role', ...lines, invalidLine].join('\n'),
    `${LONGEST.companyName}.csv`,
  );
  await expect(page.getByRole('table', { name: 'Rows' })).toBeVisible();
  await captureScreen(page, 'import-extreme-values', { fullPage: true });
});

for (const { label, name, content } of REFUSED_FILES) {
  test(`import refused: ${label}`, async ({ page }) => {
    await openImportPage(page);
    await chooseStaffList(page, content, name);
    await expect(page.getByRole('alert').filter({ hasText: name })).toBeVisible();
    await captureScreen(page, `import-refused-${label}`);
  });
}
