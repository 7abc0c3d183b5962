import type { Logger } from 'pino';
import type { RequestHandler } from 'router';

/** Logs the route's pattern and never the address, which can hold a reader's words. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.once('finish', () => {
      const { statusCode: status } = response;
      const route = request.route?.path;
      const ms = Math.round(performance.now() - started);
      logger[status >= 500 ? 'warn' : 'debug'](
        { method: request.method, route, status, ms },
        'Request',
      );
    });
    next();
  };
}
