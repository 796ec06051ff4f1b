import { describe, expect, it, vi } from 'vitest';
import {
  context,
  countStatuses,
  createAuthorization,
  createCompany,
  createUser,
  dumpDatabase,
  expectError,
  generateEmail,
  issueAuthorization,
  request,
  requestAs,
  runConcurrently,
  startInstance,
  startProxy,
} from '../support/index.ts';

async function startInstanceBehindProxy() {
  const proxy = await startProxy('DATABASE_URL');
  const instance = await startInstance({ DATABASE_URL: proxy.url });
  await request({ instance }).get('/health').expect(200);
  return { proxy, instance };
}

describe.each(['reset', 'stall'] as const)('when connections to PostgreSQL %s', (mode) => {
  it('answers every verification with 503, never a status or 404', async () => {
    const { publicId } = await createAuthorization({ status: 'active' });
    const { proxy, instance } = await startInstanceBehindProxy();
    proxy.setMode(mode);

    const responses = await runConcurrently(25, () =>
      request({ instance }).get(`/verify/${publicId}`),
    );

    expect(countStatuses(responses)).toEqual({ 503: 25 });
  });

  it('fails the health check', async () => {
    const { proxy, instance } = await startInstanceBehindProxy();
    proxy.setMode(mode);

    expectError(await request({ instance }).get('/health'), 503, 'database_unavailable');
  });

  it('signs nobody out', async () => {
    const user = await createUser();
    const { proxy, instance } = await startInstanceBehindProxy();
    proxy.setMode(mode);

    const responses = await Promise.all([
      requestAs(user, { instance }).get('/me'),
      request({ instance }).post('/auth/refresh').send({ refresh_token: user.refreshToken }),
    ]);

    expect(countStatuses(responses)).toEqual({ 503: 2 });
  });

  it('stores no part of an interrupted issue', async () => {
    const { admin } = await createCompany();
    const { proxy, instance } = await startInstanceBehindProxy();
    const email = generateEmail();
    vi.spyOn(instance.context, 'generatePublicId').mockImplementation(() => {
      proxy.setMode(mode);
      return context.generatePublicId();
    });

    const response = await issueAuthorization(admin, { rep_email: email }, { instance });

    expectError(response, 503, 'database_unavailable');
    expect(await dumpDatabase()).not.toContain(email);
  });

  it('recovers without a restart', async () => {
    const { proxy, instance } = await startInstanceBehindProxy();
    proxy.setMode(mode);
    await runConcurrently(25, () => request({ instance }).get('/health'));

    proxy.setMode('forward');

    await expect.poll(async () => (await request({ instance }).get('/health')).status).toBe(200);
  });
});
