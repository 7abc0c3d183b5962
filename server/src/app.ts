import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { accountRoutes } from './account/routes';
import { identifyUser } from './auth/identity';
import { authRoutes } from './auth/routes';
import { bookRoutes } from './books/routes';
import { catalogRoutes } from './catalog/routes';
import type { ApiContext } from './context';
import { disableCaching } from './http/cache-control';
import { answerErrors, notFound } from './http/errors';
import { logRequests } from './http/request-log';
import { importRoutes } from './imports/routes';
import { libraryRoutes } from './library/routes';
import { premiumRoutes } from './premium/routes';
import { syncRoutes } from './sync/routes';
import { createTranslateHandler, translateRoutes } from './translate/routes';
import { wordRoutes } from './words/routes';

const FEATURES = [
  translateRoutes,
  bookRoutes,
  syncRoutes,
  libraryRoutes,
  wordRoutes,
  catalogRoutes,
  importRoutes,
  premiumRoutes,
  accountRoutes,
  authRoutes,
];

export function createApp(context: ApiContext): Express {
  const { settings, logger, db } = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);

  app.use(logRequests(logger));
  app.use(disableCaching);
  app.use(
    helmet({
      // The sign-in window reports to its opener, and covers load from another origin.
      crossOriginOpenerPolicy: false,
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
  );
  app.use(cors({ origin: settings.BROWSER_ORIGINS, maxAge: 7200 }));
  app.use(express.json({ limit: '1mb' }));
  app.use(identifyUser(context));
  // Compression would cost more than all the rest of a word request.
  app.post('/translate', createTranslateHandler(context));
  app.use(compression());

  app.get('/live', (_request, response) => void response.status(204).end());
  app.get('/health', async (_request, response) => {
    await db.sequelize.authenticate();
    response.json({ status: 'ok' });
  });
  for (const addRoutes of FEATURES) addRoutes(app, context);

  app.use(() => {
    throw notFound('route');
  });
  app.use(answerErrors(logger));
  return app;
}
