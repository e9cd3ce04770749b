import { Router, type Request } from 'express';

import type { ServerContext } from '../context.ts';
import { sendDownload } from '../http/sendDownload.ts';
import type { ReportScope } from '../reports/types.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { CSV_TABLE_NAMES, periodQuerySchema, viewportQuerySchema } from '../schemas/reports.ts';
import {
  readMapOverview,
  readMapViewport,
  readRegistrationMap,
  readWorldOverview,
  type MapOverview,
} from '../services/publicMap.ts';
import {
  getPublicOrganization,
  getPublicProject,
  getPublicRegistration,
} from '../services/publicReports.ts';
import {
  createRegistrationSource,
  generateCsv,
  generateGeoJson,
  openScopeSource,
  type DownloadSource,
} from '../services/reportDownloads.ts';
import {
  createClusterShape,
  createPlantingShape,
  createRegistrationShapes,
  type MapShape,
} from './shapes.ts';

type SubjectRequest = Request<{ id: string }>;

function addDownloadRoutes(
  router: Router,
  prefix: string,
  openSource: (request: SubjectRequest) => Promise<DownloadSource>,
): void {
  router.get(`${prefix}/registrations.geojson`, async (request: SubjectRequest, response) => {
    const source = await openSource(request);
    await sendDownload(response, 'registrations.geojson', generateGeoJson(source));
  });
  for (const tableName of CSV_TABLE_NAMES) {
    router.get(`${prefix}/${tableName}.csv`, async (request: SubjectRequest, response) => {
      const source = await openSource(request);
      await sendDownload(response, `${tableName}.csv`, generateCsv(source, tableName));
    });
  }
}

function formatOverview({ plantings, ...overview }: MapOverview): object {
  return { ...overview, shapes: plantings && plantings.map(createPlantingShape) };
}

/** The downloads and the map data below each page. */
export function createDataRouter(context: ServerContext): Router {
  const router = Router();

  async function readShapes(scope: ReportScope, query: unknown): Promise<MapShape[]> {
    const { bbox } = parseInput(viewportQuerySchema, query);
    const { plantings, clusters } = await readMapViewport(context, scope, bbox);
    return [...plantings.map(createPlantingShape), ...clusters.map(createClusterShape)];
  }

  function addScopeRoutes(prefix: string, resolveIds: (id: string) => Promise<ReportScope>): void {
    const resolveScope = async ({ params, query }: SubjectRequest): Promise<ReportScope> => ({
      ...(await resolveIds(params.id)),
      ...parseInput(periodQuerySchema, query),
    });

    addDownloadRoutes(router, prefix, async (request) =>
      openScopeSource(context, await resolveScope(request), 'public'),
    );
    router.get(`${prefix}/map.json`, async (request: SubjectRequest, response) => {
      response.json(formatOverview(await readMapOverview(context, await resolveScope(request))));
    });
    router.get(`${prefix}/shapes.json`, async (request: SubjectRequest, response) => {
      response.json(await readShapes(await resolveScope(request), request.query));
    });
  }

  router.get('/map.json', async (_request, response) => {
    response.json(formatOverview(await readWorldOverview(context)));
  });
  router.get('/shapes.json', async ({ query }, response) => {
    response.json(await readShapes({}, query));
  });

  addScopeRoutes('/o/:id', async (slug) => ({
    organizationId: (await getPublicOrganization(context, slug)).id,
  }));
  addScopeRoutes('/p/:id', async (projectId) => ({
    organizationId: (await getPublicProject(context, projectId)).organization.id,
    projectId,
  }));

  addDownloadRoutes(router, '/r/:id', async ({ params }) =>
    createRegistrationSource((await getPublicRegistration(context, params.id)).registration),
  );
  router.get('/r/:id/map.json', async ({ params }, response) => {
    const { registration } = await getPublicRegistration(context, params.id);
    const overview = await readRegistrationMap(context, registration);
    response.json({ ...overview, shapes: createRegistrationShapes(registration) });
  });

  return router;
}
