import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';

import type { ServerContext } from '../context.ts';
import { applyErrorStatus, rejectUnknownRoute } from '../http/errorHandler.ts';
import { sendPhoto } from '../http/sendPhoto.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { photoQuerySchema } from '../schemas/photos.ts';
import { lookupQuerySchema, pageQuerySchema, periodQuerySchema } from '../schemas/reports.ts';
import { parsePlatformId } from '../services/platformIds.ts';
import {
  getPublicOrganization,
  getPublicPhotoFileId,
  getPublicProject,
  getPublicRegistration,
  listOrganizationSummaries,
  listProjectSummaries,
  listSiteTotals,
  readActivity,
  readPlantingPage,
  readProgress,
} from '../services/publicReports.ts';
import { createAssetsRouter } from './assets.ts';
import { createDataRouter } from './dataRoutes.ts';
import { createOrganizationLink, createProjectLink } from './links.ts';
import { createPlantingsView } from './plantingsView.ts';
import { createProblemView } from './problemView.ts';
import { createOrganizationView, createOverviewView, createProjectView } from './progressViews.ts';
import { createRegistrationView } from './registrationView.ts';
import { renderPage, setPagePolicy } from './renderPage.ts';

/** A withdrawn or hidden record must leave caches at once, so they revalidate every time. */
const requireRevalidation: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-cache');
  next();
};

/** Browsers get a page. Other clients get the API's error body. */
const sendProblemPage: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent || request.accepts('json', 'html') !== 'html') return next(error);
  applyErrorStatus(response, error);
  renderPage(response, createProblemView(response.statusCode));
};

export function createPagesRouter(context: ServerContext): Router {
  const router = Router();
  router.use('/assets', createAssetsRouter());
  router.use(setPagePolicy, requireRevalidation);

  router.get('/', async (_request, response) => {
    const progress = await readProgress(context, {});
    renderPage(response, createOverviewView(progress, await listOrganizationSummaries(context)));
  });

  router.get('/o/:slug', async ({ params }, response) => {
    const organization = await getPublicOrganization(context, params.slug);
    const scope = { organizationId: organization.id };
    const progress = await readProgress(context, scope);
    const activity = await readActivity(context, scope);
    const projects = await listProjectSummaries(context, organization.id);
    renderPage(response, createOrganizationView(organization, { progress, activity, projects }));
  });

  router.get('/p/:projectId', async ({ params, query }, response) => {
    const project = await getPublicProject(context, params.projectId);
    const period = parseInput(periodQuerySchema, query);
    const scope = { organizationId: project.organization.id, projectId: project.id, ...period };
    const progress = await readProgress(context, scope);
    const activity = await readActivity(context, scope);
    const sites = await listSiteTotals(context, scope);
    renderPage(response, createProjectView(project, period, { progress, activity, sites }));
  });

  router.get('/o/:slug/plantings', async ({ params, query }, response) => {
    const organization = await getPublicOrganization(context, params.slug);
    const { page } = parseInput(pageQuerySchema, query);
    const plantings = await readPlantingPage(context, { organizationId: organization.id }, page);
    renderPage(
      response,
      createPlantingsView([createOrganizationLink(organization)], {}, plantings),
    );
  });

  router.get('/p/:projectId/plantings', async ({ params, query }, response) => {
    const project = await getPublicProject(context, params.projectId);
    const period = parseInput(periodQuerySchema, query);
    const { page } = parseInput(pageQuerySchema, query);
    const scope = { organizationId: project.organization.id, projectId: project.id, ...period };
    const links = [createOrganizationLink(project.organization), createProjectLink(project)];
    renderPage(
      response,
      createPlantingsView(links, period, await readPlantingPage(context, scope, page)),
    );
  });

  // The lookup form submits to /r?id=. Every other spelling of an ID redirects to the page.
  router.get('/r{/:platformId}', async ({ params, query }, response) => {
    const typedId = params.platformId ?? parseInput(lookupQuerySchema, query).id;
    const { registration, organization } = await getPublicRegistration(context, typedId);
    const { platformId, type } = registration;
    if (params.platformId === platformId) {
      return renderPage(response, createRegistrationView(registration, organization));
    }
    const treeNumber = type === 'multiple' && parsePlatformId(typedId)?.treeNumber;
    response.redirect(`/r/${platformId}${treeNumber ? `#${platformId}-${treeNumber}` : ''}`);
  });

  router.get('/public/photos/:key', async ({ params, query }, response) => {
    const { size } = parseInput(photoQuerySchema, query);
    sendPhoto(context, response, await getPublicPhotoFileId(context, params.key), size);
  });

  router.use(createDataRouter(context));
  router.use(rejectUnknownRoute, sendProblemPage);
  return router;
}
