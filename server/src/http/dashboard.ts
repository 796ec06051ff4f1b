import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import compression from 'compression';
import { Router, type Response } from 'express';
import { resolveServerPath } from '../paths.ts';
import { createDocumentHeaders } from './securityHeaders.ts';
import { serveImmutableFiles } from './staticFiles.ts';

// Vite writes this into index.html; see `html.cspNonce` in dashboard/vite.config.ts.
const NONCE_PLACEHOLDER = '__CSP_NONCE__';

/** Serves the built dashboard. The nonce allows the <style> elements that Mantine renders. */
export function createDashboardRouter(
  buildDirectory: string = resolveServerPath('dashboard/dist'),
): Router {
  const router = Router();
  router.use(compression());
  router.use('/assets', serveImmutableFiles(path.join(buildDirectory, 'assets')));
  // A chunk of an earlier build must answer 404, not index.html.
  router.use('/assets', (_request, _response, next) => next('router'));

  router.use((_request, response, next) => {
    response.locals.nonce = randomBytes(16).toString('base64');
    next();
  });
  router.use(
    createDocumentHeaders({
      imgSrc: ["'self'", 'blob:', 'data:'],
      styleSrc: [
        "'self'",
        (_request, response) => `'nonce-${(response as Response).locals.nonce}'`,
      ],
    }),
  );
  router.get('/{*path}', async (_request, response) => {
    const html = await readFile(path.join(buildDirectory, 'index.html'), 'utf8');
    response.send(html.replaceAll(NONCE_PLACEHOLDER, response.locals.nonce));
  });
  return router;
}
