import { pino, type Logger } from 'pino';
import { systemClock, type Clock } from './adapters/clock.ts';
import { createDnsResolver, type DnsResolver } from './adapters/dnsResolver.ts';
import { createSmtpTransport, type MailTransport } from './adapters/mailTransport.ts';
import { createDiskStorage, type MediaStorage } from './adapters/mediaStorage.ts';
import type { Config } from './config.ts';
import { connectDatabase, type Database } from './database/client.ts';
import { createConcurrencyLimiter, type ConcurrencyLimiter } from './lib/concurrencyLimiter.ts';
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
  /** For verification and the rate limiter, whose statements are short and wait for no row. */
  verificationDatabase: Database;
  /** For other requests. It fails fast when PostgreSQL does not answer. */
  database: Database;
  /** For revoking many rows, which must not wait behind the work of `bulkDatabase`. */
  revocationDatabase: Database;
  /** For other work on thousands of rows, which would exceed the timeouts of `database`. */
  bulkDatabase: Database;
  rateLimiter: RateLimiter;
  concurrencyLimiter: ConcurrencyLimiter;
}

/** Builds every dependency. The development entry and the tests pass stand-ins as `overrides`. */
export function createContext(config: Config, overrides: Partial<Adapters> = {}): Context {
  const verificationDatabase = connectDatabase(config.databaseUrl, 'verification');
  return {
    config,
    verificationDatabase,
    database: connectDatabase(config.databaseUrl, 'request'),
    revocationDatabase: connectDatabase(config.databaseUrl, 'revocation'),
    bulkDatabase: connectDatabase(config.databaseUrl, 'bulk'),
    rateLimiter: createRateLimiter(verificationDatabase.$client, config.authSecret),
    concurrencyLimiter: createConcurrencyLimiter(),
    clock: systemClock,
    mailTransport: createSmtpTransport(config),
    mediaStorage: createDiskStorage(config.mediaDirectory),
    dnsResolver: createDnsResolver(config.dnsServer),
    logger: pino({ level: config.logLevel, base: undefined }),
    generatePublicId,
    ...overrides,
  };
}

export async function closeContext(context: Context): Promise<void> {
  context.mailTransport.closeConnections();
  const { verificationDatabase, database, revocationDatabase, bulkDatabase } = context;
  const databases = [verificationDatabase, database, revocationDatabase, bulkDatabase];
  await Promise.all(databases.map(({ $client }) => $client.end()));
}
