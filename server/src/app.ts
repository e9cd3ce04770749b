import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { ServerContext } from './context.ts';
import { rejectUnknownRoute, sendError } from './http/errorHandler.ts';
import { logRequests } from './http/requestLogging.ts';
import { createPagesRouter } from './pages/router.ts';
import { createAuthRouter } from './routes/auth.ts';
import { createHealthCheckRouter } from './routes/health.ts';
import { createMeasurementsRouter } from './routes/measurements.ts';
import { createPhotosRouter } from './routes/photos.ts';
import { createProjectsRouter } from './routes/projects.ts';
import { createRegistrationsRouter } from './routes/registrations.ts';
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
    createHealthCheckRouter(context),
    createAuthRouter(context),
    createProjectsRouter(context),
    createPhotosRouter(context),
    createRegistrationsRouter(context),
    createMeasurementsRouter(context),
    createSpeciesRouter(context),
    createReportsRouter(context),
    createPagesRouter(context),
    rejectUnknownRoute,
    sendError,
  );
  return app;
}
