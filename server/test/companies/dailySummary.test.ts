import { describe, expect, it } from 'vitest';
import { queueDailySummaries } from '../../src/features/companies/summary/summary.ts';
import { addDuration } from '../../src/lib/time.ts';
import {
  clock,
  context,
  createAdmin,
  createAuthorization,
  createAuthorizations,
  createCompany,
  createUser,
  fetchStatus,
  generateEmail,
  inbox,
  issueAuthorization,
  NOW,
  requestAs,
  runQueuedJobs,
  runScheduledTask,
  smtpRefusalCodes,
  startInstance,
  uploadPhoto,
} from '../support/index.ts';
import { deliverMailTo } from './steps.ts';

const TABLE_URL = 'http://sentby.test/dashboard/authorizations';
const EXPIRING = { status: 'active', expiresAt: addDuration(NOW, { days: 13, hours: 12 }) };

async function receiveSummaries(admin) {
  await runScheduledTask('queue_daily_summaries');
  return deliverMailTo(admin.email);
}

async function createCheckedEndedCard(company) {
  const authorization = await createAuthorization({ company, status: 'revoked' });
  await fetchStatus(authorization);
  return authorization;
}

async function createCardWithPhoto(company) {
  const representative = await createUser();
  const { id } = await createAuthorization({ company, representative, status: 'active' });
  await uploadPhoto(representative).expect(200);
  return { id, representative };
}

async function createCardWithChangedPhoto(company) {
  const card = await createCardWithPhoto(company);
  await uploadPhoto(card.representative).expect(200);
  return card;
}

async function createCardWithRemovedPhoto(company) {
  const card = await createCardWithPhoto(company);
  await requestAs(card.representative).delete('/me/photo').expect(200);
  return card;
}

async function createFailedEmail(company) {
  const email = generateEmail();
  smtpRefusalCodes.set(email, 550);
  const { body } = await issueAuthorization(company.admin, { rep_email: email });
  await runQueuedJobs();
  return body;
}

describe.each([
  ['Ended cards that were checked', 'filter=reported', createCheckedEndedCard],
  ['Photos to review', 'filter=photo_pending_review', createCardWithChangedPhoto],
  ['Photos added', 'status=active', createCardWithPhoto],
  ['Photos removed', 'filter=no_photo', createCardWithRemovedPhoto],
  [
    'Expiring soon',
    'filter=expiring_soon',
    (company) => createAuthorization({ company, ...EXPIRING }),
  ],
  ['Emails that failed', 'filter=email_failed', createFailedEmail],
])('the line "%s"', (title, tableQuery, createRow) => {
  it('links to the table and to each row', async () => {
    const company = await createCompany();
    const { id } = await createRow(company);

    const [{ text }] = await receiveSummaries(company.admin);

    expect(text).toContain(
      `${title} (1): ${TABLE_URL}?${tableQuery}\nMaya Okafor: ${TABLE_URL}/${id}`,
    );
  });

  it('is not sent again on the next day', async () => {
    const company = await createCompany();
    await createRow(company);
    await receiveSummaries(company.admin);

    clock.advanceTime({ days: 1 });

    expect(await receiveSummaries(company.admin)).toHaveLength(1);
  });
});

describe('the daily summary', () => {
  it("is not sent for the check of an active card, or for another company's news", async () => {
    const authorization = await createAuthorization({ status: 'active' });
    await fetchStatus(authorization);
    await createCheckedEndedCard(await createCompany());

    expect(await receiveSummaries(authorization.company.admin)).toEqual([]);
  });

  it('counts the rows that it does not name', async () => {
    const company = await createCompany();
    await createAuthorizations(60, { company, ...EXPIRING });

    expect((await receiveSummaries(company.admin))[0].text).toContain('Expiring soon (60)');
  });

  it('skips only the admin who turned it off', async () => {
    const company = await createCompany();
    const colleague = await createAdmin(company);
    await createCheckedEndedCard(company);

    await requestAs(company.admin)
      .put('/company/daily-summary')
      .send({ is_enabled: false })
      .expect(200);

    expect(await receiveSummaries(company.admin)).toEqual([]);
    expect(await deliverMailTo(colleague.email)).toHaveLength(1);
  });

  it('does not delay single mail that is queued later', async () => {
    const company = await createCompany();
    await createCheckedEndedCard(company);
    await queueDailySummaries(context);
    const { body } = await issueAuthorization(company.admin).expect(201);

    await runQueuedJobs();

    expect(inbox.flatMap((mail) => mail.recipients)).toEqual([body.rep_email, company.admin.email]);
  });

  it('is sent once when two instances run it at the same time', async () => {
    const company = await createCompany();
    await createCheckedEndedCard(company);

    await Promise.all([context, (await startInstance()).context].map(queueDailySummaries));

    expect(await deliverMailTo(company.admin.email)).toHaveLength(1);
  });
});
