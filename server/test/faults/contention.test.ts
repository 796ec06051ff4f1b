import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  countStatuses,
  createAuthorization,
  createUser,
  database,
  expectError,
  fetchStatus,
  lockAuthorization,
  request,
  requestAs,
  runConcurrently,
  startInstance,
  startProxy,
} from '../support/index.ts';

const createActiveAuthorization = () => createAuthorization({ status: 'active' });

function revokeInBulk({ id, company }, options?) {
  return requestAs(company.admin, options)
    .post('/company/bulk/revoke')
    .send({ ids: [id] });
}

function revokeSingly({ id, company }, options?) {
  return requestAs(company.admin, options).post(`/authorizations/${id}/revoke`);
}

async function countWaitingBackends() {
  const { rowCount } = await database.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

async function startInstanceWithFullPools(...databaseNames) {
  const instance = await startInstance();
  for (const name of databaseNames) {
    const pool = instance.context[name].$client;
    const clients = await runConcurrently(pool.options.max, () => pool.connect());
    onTestFinished(() => clients.forEach((client) => client.release()));
  }
  return instance;
}

describe('while an authorization is locked', () => {
  it('answers its revocation with 503', async () => {
    const authorization = await createActiveAuthorization();
    await lockAuthorization(authorization.id);

    expectError(await revokeSingly(authorization), 503, 'database_unavailable');
  });

  it('leaves no backend waiting after its revocations have failed', async () => {
    const authorization = await createActiveAuthorization();
    await lockAuthorization(authorization.id);

    const responses = await runConcurrently(15, () => revokeSingly(authorization));

    expect(countStatuses(responses)).toEqual({ 503: 15 });
    await expect.poll(countWaitingBackends).toBe(0);
  });

  it("does not let its admin's bulk revocations hold up another company's", async () => {
    const [locked, other] = await runConcurrently(2, createActiveAuthorization);
    const unlockRow = await lockAuthorization(locked.id);
    const blockedRequests = runConcurrently(10, () => revokeInBulk(locked));
    await expect.poll(countWaitingBackends).toBe(2);

    const response = await revokeInBulk(other);

    expect([response.status, await countWaitingBackends()]).toEqual([200, 2]);
    await Promise.all([unlockRow(), blockedRequests]);
  });
});

describe('while every other pool is full', () => {
  it.each(['/verify/ID', '/verify/ID/company', '/check?id=ID', '/health'])(
    'answers %s',
    async (path) => {
      const { publicId } = await createActiveAuthorization();
      const instance = await startInstanceWithFullPools(
        'database',
        'revocationDatabase',
        'bulkDatabase',
      );

      const response = await request({ instance }).get(path.replace('ID', publicId));

      expect(response.status).toBe(200);
    },
  );
});

describe('while the pool of imports and exports is full', () => {
  it.each([revokeSingly, revokeInBulk])('$name succeeds', async (revoke) => {
    const instance = await startInstanceWithFullPools('bulkDatabase');

    const response = await revoke(await createActiveAuthorization(), { instance });

    expect(response.status).toBe(200);
  });

  it('deletes an account', async () => {
    const instance = await startInstanceWithFullPools('bulkDatabase');

    const response = await requestAs(await createUser(), { instance }).delete('/account');

    expect(response.status).toBe(204);
  });
});

describe("after a connection stalls while it holds an authorization's lock", () => {
  it.each(['database', 'revocationDatabase'])(
    'in %s, a retried revocation succeeds',
    async (databaseName) => {
      const authorization = await createActiveAuthorization();
      const proxy = await startProxy('DATABASE_URL');
      const instance = await startInstance({ DATABASE_URL: proxy.url });
      const client = await instance.context[databaseName].$client.connect();
      onTestFinished(() => client.release(true));
      await client.query('begin');
      await client.query('select from authorizations where id = $1 for update', [authorization.id]);

      proxy.setMode('stall');
      proxy.setMode('forward');

      await expect
        .poll(async () => (await revokeSingly(authorization, { instance })).status)
        .toBe(200);
      expect(await fetchStatus(authorization)).toBe('revoked');
    },
  );
});
