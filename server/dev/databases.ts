// Development, the tests and the benchmark each create their own databases on one server.
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sentby_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns DATABASE_URL, or the URL of `databaseName` on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const configuredUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  // `URL` needs a host after a user. A socket's `host` parameter takes precedence over it.
  const databaseUrl = configuredUrl.replace('@/', '@localhost/');
  return databaseName ? replaceDatabaseName(databaseUrl, databaseName) : databaseUrl;
}

async function useMaintenanceClient(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        `Start it, or set DATABASE_URL, for example to ${DEFAULT_DATABASE_URL}`,
    );
  });
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` as a copy of `templateName`, unless it exists. */
export function ensureDatabase(
  databaseUrl: string,
  templateName: string = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return useMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)}
       template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return useMaintenanceClient(databaseUrl, (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
