import { describe, expect, it } from 'vitest';
import {
  createCompany,
  fetchEmailStatus,
  issueAuthorization,
  listMail,
  listQueuedJobs,
  lockAuthorization,
  requestAs,
  runQueuedJobs,
  skipRetryDelay,
  smtpRefusalCodes,
} from '../support/index.ts';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

async function queueIssueMail() {
  const { admin } = await createCompany();
  const { body } = await issueAuthorization(admin).expect(201);
  return { admin, id: body.id, email: body.rep_email };
}

/** Runs the queue until it is empty, and returns the sum of the retry delays that it skipped. */
async function exhaustRetries() {
  let totalDelayMs = 0;
  for (;;) {
    await runQueuedJobs();
    const [job] = await listQueuedJobs();
    if (!job || job.attempts >= job.max_attempts) return totalDelayMs;
    totalDelayMs += job.run_at.getTime() - Date.now();
    await skipRetryDelay();
  }
}

describe('mail delivery', () => {
  it('sets email_status to sent', async () => {
    const { admin, id } = await queueIssueMail();

    await runQueuedJobs();

    expect(await fetchEmailStatus(admin, id)).toBe('sent');
  });

  it('keeps email_status pending after a temporary refusal', async () => {
    const { admin, id, email } = await queueIssueMail();
    smtpRefusalCodes.set(email, 451);

    await runQueuedJobs();

    expect(await fetchEmailStatus(admin, id)).toBe('pending');
  });

  it('delivers on the retry after a temporary refusal', async () => {
    const { email } = await queueIssueMail();
    smtpRefusalCodes.set(email, 451);
    await runQueuedJobs();

    smtpRefusalCodes.clear();
    await skipRetryDelay();
    await runQueuedJobs();

    expect(listMail(email)).toHaveLength(1);
  });

  it('ends as failed, with no retry, after a permanent refusal', async () => {
    const { admin, id, email } = await queueIssueMail();
    smtpRefusalCodes.set(email, 550);

    await runQueuedJobs();

    expect(await fetchEmailStatus(admin, id)).toBe('failed');
    expect(await listQueuedJobs()).toEqual([]);
  });

  it('retries for at least three days before it ends as failed', async () => {
    const { admin, id, email } = await queueIssueMail();
    smtpRefusalCodes.set(email, 451);

    const totalDelayMs = await exhaustRetries();

    expect(totalDelayMs).toBeGreaterThan(THREE_DAYS_MS);
    expect(await fetchEmailStatus(admin, id)).toBe('failed');
  });

  it('sends once while a lock on the row keeps its status from being recorded', async () => {
    const { admin, id, email } = await queueIssueMail();
    const unlockRow = await lockAuthorization(id);
    await runQueuedJobs();

    await unlockRow();
    await skipRetryDelay();
    await runQueuedJobs();

    expect(await fetchEmailStatus(admin, id)).toBe('sent');
    expect(listMail(email)).toHaveLength(1);
  });

  it('drops the issue email of an authorization that was revoked meanwhile', async () => {
    const { admin, id, email } = await queueIssueMail();

    await requestAs(admin).post(`/authorizations/${id}/revoke`);
    await runQueuedJobs();

    expect(listMail(email)).toMatchObject([{ subject: expect.stringContaining('revoked') }]);
  });
});
