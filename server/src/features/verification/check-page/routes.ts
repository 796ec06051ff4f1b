import { randomUUID } from 'node:crypto';
import compression from 'compression';
import express, { Router, type NextFunction, type Request, type Response } from 'express';
import { getWebsiteDomain } from '../../../../shared/website.ts';
import type { Context } from '../../../context.ts';
import { createErrorHandler } from '../../../http/errorHandler.ts';
import { createDocumentHeaders } from '../../../http/securityHeaders.ts';
import { serveImmutableFiles } from '../../../http/staticFiles.ts';
import type { ApiError } from '../../../lib/errors.ts';
import { ASSET_DIRECTORY, loadPageAssets } from './assets.ts';
import { sendCheckPage } from './check.ts';
import { getFailure } from './failureContent.ts';
import { sendPage, type PageResponse } from './render.ts';
import { sendReportFailurePage, submitReport } from './report.ts';
import { REPORT_SENT } from './reportContent.ts';

// Excludes URL syntax, with which company.example@impostor.example would name the impostor.
const DOMAIN_PATTERN = /^[\p{L}\p{M}\p{N}.-]+$/u;

const EVICTION_COOKIE_NAME = 'sentby_cache_eviction';
const EVICTION_COOKIE_LIFETIME_MS = 10_000;

/**
 * Chromium restores a no-store page from its back/forward cache unless a cookie has changed since.
 * The value is new in each response and is never read.
 */
function evictEarlierPages(request: Request, response: Response, next: NextFunction): void {
  response.cookie(EVICTION_COOKIE_NAME, randomUUID(), {
    httpOnly: true,
    sameSite: 'strict',
    secure: request.secure,
    maxAge: EVICTION_COOKIE_LIFETIME_MS,
  });
  next();
}

function preventIndexing(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('X-Robots-Tag', 'noindex, nofollow');
  next();
}

/** Only a browser navigation prefers HTML. Other clients get the API's `route_not_found`. */
function requireNavigation(request: Request, response: Response, next: NextFunction): void {
  response.vary('Accept');
  next(request.accepts('json', 'html') === 'html' ? undefined : 'router');
}

function setPageDomain(
  _request: Request,
  response: Response,
  next: NextFunction,
  parameter: string,
): void {
  // A link copied from the end of a sentence has a full stop.
  const domain = DOMAIN_PATTERN.test(parameter) && getWebsiteDomain(parameter.replace(/\.$/, ''));
  response.locals.domain = domain || '';
  response.locals.pagePath = `/check/${encodeURIComponent(domain || parameter)}`;
  next();
}

function sendFailurePage(response: Response, error: ApiError): void {
  sendPage(response, 'failure', { failure: getFailure(error.code, response.locals.publicId) });
}

/** Serves verification as web pages, for people without the app, and the privacy page. */
export function createCheckPageRouter(context: Context): Router {
  const { config, logger } = context;
  const assets = loadPageAssets();
  const preparePage = [
    compression(),
    createDocumentHeaders({
      // Media URLs start with PUBLIC_URL, also when the page is opened under another host name.
      imgSrc: ["'self'", config.publicUrl],
      styleSrc: [assets.styleHashSource],
    }),
    evictEarlierPages,
    (_request: Request, response: Response, next: NextFunction) => {
      Object.assign(response.locals, { assets, pagePath: '/check' });
      next();
    },
  ];

  const router = Router();
  router.get('/', (_request, response) => response.redirect('/check'));
  router.use('/assets', compression(), serveImmutableFiles(ASSET_DIRECTORY));
  router.get('/privacy', ...preparePage, (_request, response) => {
    sendPage(response, 'privacy', { supportEmail: config.supportEmail });
  });

  router.use('/check', ...preparePage, preventIndexing);
  router.param('domain', setPageDomain);
  router.get('/check{/:domain}', (request: Request, response: PageResponse) =>
    sendCheckPage(context, request, response),
  );
  router.post(
    '/check{/:domain}/reports',
    express.urlencoded({ limit: '1kb' }),
    (request: Request, response: PageResponse) => submitReport(context, request, response),
    createErrorHandler(logger, sendReportFailurePage),
  );
  router.get('/check{/:domain}/reports/sent', (_request, response) => {
    sendPage(response, 'report', { outcome: REPORT_SENT });
  });
  // A company's link with a stray suffix must not reach the general form below.
  router.get('/check/:domain/*suffix', (_request, response) => {
    response.redirect(response.locals.pagePath);
  });
  router.use('/check', createErrorHandler(logger, sendFailurePage));

  // People copy this page's address from a card by hand, so a mistyped path also shows the form.
  router.use(requireNavigation, ...preparePage, (_request, response) => {
    sendPage(response.status(404), 'home');
  });
  return router;
}
