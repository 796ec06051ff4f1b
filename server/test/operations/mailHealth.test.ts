import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createCompany,
  database,
  expectError,
  issueAuthorization,
  request,
  runQueuedJobs,
  skipRetryDelay,
  smtpRefusalReplies,
} from '../support/index.ts';

const QUOTA_REPLY = '550 5.4.5 Daily quota exceeded';

async function queueMail({ minutesAgo }) {
  await issueAuthorization((await createCompany()).admin).expect(201);
  const time = sql`now() - make_interval(mins => ${minutesAgo})`;
  await database.execute(
    sql`update graphile_worker._private_jobs set created_at = ${time}, run_at = ${time}`,
  );
}

async function refuseQueuedMail(reply) {
  smtpRefusalReplies.set('RCPT TO', reply);
  await runQueuedJobs();
  smtpRefusalReplies.clear();
}

const checkMailHealth = () => request().get('/health/mail');

describe('GET /health/mail', () => {
  it('fails when the relay has refused mail for minutes', async () => {
    await queueMail({ minutesAgo: 6 });
    await refuseQueuedMail(QUOTA_REPLY);

    expectError(await checkMailHealth(), 503, 'mail_delayed');
  });

  it('fails when no worker has taken mail for minutes', async () => {
    await queueMail({ minutesAgo: 6 });

    expectError(await checkMailHealth(), 503, 'mail_delayed');
  });

  it('passes during a short failure of the relay', async () => {
    await queueMail({ minutesAgo: 1 });
    await refuseQueuedMail(QUOTA_REPLY);

    expect((await checkMailHealth()).status).toBe(200);
  });

  it("passes while one recipient's mailbox is full", async () => {
    await queueMail({ minutesAgo: 6 });
    await refuseQueuedMail('452 4.2.2 Mailbox full');

    expect((await checkMailHealth()).status).toBe(200);
  });

  it('passes while a worker is busy with a long queue', async () => {
    await queueMail({ minutesAgo: 6 });
    await database.execute(sql`update graphile_worker._private_jobs set locked_at = now()`);
    await queueMail({ minutesAgo: 6 });

    expect((await checkMailHealth()).status).toBe(200);
  });

  it('passes again once the mail is delivered', async () => {
    await queueMail({ minutesAgo: 6 });
    await refuseQueuedMail(QUOTA_REPLY);

    await skipRetryDelay();
    await runQueuedJobs();

    expect((await checkMailHealth()).status).toBe(200);
  });
});

describe('GET /health', () => {
  it('passes while mail is stuck, so that the instance stays in service', async () => {
    await queueMail({ minutesAgo: 6 });

    expect((await request().get('/health')).status).toBe(200);
  });
});
