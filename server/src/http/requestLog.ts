import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern instead of the URL, which can hold an ID or a searched name. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        duration_ms: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
