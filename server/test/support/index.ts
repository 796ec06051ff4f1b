// Importing this module starts the app on a fresh copy of the template database.
export * from './clock.ts';
export * from './dnsResolver.ts';
export * from './environment.ts';
export * from './factories.ts';
export * from './instance.ts';
export * from './jobs.ts';
export * from './logger.ts';
export * from './requests.ts';
export * from './smtpServer.ts';
