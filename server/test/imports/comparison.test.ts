import { describe, expect, it } from 'vitest';
import { createAuthorization, createAuthorizations, createCompany } from '../support/index.ts';
import { ANN, BEN, createCsv, previewFile } from './importRequests.ts';

const STATUS_HEADER = 'name,email,role,status';
const NO_DIFFERENCES = { changed: [], left: [], missing: [], missing_count: 0 };
const ANN_AUTHORIZATION = { rep_email: 'ann@example.test', effective_status: 'active' };
const EXPIRY = new Date('2035-03-25T23:59:59.999Z');

function createAnnAuthorization(options) {
  const values = { repName: 'Ann Lee', repEmail: 'ann@example.test', role: 'Installer' };
  return createAuthorization({ ...values, status: 'active', ...options });
}

async function compareWithAnn(content, options) {
  const { company } = await createAnnAuthorization(options);
  return (await previewFile(content, { company })).body.comparison;
}

it('counts each new person once', async () => {
  const comparison = await compareWithAnn(createCsv(ANN, BEN, `${BEN} II`));

  expect(comparison).toEqual({ ...NO_DIFFERENCES, new_count: 1 });
});

describe('changed', () => {
  it.each([
    ['Ann Ode,ann@example.test,Installer,2035-03-25', { rep_name: 'Ann Ode' }],
    ['Ann Lee,ann@example.test,Team Lead,2035-03-25', { role: 'Team Lead' }],
    [`${ANN},2034-01-31`, { expires_at: '2034-01-31T23:59:59.999Z' }],
    [`${ANN},`, { expires_at: null }],
  ])('holds only the new values of %j', async (line, expected) => {
    const { changed } = await compareWithAnn(createCsv(line), { expiresAt: EXPIRY });

    expect(changed.map((change) => change.new_values)).toEqual([expected]);
  });

  it('keeps an expiry when the file has no expiry column', async () => {
    const { changed } = await compareWithAnn(`name,email,role\n${ANN}`, { expiresAt: EXPIRY });

    expect(changed).toEqual([]);
  });

  it('ends a permanent authorization at a future leaving date', async () => {
    const { changed } = await compareWithAnn(`name,email,role,leaving date\n${ANN},2035-03-25`);

    expect(changed).toMatchObject([{ new_values: { expires_at: EXPIRY.toISOString() } }]);
  });

  it('does not take a second role for a changed one', async () => {
    const { changed } = await compareWithAnn(createCsv(`${ANN} II`, ANN));

    expect(changed).toEqual([]);
  });

  it('takes an ended row and a current row for a promotion', async () => {
    const comparison = await compareWithAnn(`${STATUS_HEADER}\n${ANN},Inactive\n${ANN} II,Active`);

    expect(comparison).toMatchObject({
      left: [],
      changed: [{ row_number: 3, new_values: { role: 'Installer II' } }],
    });
  });
});

describe('left', () => {
  it.each([
    ['a status says so', `${STATUS_HEADER}\n${ANN},Terminated`],
    ['that row is also invalid', `${STATUS_HEADER}\nAnn Lee,ANN@example.test,,Terminated`],
    ['the contract has ended', createCsv(`${ANN},2024-05-31`)],
  ])('holds the authorization when %s', async (_description, content) => {
    expect((await compareWithAnn(content)).left).toMatchObject([ANN_AUTHORIZATION]);
  });

  it.each([
    ['another row is current', `${STATUS_HEADER}\n${ANN},Terminated\n${ANN},Active`],
    ['the status is unknown', `${STATUS_HEADER}\n${ANN},Elternzeit`],
    ['the row is only invalid', createCsv('Ann Lee,ann@example.test,')],
  ])('is empty when %s', async (_description, content) => {
    expect(await compareWithAnn(content)).toMatchObject(NO_DIFFERENCES);
  });
});

describe('missing', () => {
  it('holds the authorization of a person who is not in the file', async () => {
    expect((await compareWithAnn(createCsv(BEN))).missing).toMatchObject([ANN_AUTHORIZATION]);
  });

  it("holds a listed person's role that is not in the file", async () => {
    const { company } = await createAnnAuthorization({ role: 'First Aider' });

    const { missing } = await compareWithAnn(createCsv(ANN), { company });

    expect(missing).toMatchObject([{ role: 'First Aider' }]);
  });

  it.each(['revoked', 'rejected', 'expired'])(
    'omits an authorization that is %s',
    async (status) => {
      expect(await compareWithAnn(createCsv(BEN), { status })).toMatchObject(NO_DIFFERENCES);
    },
  );

  it('lists the first 1,000 and counts all', async () => {
    const company = await createCompany();
    await createAuthorizations(1001, { company });

    const { comparison } = (await previewFile(createCsv(ANN), { company })).body;

    expect([comparison.missing.length, comparison.missing_count]).toEqual([1000, 1001]);
  });
});

it("ignores other companies' authorizations", async () => {
  await createAnnAuthorization();
  await createAuthorization();

  const response = await previewFile(`${STATUS_HEADER}\n${ANN},Terminated`);

  expect(response.body.comparison).toMatchObject(NO_DIFFERENCES);
});
