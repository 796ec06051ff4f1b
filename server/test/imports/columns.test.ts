import { describe, expect, it } from 'vitest';
import { ANN, BEN, listRowValues, previewFile } from './importRequests.ts';

it.each([
  [' FULL NAME ,E-Mail Address*,job_title', ANN],
  ['rep_name,rep_email,role', ANN],
  ['Position,Phone,Email,Employee', 'Installer,555 0100,ann@example.test,Ann Lee'],
  ['Surname,Given name,Email,Role', 'Lee,Ann,ann@example.test,Installer'],
  ['Name,Surname,Email,Role', 'Ann,Lee,ann@example.test,Installer'],
  ['Name,First name,Email,Role', 'Lee,Ann,ann@example.test,Installer'],
  ['Full name,First name,Email,Role', 'Ann Lee,Ann,ann@example.test,Installer'],
  ['Title,Name,Email,Job title', `Ms,${ANN}`],
  ['Email,Name,Work email,Role', `home@example.test,${ANN}`],
  ['Manager name,Manager email,Name,Email,Role', `Bo Ng,bo@example.test,${ANN}`],
  ['Vorname,Name,Dienstliche Adresse,Position', 'Ann,Lee,ann@example.test,Installer'],
  ['Name,First name,Email,Role', 'Ann Lee,Ann,ann@example.test,Installer'],
  ['Name,Surname,Email,Role', 'Ann Lee,LEE,ann@example.test,Installer'],
  [
    'Name (First),Name (Last),Email (Home),Email (Work),Job',
    'Ann,Lee,a@home.test,ann@example.test,Installer',
  ],
  ['Employee name,Forename,Surname,Email,Role', '"Lee, Ann",Ann,Lee,ann@example.test,Installer'],
  ['Name,Contact name,Email,Role', `E10023,${ANN}`],
  ['Position,Name,Email,Title', `P-0042,${ANN}`],
  ['Role,Name,Email,Title', `Billing admin,${ANN}`],
  ['Work email,Job title,Full name,Name,Email,Role', `,,,${ANN}`],
  ['Name,Preferred name,Email,Role', 'Ann Lee,Annie,ann@example.test,Installer'],
  ['Name,Preferred name,Email,Role', `Ann Lee,${ANN}`],
  ['Display name,First name,Last name,Email,Role', '-,Ann,Lee,ann@example.test,Installer'],
  ['user.firstName,user.lastName,user.email,user.title', 'Ann,Lee,ann@example.test,Installer'],
  [
    'Worker,Legal Name - First Name,Legal Name - Last Name,Email - Primary Work,Business Title',
    'Ann Lee (On Leave),Ann,Lee,ann@example.test,Installer',
  ],
])('finds the columns in the header %j', async (header, line) => {
  const response = await previewFile(`${header}\n${line}`);

  expect(response.body.rows).toMatchObject([
    { rep_name: 'Ann Lee', rep_email: 'ann@example.test', role: 'Installer', row_status: 'valid' },
  ]);
});

it('reports an unknown expiry heading as an ignored column', async () => {
  const response = await previewFile(`name,email,role,Finishes,\n${ANN},2035-03-25,`);

  expect(response.body).toMatchObject({ has_expiry_column: false, ignored_columns: ['Finishes'] });
});

it.each([
  ['name;role\nAnn Lee;Installer', ['email']],
  ['Staff list\nname,phone\nAnn Lee,555 0100', ['email', 'role']],
  [`first name,email,role\n${ANN}`, ['name']],
  ['name,email,title\nAnn Lee,ann@example.test,Ms', ['role']],
  ['employee,email,role\n10023,ann@example.test,Installer', ['name']],
  [`name,manager email,role\n${ANN}`, ['email']],
  [ANN, ['name', 'role']],
])('names the columns that %j lacks', async (content, columns) => {
  const response = await previewFile(content);

  expect(response.status).toBe(400);
  expect(response.body).toMatchObject({ code: 'missing_columns', details: { columns } });
});

describe('an empty cell', () => {
  it.each([
    ['First name,Last name', ',Lee'],
    ['First name,Last name', 'N/A,Lee'],
    ['Name,Vorname', 'Lee,'],
  ])('under %j does not make the last name in %j a name', async (headings, values) => {
    const response = await previewFile(`${headings},Email,Role\n${values},ann@example.test,Fitter`);

    expect(response.body.rows[0].field_errors).toEqual({ rep_name: 'required' });
  });

  it.each(['', '-'])(
    'of %j is accepted as the last name of a person with one name',
    async (value) => {
      const response = await previewFile(
        `First name,Last name,Email,Role\nSari,${value},sari@example.test,Fitter`,
      );

      expect(response.body.rows).toMatchObject([{ rep_name: 'Sari', row_status: 'valid' }]);
    },
  );

  it('falls back to the next column, which the result names', async () => {
    const response = await previewFile(`Job title,Name,Email,Position\nFitter,${ANN}\n,${BEN}`);

    expect(response.body.fields.role).toEqual({
      columns: [0],
      fallback_columns: [3],
      first_values: ['Fitter', 'Surveyor'],
    });
  });

  it.each([
    ['an access role', 'Role', 'Ben Ode,ben@example.test,,Member', { role: 'required' }],
    ['a home email', 'Email (home)', 'Ben Ode,,Surveyor,ben@home.test', { rep_email: 'required' }],
  ])('does not fall back to %s', async (_description, heading, line, expected) => {
    const response = await previewFile(`Name,Email,Job title,${heading}\n${ANN}\n${line}`);

    expect(response.body.rows[1].field_errors).toEqual(expected);
  });
});

describe('unknown headings', () => {
  const POLISH_FILE = `Lista pracowników, marzec
Nazwisko;Imię;Adres służbowy;Stanowisko
Lee;Ann;ann@example.test;Monter`;

  it('give the columns to choose from with allow_incomplete', async () => {
    const response = await previewFile(POLISH_FILE, { allow_incomplete: true });

    expect(response.body).toMatchObject({
      missing_fields: ['name', 'role'],
      columns: ['Nazwisko', 'Imię', 'Adres służbowy', 'Stanowisko'].map((heading, index) => ({
        index,
        heading,
      })),
    });
  });

  it('are read by column_mapping', async () => {
    const response = await previewFile(POLISH_FILE, {
      column_mapping: '{"name":[1,0],"role":[3]}',
    });

    expect(response.body.rows).toMatchObject([
      { row_number: 3, rep_name: 'Ann Lee', role: 'Monter', row_status: 'valid' },
    ]);
  });
});

it('keeps the first row of a file without headings', async () => {
  const response = await previewFile(`${ANN}\n${BEN}`, {
    column_mapping: '{"name":[0],"role":[2]}',
  });

  expect(listRowValues(response, 'rep_name')).toEqual(['Ann Lee', 'Ben Ode']);
});

it('ignores a guessed column that column_mapping clears', async () => {
  const response = await previewFile(`name,email,role,end\n${ANN},North`, {
    column_mapping: '{"expiry":[]}',
  });

  expect(response.body.rows).toMatchObject([{ expires_at: null, row_status: 'valid' }]);
});

it('gives everyone default_role when there is no role column', async () => {
  const response = await previewFile('name,email\nAnn Lee,ann@example.test', {
    default_role: 'Canvasser',
  });

  expect(response.body.rows).toMatchObject([{ role: 'Canvasser', row_status: 'valid' }]);
});
