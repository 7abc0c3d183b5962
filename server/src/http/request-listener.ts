import type { RequestListener } from 'node:http';

import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import Router from 'router';

import { createApp } from '../app';
import type { ApiContext } from '../context';
import { createWordHandler } from '../translate/words';
import { disableCaching } from './cache-control';
import { answerErrors } from './errors';
import { logRequests } from './request-log';

declare module 'router' {
  interface Request {
    body?: unknown;
  }
}

/**
 * Runs the middleware that all routes share, then the word route, and then the Express app.
 *
 * An Express app replaces the prototypes of each request and response, which defeats V8's inline
 * caches and doubles the cost of a word request. Handlers here get Node's own objects, so they have
 * no Express methods such as `response.json`.
 */
export function createRequestListener(context: ApiContext): RequestListener {
  const { settings, logger } = context;
  const router = Router();

  router.use(logRequests(logger));
  router.use(disableCaching);
  router.use(
    helmet({
      // The sign-in window reports to its opener, and covers load from another origin.
      crossOriginOpenerPolicy: false,
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
  );
  router.use(cors({ origin: settings.BROWSER_ORIGINS, maxAge: 7200 }));
  router.use(express.json({ limit: '1mb' }));
  router.post('/translate', createWordHandler(context));
  router.use(createApp(context));
  router.use(answerErrors(logger));

  // Only an unparsable URL, or an error after the headers were sent, reaches the final callback.
  return (request, response) => router(request, response, () => response.destroy());
}
