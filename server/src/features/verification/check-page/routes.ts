import compression from 'compression';
import { Router, type NextFunction, type Request, type Response } from 'express';
import type { Context } from '../../../context.ts';
import { getClientNetwork } from '../../../http/clientNetwork.ts';
import { createErrorHandler } from '../../../http/errorHandler.ts';
import { createDocumentHeaders } from '../../../http/securityHeaders.ts';
import { serveImmutableFiles } from '../../../http/staticFiles.ts';
import { parsePublicId } from '../../../lib/publicId.ts';
import { VERIFICATION_LIMIT, verifyAuthorization } from '../verify.ts';
import { ASSET_DIRECTORY, loadPageAssets, type PageAssets } from './assets.ts';
import {
  renderFailurePage,
  renderHomePage,
  renderInvalidIdPage,
  renderResultPage,
} from './render.ts';

async function sendCheckPage(
  context: Context,
  assets: PageAssets,
  request: Request,
  response: Response,
): Promise<void> {
  response.setHeader('X-Robots-Tag', 'noindex, nofollow');
  if (request.query.id === undefined) {
    response.send(renderHomePage(assets));
    return;
  }

  const typedId = String(request.query.id);
  const publicId = parsePublicId(typedId);
  // A malformed ID is never looked up, so it does not count against the limit.
  if (!publicId) {
    response.status(400).send(renderInvalidIdPage(assets, typedId));
    return;
  }

  response.locals.publicId = publicId;
  await context.rateLimiter.consumePoint(VERIFICATION_LIMIT, getClientNetwork(request));
  response.send(renderResultPage(assets, await verifyAuthorization(context, publicId)));
}

/** Only a browser navigation prefers HTML. Other clients get the API's `route_not_found`. */
function requireNavigation(request: Request, response: Response, next: NextFunction): void {
  response.vary('Accept');
  next(request.accepts('json', 'html') === 'html' ? undefined : 'router');
}

/** Serves verification as a web page, for people without the app. */
export function createCheckPageRouter(context: Context): Router {
  const assets = loadPageAssets();
  const documentHeaders = createDocumentHeaders({
    // Media URLs start with PUBLIC_URL, also when the page is opened under another host name.
    imgSrc: ["'self'", context.config.publicUrl],
    styleSrc: [assets.styleHashSource],
  });

  const router = Router();
  router.get('/', (_request, response) => response.redirect('/check'));
  router.get(
    '/check',
    compression(),
    documentHeaders,
    (request: Request, response: Response) => sendCheckPage(context, assets, request, response),
    createErrorHandler(context.logger, (response, error) => {
      response.send(renderFailurePage(assets, error.code, response.locals.publicId));
    }),
  );
  router.use('/assets', compression(), serveImmutableFiles(ASSET_DIRECTORY));
  // People copy this page's address from a card by hand, so a mistyped path also shows the form.
  router.use(requireNavigation, compression(), documentHeaders, (_request, response) => {
    response.status(404).send(renderHomePage(assets));
  });
  return router;
}
