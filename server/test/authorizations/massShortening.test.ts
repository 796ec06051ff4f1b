import { describe, expect, it } from 'vitest';
import { addDuration } from '../../src/lib/time.ts';
import {
  clock,
  createAdmin,
  createAuthorizations,
  createCompany,
  listMail,
  NOW,
  requestAs,
  runQueuedJobs,
  TOMORROW,
} from '../support/index.ts';

async function changeMany(company, action, rowCount, columns = {}) {
  const rows = await createAuthorizations(rowCount, { company, ...columns });
  await requestAs(company.admin)
    .post(`/company/bulk/${action}`)
    .send({ ids: rows.map(({ id }) => id), expires_at: TOMORROW })
    .expect(200);
}

async function receiveSubjects({ email }) {
  await runQueuedJobs();
  return listMail(email).map(({ subject }) => subject);
}

describe('the notice about many ended authorizations', () => {
  it.each([
    ['revoke', 'revoked'],
    ['expiry', 'shortened'],
  ])('goes to every admin when the action %s ends 21', async (action, verb) => {
    const company = await createCompany();
    const otherAdmin = await createAdmin(company);

    await changeMany(company, action, 21);

    const expectedSubjects = [`21 authorizations from ${company.name} were ${verb}`];
    expect(await receiveSubjects(company.admin)).toEqual(expectedSubjects);
    expect(await receiveSubjects(otherAdmin)).toEqual(expectedSubjects);
  });

  it('is not sent for 20', async () => {
    const company = await createCompany();

    await changeMany(company, 'expiry', 20);

    expect(await receiveSubjects(company.admin)).toEqual([]);
  });

  it('is not sent for a renewal', async () => {
    const company = await createCompany();

    await changeMany(company, 'expiry', 21, { expiresAt: addDuration(NOW, { hours: 1 }) });

    expect(await receiveSubjects(company.admin)).toEqual([]);
  });

  it('is sent once when the change is split into several requests', async () => {
    const company = await createCompany();

    for (const rowCount of [15, 15, 15]) await changeMany(company, 'expiry', rowCount);

    expect(await receiveSubjects(company.admin)).toEqual([
      expect.stringMatching(/^30 authorizations/),
    ]);
  });

  it('is not sent for changes more than ten minutes apart', async () => {
    const company = await createCompany();
    await changeMany(company, 'expiry', 15);
    clock.advanceTime({ minutes: 11 });

    await changeMany(company, 'expiry', 15);

    expect(await receiveSubjects(company.admin)).toEqual([]);
  });
});
