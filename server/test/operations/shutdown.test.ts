import { describe, expect, it, vi } from 'vitest';
import {
  context,
  createCompany,
  fetchEmailStatus,
  issueAuthorization,
  listQueuedJobs,
  request,
  runConcurrently,
  startInstanceWithWorker,
} from '../support/index.ts';

describe('stopping the server', () => {
  it('finishes a request in progress', async () => {
    const instance = await startInstanceWithWorker();
    const { admin } = await createCompany();
    vi.spyOn(instance.context, 'generatePublicId').mockImplementation(() => {
      void instance.stop();
      return context.generatePublicId();
    });

    const response = await issueAuthorization(admin, {}, { instance });

    expect(response.status).toBe(201);
  });

  it('finishes a delivery in progress', async () => {
    const instance = await startInstanceWithWorker();
    const { admin } = await createCompany();
    vi.spyOn(instance.context.mailTransport, 'sendMail').mockImplementation((message) => {
      void instance.stop();
      return context.mailTransport.sendMail(message);
    });

    const { body } = await issueAuthorization(admin);

    await expect.poll(() => fetchEmailStatus(admin, body.id)).toBe('sent');
  });

  it('leaves no delivered mail in the queue for the next start to repeat', async () => {
    const instance = await startInstanceWithWorker();
    const { admin } = await createCompany();
    const deliveryResolvers = [];
    vi.spyOn(instance.context.mailTransport, 'sendMail').mockImplementation(
      () => new Promise((resolve) => deliveryResolvers.push(resolve)),
    );
    await runConcurrently(6, () => issueAuthorization(admin));
    await expect.poll(() => deliveryResolvers).toHaveLength(6);

    const stopped = instance.stop();
    for (const resolveDelivery of deliveryResolvers) resolveDelivery();
    await stopped;

    const jobs = await listQueuedJobs();
    expect(jobs.filter(({ key }) => key?.includes('send_issue_mail'))).toEqual([]);
  });

  it('refuses new connections', async () => {
    const instance = await startInstanceWithWorker();

    await instance.stop();

    await expect(request({ instance }).get('/health')).rejects.toThrow('ECONNREFUSED');
  });
});
