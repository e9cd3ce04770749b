import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { BEARER_SECURITY, describeJson, ERROR_RESPONSE } from './operations.ts';
import { positionSchema, uuidSchema } from './primitives.ts';

const polygonRingsSchema = z.array(z.array(positionSchema));

const boundarySchema = z
  .union([
    z.object({ type: z.literal('Polygon'), coordinates: polygonRingsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonRingsSchema) }),
  ])
  .meta({ id: 'Boundary' });

const projectSchema = z
  .object({
    id: uuidSchema,
    ownerId: uuidSchema.describe("The organization's ID."),
    name: z.string(),
    boundary: z.union([boundarySchema, z.null()]),
  })
  .meta({ id: 'Project' });

const siteSchema = z
  .object({ id: uuidSchema, projectId: uuidSchema, name: z.string(), boundary: boundarySchema })
  .meta({ id: 'Site' });

const projectListSchema = z
  .object({ projects: z.array(projectSchema), sites: z.array(siteSchema) })
  .meta({ id: 'ProjectList' });
export type ProjectList = z.infer<typeof projectListSchema>;

export const projectOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/projects',
    operationId: 'listProjects',
    summary: "List the organization's projects and sites",
    security: BEARER_SECURITY,
    responses: {
      200: describeJson('Projects and sites, by name.', projectListSchema),
      default: ERROR_RESPONSE,
    },
  },
];
