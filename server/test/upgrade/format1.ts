// format-1/ holds what release 1.0.0 stored through its API, one day before the fake clock's time:
// its database as written by `pg_dump --inserts`, its media directory, and values that clients kept.
import { randomBytes } from 'node:crypto';
import { cp, readFile } from 'node:fs/promises';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { environment, PASSWORD, request, requestAs, startInstance } from '../support/index.ts';
import values from './format-1/values.json' with { type: 'json' };

const FIXTURE_URL = new URL('format-1/', import.meta.url);

async function restoreDatabase(setupSql) {
  const databaseUrl = getDatabaseUrl(`sentby_upgrade_${randomBytes(4).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL('database.sql', FIXTURE_URL), 'utf8'));
  await client.query(`reset search_path; ${setupSql}`);
  await client.end();
  return databaseUrl;
}

/** `setupSql` changes the stored data before the migrations run. */
export async function startUpgradedInstance(setupSql = '') {
  const databaseUrl = await restoreDatabase(setupSql);
  await cp(new URL('media', FIXTURE_URL), environment.MEDIA_DIRECTORY, { recursive: true });
  await migrateDatabase(databaseUrl);
  return startInstance({ DATABASE_URL: databaseUrl, AUTH_SECRET: values.authSecret });
}

/** Signs in with the stored password, and returns an agent for that session. */
export async function signInAs(instance, email) {
  const { body } = await request({ instance })
    .post('/auth/login')
    .send({ email, password: PASSWORD })
    .expect(200);
  return requestAs({ accessToken: body.access_token }, { instance });
}
