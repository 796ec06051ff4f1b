import { ensureDatabase, getDatabaseUrl } from './databases.ts';

await ensureDatabase(getDatabaseUrl()).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
