import { pino, type Logger } from 'pino';
import { systemClock, type Clock } from './adapters/clock.ts';
import { createDnsResolver, type DnsResolver } from './adapters/dnsResolver.ts';
import { createSmtpTransport, type MailTransport } from './adapters/mailTransport.ts';
import { createDiskStorage, type MediaStorage } from './adapters/mediaStorage.ts';
import type { Config } from './config.ts';
import { connectBulkDatabase, connectDatabase, type Database } from './database/client.ts';
import { generatePublicId } from './lib/publicId.ts';
import { createRateLimiter, type RateLimiter } from './lib/rateLimiter.ts';

export interface Adapters {
  clock: Clock;
  mailTransport: MailTransport;
  mediaStorage: MediaStorage;
  dnsResolver: DnsResolver;
  logger: Logger;
  generatePublicId: () => string;
}

export interface Context extends Adapters {
  config: Config;
  /** For requests. It fails fast when PostgreSQL does not answer. */
  database: Database;
  /** For work on thousands of rows, which would exceed the request pool's timeout. */
  bulkDatabase: Database;
  rateLimiter: RateLimiter;
}

/** Builds every dependency. The development entry and the tests pass stand-ins as `overrides`. */
export function createContext(config: Config, overrides: Partial<Adapters> = {}): Context {
  const database = connectDatabase(config.databaseUrl);
  return {
    config,
    database,
    bulkDatabase: connectBulkDatabase(config.databaseUrl),
    rateLimiter: createRateLimiter(database.$client, config.authSecret),
    clock: systemClock,
    mailTransport: createSmtpTransport(config.smtpUrl, config.mailFrom),
    mediaStorage: createDiskStorage(config.mediaDirectory),
    dnsResolver: createDnsResolver(config.dnsServer),
    logger: pino({ level: config.logLevel, base: undefined }),
    generatePublicId,
    ...overrides,
  };
}

export async function closeContext(context: Context): Promise<void> {
  await Promise.all([context.database.$client.end(), context.bulkDatabase.$client.end()]);
}
