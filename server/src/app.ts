import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { ServerContext } from './context.ts';
import { rejectUnknownRoute, sendError } from './http/errorHandler.ts';
import { logRequests } from './http/requestLogging.ts';
import { createPagesRouter } from './pages/router.ts';
import { createReportsRouter } from './routes/reports.ts';
import { createSpeciesRouter } from './routes/species.ts';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.trustedProxyCount);
  app.use(
    logRequests(context.logger),
    // Upgrading requests would break the pages' assets on a plain-HTTP development server.
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }),
    compression(),
    createSpeciesRouter(context),
    createReportsRouter(context),
    createPagesRouter(context),
    rejectUnknownRoute,
    sendError,
  );
  return app;
}
