import { migrateDatabase } from './database/migrate.ts';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) throw new Error('DATABASE_URL is not set');

await migrateDatabase(databaseUrl);
console.log('The database is up to date.');
