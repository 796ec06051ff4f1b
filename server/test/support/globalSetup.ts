import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { buildCheckPageAssets } from '../../dev/checkPageBuild.ts';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    templateName: string;
  }
}

/** Builds the check page's assets and migrates the template database. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  await buildCheckPageAssets();

  // The name is random, so that runs can overlap.
  const templateName = `sentby_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = getDatabaseUrl(templateName);
  await ensureDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateName', templateName);
  return () => dropDatabase(templateUrl);
}
