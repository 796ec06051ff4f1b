import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createCompany,
  fetchEmailStatus,
  inbox,
  issueAuthorization,
  listMail,
  runConcurrently,
  startInstanceWithWorker,
  startProxy,
  waitForFailedAttempt,
} from '../support/index.ts';

async function startInstanceWithSmtpFault(mode) {
  const proxy = await startProxy('SMTP_URL');
  proxy.setMode(mode);
  const instance = await startInstanceWithWorker({ SMTP_URL: proxy.url });
  // Otherwise the worker's shutdown would wait for the SMTP timeout.
  onTestFinished(() => proxy.setMode('reset'));
  return { proxy, instance, admin: (await createCompany()).admin };
}

describe('when SMTP is unreachable', () => {
  it('saves an issue with email_status pending', async () => {
    const { instance, admin } = await startInstanceWithSmtpFault('reset');

    const { body } = await issueAuthorization(admin, {}, { instance }).expect(201);
    await waitForFailedAttempt();

    expect(await fetchEmailStatus(admin, body.id)).toBe('pending');
  });

  it('delivers the mail once SMTP returns, across a server restart', async () => {
    const { proxy, instance, admin } = await startInstanceWithSmtpFault('reset');
    const { body } = await issueAuthorization(admin, {}, { instance });
    await waitForFailedAttempt();

    await instance.stop();
    proxy.setMode('forward');
    await startInstanceWithWorker({ SMTP_URL: proxy.url });

    await expect.poll(() => fetchEmailStatus(admin, body.id)).toBe('sent');
    expect(listMail(body.rep_email)).toHaveLength(1);
  });
});

describe('when SMTP accepts a connection and then hangs', () => {
  it('keeps answering requests', async () => {
    const { proxy, instance, admin } = await startInstanceWithSmtpFault('stall');
    await runConcurrently(20, () => issueAuthorization(admin, {}, { instance }));
    await expect.poll(proxy.getConnectionCount).toBeGreaterThan(1);

    const response = await issueAuthorization(admin, {}, { instance });

    expect(response.status).toBe(201);
  });

  it('delivers other mail meanwhile', async () => {
    const { proxy, admin } = await startInstanceWithSmtpFault('stall');
    await issueAuthorization(admin);
    await expect.poll(proxy.getConnectionCount).toBe(1);
    proxy.setMode('forward');

    const { body } = await issueAuthorization(admin);

    await expect.poll(() => inbox[0]?.recipients).toEqual([body.rep_email]);
  });
});
