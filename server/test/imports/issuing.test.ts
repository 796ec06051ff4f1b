import { expect, it, onTestFinished, vi } from 'vitest';
import { generatePublicId } from '../../src/lib/publicId.ts';
import {
  context,
  createAuthorization,
  createCompany,
  createUser,
  inbox,
  listMail,
  listQueuedJobs,
  NOW,
  request,
  requestAs,
  runQueuedJobs,
} from '../support/index.ts';
import {
  ANN,
  BEN,
  countAuthorizations,
  createCsv,
  generateCsv,
  importFile,
  listRowValues,
  previewFile,
} from './importRequests.ts';

it('issues nothing and queues no mail in a dry run', async () => {
  const company = await createCompany();

  await previewFile(createCsv(ANN), { company });

  expect(await countAuthorizations(company)).toBe(0);
  expect(await listQueuedJobs()).toEqual([]);
});

it('stores only the valid rows, as pending authorizations', async () => {
  const company = await createCompany();

  await importFile(createCsv(`${ANN},2035-03-25`, `${BEN},soon`), {
    company,
    time_zone: 'Asia/Tokyo',
  });

  const response = await requestAs(company.admin).get('/company/authorizations');
  expect(response.body.items).toMatchObject([
    {
      rep_name: 'Ann Lee',
      rep_email: 'ann@example.test',
      role: 'Installer',
      effective_status: 'pending',
      expires_at: '2035-03-25T14:59:59.999Z',
    },
  ]);
});

it.each([
  ['3', ['valid', 'issued']],
  ['[2, 3]', ['issued', 'issued']],
  ['', ['valid', 'valid']],
])('issues only the rows in row_numbers=%j', async (row_numbers, expected) => {
  const response = await importFile(createCsv(ANN, BEN), { row_numbers });

  expect(listRowValues(response, 'row_status')).toEqual(expected);
});

it('skips a row in row_numbers whose person was revoked after the review', async () => {
  const { company } = await createAuthorization({
    repEmail: 'ann@example.test',
    status: 'revoked',
  });

  const response = await importFile(createCsv(ANN, BEN), { company, row_numbers: '2,3' });

  expect(listRowValues(response, 'row_status')).toEqual(['previously_revoked', 'issued']);
});

it('emails a person who is listed twice once', async () => {
  await importFile(createCsv(ANN, ANN));

  await runQueuedJobs();

  expect(listMail('ann@example.test')).toHaveLength(1);
});

it('issues nothing when the same file is imported again', async () => {
  const company = await createCompany();
  await importFile(createCsv(ANN, BEN), { company });

  const response = await importFile(createCsv(ANN, BEN), { company });

  expect(listRowValues(response, 'row_status')).toEqual(['duplicate', 'duplicate']);
  expect(await countAuthorizations(company)).toBe(2);
});

it('reports each row as issued once across concurrent imports', async () => {
  const company = await createCompany();
  const content = generateCsv(100);

  const responses = await Promise.all([
    importFile(content, { company }),
    importFile(content, { company }),
  ]);

  const statuses = responses.flatMap((response) => listRowValues(response, 'row_status'));
  expect(statuses.filter((status) => status === 'issued')).toHaveLength(100);
  expect(await countAuthorizations(company)).toBe(100);
});

it('issues nothing when a late row fails', async () => {
  const company = await createCompany();
  let callCount = 0;
  const generator = vi.spyOn(context, 'generatePublicId');
  generator.mockImplementation(() => (++callCount < 400 ? generatePublicId() : 'malformed'));
  onTestFinished(() => generator.mockRestore());

  const response = await importFile(generateCsv(400), { company });

  expect(response.status).toBe(500);
  expect(await countAuthorizations(company)).toBe(0);
});

it('sends a sign-in code ahead of the mail of an earlier import', async () => {
  const { email } = await createUser();
  await importFile(createCsv(ANN, BEN));
  await request().post('/auth/otp/request').send({ email });

  await runQueuedJobs();

  expect(inbox[0].subject).toMatch(/is your Sentby code/);
});

it('issues 10,000 rows, not counting empty ones', { timeout: 120_000 }, async () => {
  const company = await createCompany({ domain: 'cedar.example', domainVerifiedAt: NOW });
  const row_numbers = Array.from({ length: 10_000 }, (_, index) => 2 * index + 3).join();

  await importFile(generateCsv(10_000).replaceAll('\n', '\n,,,\n'), { company, row_numbers });

  expect(await countAuthorizations(company)).toBe(10_000);
});
