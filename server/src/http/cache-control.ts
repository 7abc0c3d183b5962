import type { RequestHandler } from 'router';

/**
 * A phone's HTTP cache stores bodies and request headers on disk, and the app cannot clear it when
 * an account is deleted. Only a route that serves public data may override this default.
 */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
