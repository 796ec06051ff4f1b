import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp, type AppOptions } from './app.ts';
import { closeContext, type Context } from './context.ts';
import { startWorker } from './worker.ts';

// Above proxies' idle timeouts, so that none sends a request on a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 620_000;
const REQUEST_DRAIN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(context: Context, options?: AppOptions): Promise<RunningServer> {
  const server = createApp(context, options).listen(context.config.port, context.config.host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  const worker = startWorker(context);

  async function closeHttpServer(): Promise<void> {
    // Otherwise a keep-alive connection that is busy now would stay open until the timeout.
    server.keepAliveTimeout = 1;
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    const timer = setTimeout(() => server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearTimeout(timer);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeHttpServer(), worker.stop()]);
      await closeContext(context);
    },
  };
}
