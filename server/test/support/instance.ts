import { createServer } from 'node:http';
import { afterAll, onTestFinished } from 'vitest';
import { listenOnFreePort, LOOPBACK_ADDRESS } from '../../dev/loopback.ts';
import { createApp, type AppOptions } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import { closeContext, createContext, type Context } from '../../src/context.ts';
import { clock } from './clock.ts';
import { dnsResolver } from './dnsResolver.ts';
import { environment } from './environment.ts';
import { logger } from './logger.ts';

/** A listening app without a job worker. */
export interface Instance {
  url: string;
  context: Context;
  stop(): Promise<void>;
}

export function createTestContext(variables: NodeJS.ProcessEnv = {}): Context {
  const config = loadConfig({ ...environment, ...variables });
  return createContext(config, { clock, dnsResolver, logger });
}

// Given an app instead of a URL, Supertest would listen on every interface.
async function serveApp(context: Context, options?: AppOptions): Promise<Instance> {
  const server = createServer(createApp(context, options));
  return {
    url: `http://${LOOPBACK_ADDRESS}:${await listenOnFreePort(server)}`,
    context,
    async stop() {
      server.close().closeAllConnections();
      await closeContext(context);
    },
  };
}

export const context = createTestContext();
export const { database } = context;
export const defaultInstance = await serveApp(context);

afterAll(() => defaultInstance.stop());

/** Starts another instance on the same database. It stops when the test ends. */
export async function startInstance(
  variables?: NodeJS.ProcessEnv,
  options?: AppOptions,
): Promise<Instance> {
  const instance = await serveApp(createTestContext(variables), options);
  onTestFinished(() => instance.stop());
  return instance;
}
