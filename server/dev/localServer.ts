import path from 'node:path';
import cors from 'cors';
import type { RequestHandler } from 'express';
import { loadConfig } from '../src/config.ts';
import { createContext } from '../src/context.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { buildCheckPageAssets } from './checkPageBuild.ts';
import { ensureDatabase } from './databases.ts';
import { openDnsFile, type DnsFile } from './dnsFile.ts';
import { startInbox } from './inbox.ts';
import { loadSampleData } from './sample-data/load.ts';

interface LocalServerOptions {
  /** The server's configuration variables. Mail, media and the secret have local defaults. */
  environment: NodeJS.ProcessEnv;
  /** Holds the media, the received mail and the DNS records. */
  dataDirectory: string;
  inboxPort: number;
  /** The one origin that CORS allows. */
  previewUrl: string;
  dashboard?: RequestHandler;
}

interface LocalServer extends RunningServer {
  inboxUrl: string;
  dnsFile: DnsFile;
}

/** Starts the real server on a migrated database, with sample data, a mail inbox and no real DNS. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { environment, dataDirectory, inboxPort, previewUrl, dashboard } = options;
  const inbox = await startInbox(inboxPort, path.join(dataDirectory, 'mail'));
  const dnsFile = openDnsFile(path.join(dataDirectory, 'dns.json'));
  const config = loadConfig({
    AUTH_SECRET: 'a secret for local development only',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Sentby <hello@sentby.example>',
    SUPPORT_EMAIL: 'support@sentby.example',
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    ...environment,
  });

  await buildCheckPageAssets();
  await ensureDatabase(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  const context = createContext(config, { dnsResolver: dnsFile });
  await loadSampleData(context, dnsFile);

  const previewCors = cors({ origin: previewUrl, exposedHeaders: ['Retry-After'] });
  const server = await startServer(context, { middleware: [previewCors], dashboard });
  return { ...server, inboxUrl: inbox.webUrl, dnsFile };
}
