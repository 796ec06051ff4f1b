import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createCompany,
  createUser,
  createVerifiedCompany,
  generateEmail,
  request,
  requestAs,
} from '../support/index.ts';
import { runOperator } from './steps.ts';

describe('npm run operator', () => {
  it('lists reports with their company', async () => {
    const { publicId, company } = await createAuthorization();
    await request().post(`/verify/${publicId}/reports`).send({ reason: 'fake_company' });

    expect(await runOperator('reports')).toMatchObject([
      { reason: 'fake_company', authorization_id: publicId, company_id: company.id },
    ]);
  });

  it.each([
    ['name', ({ company }) => company.name.toLowerCase()],
    ['domain', ({ company }) => company.domain.toUpperCase()],
    ['authorization ID', ({ publicId }) => publicId.toLowerCase().replaceAll('-', ' ')],
  ])('finds a company by %s', async (_description, getText) => {
    const company = await createVerifiedCompany();
    const words = getText(await createAuthorization({ company })).split(' ');

    expect(await runOperator('find', ...words)).toMatchObject([
      { company_id: company.id, admins: [company.admin.email] },
    ]);
  });

  it('adds an admin', async () => {
    const [company, user] = [await createCompany(), await createUser()];

    await runOperator('add-admin', company.id, user.email.toUpperCase());

    expect((await requestAs(user).get('/company')).body.id).toBe(company.id);
  });

  it.each([
    [[], 'Usage'],
    [['suspend', 'cedar', 'Fake'], 'company_id (invalid)'],
    [['suspend', randomUUID()], 'reason (required)'],
    [['restore', randomUUID()], 'No company has id'],
    [['add-admin', randomUUID(), generateEmail()], 'must sign up first'],
  ])('refuses %j with "%s"', async (commandLine, message) => {
    await expect(runOperator(...commandLine)).rejects.toThrow(message);
  });
});
