import { describe, expect, it } from 'vitest';
import { queueNotice } from '../../src/features/mail/notice.ts';
import {
  createAuthorizations,
  createCompany,
  createUser,
  database,
  generateEmail,
  inbox,
  issueAuthorization,
  requestAs,
  requestSignInCode,
  runQueuedJobs,
} from '../support/index.ts';

const NOTICE = { subject: 'Notice', heading: 'Notice', paragraphs: [], footnote: '' };

async function queueSingleMail() {
  const { body } = await issueAuthorization((await createCompany()).admin).expect(201);
  return body.rep_email;
}

async function queueBulkMail(emailCount) {
  const company = await createCompany();
  const rows = await createAuthorizations(emailCount, { company, status: 'active' });
  const ids = rows.map(({ id }) => id);
  await requestAs(company.admin).post('/company/bulk/revoke').send({ ids }).expect(200);
  return rows.map(({ repEmail }) => repEmail);
}

function expectFirstRecipients(recipients) {
  const firstRecipients = inbox.slice(0, recipients.length).flatMap((mail) => mail.recipients);
  expect(inbox.length).toBeGreaterThan(recipients.length);
  expect(firstRecipients.toSorted()).toEqual(recipients.toSorted());
}

describe('the mail queue', () => {
  it('sends a code ahead of earlier single mail', async () => {
    await queueSingleMail();
    const { email } = await createUser();

    await requestSignInCode(email);

    expectFirstRecipients([email]);
  });

  it('sends single mail ahead of earlier bulk mail', async () => {
    await queueBulkMail(3);
    const recipient = await queueSingleMail();

    await runQueuedJobs();

    expectFirstRecipients([recipient]);
  });

  it('sends a small batch ahead of an earlier large one', async () => {
    await queueBulkMail(4);
    const recipients = await queueBulkMail(2);

    await runQueuedJobs();

    expectFirstRecipients(recipients);
  });

  it('sends a notice to many admins ahead of earlier bulk mail', async () => {
    await queueBulkMail(2);
    const recipients = Array.from({ length: 3 }, generateEmail);
    await queueNotice(database, recipients, NOTICE);

    await runQueuedJobs();

    expectFirstRecipients(recipients);
  });
});
