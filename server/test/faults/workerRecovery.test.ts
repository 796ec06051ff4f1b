import { describe, expect, it, vi } from 'vitest';
import {
  createCompany,
  issueAuthorization,
  listMail,
  logLines,
  request,
  runConcurrently,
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
    resolveDelivery('sent');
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
