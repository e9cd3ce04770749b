import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { MAX_UPLOAD_CHECK_ID_COUNT } from '../../../common/limits.ts';
import { DEATH_CAUSES, REGISTRATION_TYPES } from '../../../common/types.ts';
import { BEARER_SECURITY, describeJson, describeJsonBody, ERROR_RESPONSE } from './operations.ts';
import { calendarDateSchema, instantSchema, positionSchema, uuidSchema } from './primitives.ts';
import { fieldValueSchema } from './registrations.ts';

const speciesReferenceShape = {
  speciesId: z.string().nullable(),
  speciesName: z.string().nullable(),
};

const feedMeasurementSchema = z
  .object({
    id: uuidSchema,
    takenAt: instantSchema,
    visitDate: calendarDateSchema,
    alive: z.boolean(),
    heightM: z.number().nullable(),
    diameterCm: z.number().nullable(),
    deathCause: z.enum(DEATH_CAUSES).nullable(),
    photoKeys: z.array(uuidSchema),
  })
  .meta({ id: 'FeedMeasurement' });
export type FeedMeasurement = z.infer<typeof feedMeasurementSchema>;

const feedPlantLocationSchema = z
  .object({
    id: uuidSchema,
    platformId: z.string(),
    point: positionSchema,
    accuracyM: z.number().nullable(),
    ...speciesReferenceShape,
    tag: z.string().nullable(),
    measurements: z
      .array(feedMeasurementSchema)
      .describe('The initial measurement, then the remeasurements by `takenAt` and `id`.'),
  })
  .meta({ id: 'FeedPlantLocation' });
export type FeedPlantLocation = z.infer<typeof feedPlantLocationSchema>;

const feedRegistrationSchema = z
  .object({
    id: uuidSchema,
    withdrawn: z.literal(false),
    platformId: z.string(),
    authorId: uuidSchema,
    type: z.enum(REGISTRATION_TYPES),
    onSite: z.boolean(),
    projectId: uuidSchema.nullable(),
    siteId: uuidSchema.nullable(),
    point: z.union([positionSchema, z.null()]),
    polygon: z.array(positionSchema).nullable(),
    plantDate: calendarDateSchema,
    createdAt: instantSchema,
    plantedSpecies: z.array(z.object({ ...speciesReferenceShape, treeCount: z.int() })),
    plantLocations: z.array(feedPlantLocationSchema),
    fieldValues: z.array(fieldValueSchema),
  })
  .meta({ id: 'FeedRegistration' });
export type FeedRegistration = z.infer<typeof feedRegistrationSchema>;

const feedWithdrawalSchema = z
  .object({ id: uuidSchema, withdrawn: z.literal(true) })
  .meta({ id: 'FeedWithdrawal' });

const feedPageSchema = z
  .object({
    items: z.array(z.union([feedRegistrationSchema, feedWithdrawalSchema])),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
    resumeCursor: z.string().describe('Store it and send it later to get only newer changes.'),
    remainingCount: z.int().describe('The number of items after this page.'),
    databaseEpoch: z
      .string()
      .describe('Opaque. When it changes, a backup may have been restored: call `checkUploads`.'),
  })
  .meta({ id: 'FeedPage' });
export type FeedPage = z.infer<typeof feedPageSchema>;

export const feedQuerySchema = z.object({
  cursor: z.string().optional().describe('Opaque. Omit it to start at the beginning.'),
});

export const uploadCheckSchema = z.object({
  ids: z
    .array(uuidSchema)
    .max(MAX_UPLOAD_CHECK_ID_COUNT)
    .describe('Of registrations and remeasurements.'),
});

export const changeFeedOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/registrations',
    operationId: 'listRegistrationChanges',
    summary: "Page through the changes to the organization's registrations",
    security: BEARER_SECURITY,
    request: { query: feedQuerySchema },
    responses: {
      200: describeJson('The current state of each changed registration.', feedPageSchema),
      default: ERROR_RESPONSE,
    },
  },
  {
    method: 'post',
    path: '/uploads/check',
    operationId: 'checkUploads',
    summary: 'Find the uploads that the server lacks after a restore',
    description: 'It changes nothing. A withdrawn registration is not missing.',
    security: BEARER_SECURITY,
    request: describeJsonBody(uploadCheckSchema),
    responses: {
      200: describeJson('The IDs to upload again.', z.object({ missingIds: z.array(uuidSchema) })),
      default: ERROR_RESPONSE,
    },
  },
];
