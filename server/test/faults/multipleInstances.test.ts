import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import {
  countStatuses,
  createAuthorization,
  createCompany,
  defaultInstance,
  expectError,
  inbox,
  issueAuthorization,
  request,
  revokeAuthorization,
  runConcurrently,
  startInstance,
  startInstanceWithWorker,
} from '../support/index.ts';

describe('two instances', () => {
  it('share one rate limit', async () => {
    const instances = [defaultInstance, await startInstance()];
    const { publicId } = await createAuthorization();

    const responses = await runConcurrently(40, (index) =>
      request({ instance: instances[index % 2] }).get(`/verify/${publicId}`),
    );

    expect(countStatuses(responses)).toEqual({ 200: 30, 429: 10 });
  });

  it('both see a revocation at once', async () => {
    const instance = await startInstance();
    const authorization = await createAuthorization({ status: 'active' });
    await request({ instance }).get(`/verify/${authorization.publicId}`);

    await revokeAuthorization(authorization);

    const response = await request({ instance }).get(`/verify/${authorization.publicId}`);
    expect(response.body.effective_status).toBe('revoked');
  });

  it('send each queued email once', async () => {
    const { admin } = await createCompany();
    for (let index = 0; index < 30; index++) await issueAuthorization(admin);

    const instances = await runConcurrently(2, () => startInstanceWithWorker());
    await expect.poll(() => new Set(inbox.flatMap((mail) => mail.recipients)).size).toBe(30);
    await Promise.all(instances.map((instance) => instance.stop()));

    expect(inbox).toHaveLength(30);
  });

  it('can migrate an empty database at the same time', async () => {
    const databaseUrl = getDatabaseUrl(`sentby_test_${randomUUID()}`);
    await ensureDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    await runConcurrently(2, () => migrateDatabase(databaseUrl));

    const instance = await startInstance({ DATABASE_URL: databaseUrl });
    expectError(await request({ instance }).get('/verify/AU-ZZZZ-ZZZZ'), 404, 'not_found');
  });
});
