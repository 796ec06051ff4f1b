import { describe, expect, it, vi } from 'vitest';
import {
  createCompany,
  inbox,
  issueAuthorization,
  listMail,
  logLines,
  request,
  runConcurrently,
  setDatabaseDefault,
  startInstanceWithWorker,
  startProxy,
} from '../support/index.ts';

/** Ends `jobCount` deliveries, one after another, while PostgreSQL is unreachable. */
async function startInstanceWithInterruptedJobs(jobCount) {
  const proxy = await startProxy('DATABASE_URL');
  const instance = await startInstanceWithWorker({ DATABASE_URL: proxy.url });
  const { admin } = await createCompany();
  const deliveryResolvers = [];
  const sendMailSpy = vi
    .spyOn(instance.context.mailTransport, 'sendMail')
    .mockImplementation(() => new Promise((resolve) => deliveryResolvers.push(resolve)));
  await runConcurrently(jobCount, () => issueAuthorization(admin));
  await expect.poll(() => deliveryResolvers).toHaveLength(jobCount);
  sendMailSpy.mockRestore();

  proxy.setMode('reset');
  for (const [index, resolveDelivery] of deliveryResolvers.entries()) {
    resolveDelivery();
    await expect
      .poll(() => logLines.filter((line) => line.includes('"task"')))
      .toHaveLength(index + 1);
  }
  await request({ instance }).get('/health').expect(503);
  return { proxy, instance, admin };
}

describe.each([1, 6])('a worker that loses PostgreSQL during %i jobs', (jobCount) => {
  it('delivers later mail once PostgreSQL returns', async () => {
    const { proxy, admin } = await startInstanceWithInterruptedJobs(jobCount);
    proxy.setMode('forward');

    const { body } = await issueAuthorization(admin);

    await expect.poll(() => listMail(body.rep_email)).toHaveLength(1);
  });

  it('can be stopped during the outage', async () => {
    const { instance } = await startInstanceWithInterruptedJobs(jobCount);

    await expect(instance.stop()).resolves.toBeUndefined();
  });
});

describe('a worker whose connections to PostgreSQL stall', () => {
  async function startStalledInstance() {
    const proxy = await startProxy('DATABASE_URL');
    const instance = await startInstanceWithWorker({ DATABASE_URL: proxy.url });
    const { admin } = await createCompany();
    // Concurrent jobs make the worker open all of its connections.
    await runConcurrently(6, () => issueAuthorization(admin));
    await expect.poll(() => inbox).toHaveLength(6);
    proxy.setMode('stall');
    return { proxy, instance, admin };
  }

  it('delivers later mail through new connections', async () => {
    const { proxy, admin } = await startStalledInstance();
    proxy.setMode('forward');

    const { body } = await issueAuthorization(admin);

    await expect.poll(() => listMail(body.rep_email)).toHaveLength(1);
  });

  it('can be stopped', async () => {
    const { instance } = await startStalledInstance();

    await expect(instance.stop()).resolves.toBeUndefined();
  });
});

describe('a worker that starts on a read-only database', () => {
  it('delivers mail once new connections can write', async () => {
    const { body } = await issueAuthorization((await createCompany()).admin);
    const resetDefaults = await setDatabaseDefault('default_transaction_read_only = on');
    await startInstanceWithWorker();
    await expect.poll(() => logLines.join('')).toContain('25006');

    await resetDefaults();

    await expect.poll(() => listMail(body.rep_email)).toHaveLength(1);
  });
});
