export * from './accounts.ts';
export * from './authorizations.ts';
export * from './companies.ts';
export * from './limits.ts';
