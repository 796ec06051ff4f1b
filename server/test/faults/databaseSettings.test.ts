import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createAuthorization,
  createCompany,
  expectError,
  issueAuthorization,
  request,
  requestAs,
  runConcurrently,
  setDatabaseDefault,
  startInstance,
} from '../support/index.ts';

describe("the database's own defaults", () => {
  it.each(["datestyle = 'SQL, DMY'", "datestyle = 'German'", "timezone = 'Asia/Kathmandu'"])(
    'do not change an expiry with %s',
    async (setting) => {
      const expiresAt = new Date('2031-03-04T12:00:00Z');
      const { publicId } = await createAuthorization({ status: 'active', expiresAt });
      await setDatabaseDefault(setting);

      const { body } = await request({ instance: await startInstance() }).get(
        `/verify/${publicId}`,
      );

      expect(body.expires_at).toBe('2031-03-04T12:00:00.000Z');
    },
  );

  it('do not fail concurrent changes with a stricter isolation level', async () => {
    const { admin } = await createCompany();
    await setDatabaseDefault("default_transaction_isolation = 'serializable'");
    const instance = await startInstance();

    const responses = await runConcurrently(5, () => issueAuthorization(admin, {}, { instance }));

    expect(countStatuses(responses)).toEqual({ 201: 5 });
  });
});

describe('a read-only database', () => {
  async function startReadOnlyInstance() {
    const { id, publicId, company } = await createAuthorization({ status: 'active' });
    const resetDefaults = await setDatabaseDefault('default_transaction_read_only = on');
    const instance = await startInstance();
    const sendRevoke = () =>
      requestAs(company.admin, { instance }).post(`/authorizations/${id}/revoke`);
    return { instance, publicId, sendRevoke, resetDefaults };
  }

  it('fails the health check', async () => {
    const { instance } = await startReadOnlyInstance();

    expectError(await request({ instance }).get('/health'), 503, 'database_unavailable');
  });

  it('answers a verification with 503', async () => {
    const { instance, publicId } = await startReadOnlyInstance();

    const response = await request({ instance }).get(`/verify/${publicId}`);

    expectError(response, 503, 'database_unavailable');
  });

  it('answers a revocation with 503', async () => {
    const { sendRevoke } = await startReadOnlyInstance();

    expectError(await sendRevoke(), 503, 'database_unavailable');
  });

  it('accepts a retried revocation once new connections can write', async () => {
    const { sendRevoke, resetDefaults } = await startReadOnlyInstance();
    await sendRevoke().expect(503);

    await resetDefaults();

    expect((await sendRevoke()).status).toBe(200);
  });
});
