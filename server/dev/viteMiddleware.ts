import type { RequestHandler } from 'express';
import { createServer } from 'vite';
import { resolveServerPath } from '../src/paths.ts';
import { findFreePort, LOOPBACK_ADDRESS } from './loopback.ts';

/** Serves the dashboard from its source, with hot reloading. */
export async function createViteMiddleware(): Promise<RequestHandler> {
  const vite = await createServer({
    root: resolveServerPath('dashboard'),
    clearScreen: false,
    server: { middlewareMode: true, ws: { host: LOOPBACK_ADDRESS, port: await findFreePort() } },
  });
  return vite.middlewares;
}
