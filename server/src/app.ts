import compression from 'compression';
import express, { type Express } from 'express';

import { accountRoutes } from './account/routes';
import { identifyUser } from './auth/identity';
import { authRoutes } from './auth/routes';
import { bookRoutes } from './books/routes';
import { catalogRoutes } from './catalog/routes';
import type { ApiContext } from './context';
import { notFound } from './http/errors';
import { importRoutes } from './imports/routes';
import { libraryRoutes } from './library/routes';
import { premiumRoutes } from './premium/routes';
import { syncRoutes } from './sync/routes';
import { translateRoutes } from './translate/routes';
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

/** `createRequestListener` mounts this app between the shared middleware and the error handler. */
export function createApp(context: ApiContext): Express {
  const { settings, db } = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.disable('x-powered-by');

  app.get('/live', (_request, response) => void response.status(204).end());
  app.get('/health', async (_request, response) => {
    await db.sequelize.authenticate();
    response.json({ status: 'ok' });
  });

  app.use(identifyUser(context));
  app.use(compression());
  for (const addRoutes of FEATURES) addRoutes(app, context);

  app.use(() => {
    throw notFound('route');
  });
  return app;
}
