// Importing this module starts the app on a fresh copy of the template database.
export * from './accounts.ts';
export * from './assertions.ts';
export * from './authorizations.ts';
export * from './clock.ts';
export * from './dnsResolver.ts';
export * from './environment.ts';
export * from './factories.ts';
export * from './faults.ts';
export * from './images.ts';
export * from './instance.ts';
export * from './jobs.ts';
export * from './logger.ts';
export * from './rateLimits.ts';
export * from './requests.ts';
export * from './smtpServer.ts';
export * from './storedData.ts';
