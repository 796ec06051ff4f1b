import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, inject } from 'vitest';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { LOOPBACK_ADDRESS } from '../../dev/loopback.ts';
import { smtpUrl } from './smtpServer.ts';

const templateName = inject('templateName');

/** Each test file has its own database, media directory and SMTP server. */
export const environment = {
  DATABASE_URL: getDatabaseUrl(`${templateName}_${randomBytes(4).toString('hex')}`),
  HOST: LOOPBACK_ADDRESS,
  PORT: '0',
  PUBLIC_URL: 'http://sentby.test',
  AUTH_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Sentby <no-reply@sentby.test>',
  SUPPORT_EMAIL: 'support@sentby.test',
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'sentby-media-')),
  TRUST_PROXY: '1',
};

await ensureDatabase(environment.DATABASE_URL, templateName);

afterAll(async () => {
  await dropDatabase(environment.DATABASE_URL);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true });
});
