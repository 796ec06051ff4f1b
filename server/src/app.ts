import cookieParser from 'cookie-parser';
import express, { type Express, type RequestHandler } from 'express';
import type { Context } from './context.ts';
import { createMediaRouter } from './features/media/routes.ts';
import { createCheckPageRouter } from './features/verification/check-page/routes.ts';
import { createDashboardRouter } from './http/dashboard.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { createRequestLog } from './http/requestLog.ts';
import { mountRoute } from './http/route.ts';
import { setDefaultHeaders } from './http/securityHeaders.ts';
import { ApiError } from './lib/errors.ts';
import { routes } from './routes.ts';

export interface AppOptions {
  /** Runs before every route. */
  middleware?: RequestHandler[];
  /** Serves /dashboard. Defaults to the dashboard's production build. */
  dashboard?: RequestHandler;
}

export function createApp(
  context: Context,
  { middleware = [], dashboard = createDashboardRouter() }: AppOptions = {},
): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(createRequestLog(logger), setDefaultHeaders, ...middleware);
  app.use('/auth', cookieParser());
  for (const route of routes) mountRoute(app, context, route);
  app.use('/media', createMediaRouter(context));
  app.use('/dashboard', dashboard);
  app.use(createCheckPageRouter(context));
  app.use(() => {
    throw new ApiError('route_not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
