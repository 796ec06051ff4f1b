export { expect } from '@playwright/test';

export * from './accessibility';
export * from './apiClient';
export * from './app';
export * from './dashboard';
export * from './dns';
export * from './factories/accounts';
export * from './factories/admins';
export * from './factories/authorizations';
export * from './factories/companies';
export * from './fixtures';
export * from './inbox';
export * from './randomValues';
export * from './sampleData';
export * from './urls';
export * from './viewports';
