import { onTestFinished } from 'vitest';
import { LOOPBACK_ADDRESS } from '../../dev/loopback.ts';
import { startServer } from '../../src/server.ts';
import { clock } from './clock.ts';
import { environment } from './environment.ts';
import { createTestContext, type Instance } from './instance.ts';
import { startTcpProxy, type TcpProxy } from './tcpProxy.ts';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Starts a proxy in front of the service that `variable` names. It stops when the test ends. */
export async function startProxy(variable: 'DATABASE_URL' | 'SMTP_URL'): Promise<TcpProxy> {
  const proxy = await startTcpProxy(environment[variable], DEFAULT_POSTGRESQL_PORT);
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
