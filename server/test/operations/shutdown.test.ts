import { describe, expect, it, vi } from 'vitest';
import {
  context,
  createCompany,
  fetchEmailStatus,
  issueAuthorization,
  request,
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

  it('refuses new connections', async () => {
    const instance = await startInstanceWithWorker();

    await instance.stop();

    await expect(request({ instance }).get('/health')).rejects.toThrow('ECONNREFUSED');
  });
});
