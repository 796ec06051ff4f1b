import pg from 'pg';
import { onTestFinished } from 'vitest';
import { LOOPBACK_ADDRESS } from '../../dev/loopback.ts';
import { startServer } from '../../src/server.ts';
import { clock } from './clock.ts';
import { environment } from './environment.ts';
import { createTestContext, type Instance } from './instance.ts';
import { startTcpProxy, type TcpProxy } from './tcpProxy.ts';

/** Starts a proxy in front of the service that `variable` names. It stops when the test ends. */
export async function startProxy(variable: 'DATABASE_URL' | 'SMTP_URL'): Promise<TcpProxy> {
  const proxy = await startTcpProxy(environment[variable]);
  onTestFinished(() => proxy.stop());
  return proxy;
}

/** Starts a complete server. It stops when the test ends, unless the test has stopped it. */
export async function startInstanceWithWorker(variables?: NodeJS.ProcessEnv): Promise<Instance> {
  // Scheduled tasks compare the clock with the times that the queue and the rate limiter write.
  clock.setTime(new Date());
  const context = createTestContext(variables);
  const server = await startServer(context);

  let stopPromise: Promise<void> | undefined;
  const stop = (): Promise<void> => (stopPromise ??= server.stop());
  onTestFinished(stop);
  return { url: `http://${LOOPBACK_ADDRESS}:${server.port}`, context, stop };
}

/** Opens a connection outside the server's pools. It closes when the test ends. */
async function connectClient(): Promise<pg.Client> {
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Holds the row's lock until the test ends or calls the returned function. */
export async function lockAuthorization(id: string): Promise<() => Promise<unknown>> {
  const client = await connectClient();
  await client.query('begin');
  await client.query('select from authorizations where id = $1 for update', [id]);
  return () => client.query('rollback');
}

/** Sets a default for new connections, until the test ends or calls the returned function. */
export async function setDatabaseDefault(setting: string): Promise<() => Promise<void>> {
  const client = await connectClient();
  const resetDefaults = async (): Promise<void> => {
    await client.query(`alter database ${client.database} reset all`);
  };
  await client.query(`alter database ${client.database} set ${setting}`);
  onTestFinished(resetDefaults);
  return resetDefaults;
}
