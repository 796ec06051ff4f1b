import { expect, it } from 'vitest';
import { ANN, previewFile } from './importRequests.ts';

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
  ['name;role', ['email']],
  ['Staff list\nname,phone', ['email', 'role']],
  ['first name,email,role', ['name']],
  [ANN, ['name', 'email', 'role']],
])('names the columns that %j lacks', async (content, columns) => {
  const response = await previewFile(content);

  expect(response.status).toBe(400);
  expect(response.body).toMatchObject({ code: 'missing_columns', details: { columns } });
});
