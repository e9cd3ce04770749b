import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
  MAX_MEASUREMENTS_PER_REQUEST,
  MAX_PHOTOS_PER_MEASUREMENT,
} from '../../../common/limits.ts';
import { DEATH_CAUSES } from '../../../common/types.ts';
import {
  BEARER_SECURITY,
  describeJson,
  describeJsonBody,
  ERROR_RESPONSE,
  errorDetailSchema,
} from './operations.ts';
import { calendarDateSchema, instantSchema, uuidSchema } from './primitives.ts';

export const measurementUploadSchema = z
  .object({
    id: uuidSchema,
    takenAt: instantSchema,
    visitDate: calendarDateSchema.nullish().describe('Defaults to the UTC date of `takenAt`.'),
    alive: z.boolean(),
    heightM: z.number().nullish().describe('0.01 to 150 after rounding; only when alive.'),
    diameterCm: z.number().nullish().describe('0.1 to 1000 after rounding; only when alive.'),
    deathCause: z.enum(DEATH_CAUSES).nullish().describe('Only when not alive.'),
    photoKeys: z.array(uuidSchema).max(MAX_PHOTOS_PER_MEASUREMENT).optional(),
  })
  .meta({ id: 'MeasurementUpload' });
export type MeasurementUpload = z.infer<typeof measurementUploadSchema>;

export const remeasurementUploadSchema = z
  .object({ ...measurementUploadSchema.shape, plantLocationId: uuidSchema })
  .meta({ id: 'RemeasurementUpload' });

function createBatchSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ measurements: z.array(itemSchema).max(MAX_MEASUREMENTS_PER_REQUEST) });
}

/** Validates only the IDs, so that an invalid item is rejected alone. */
export const measurementBatchSchema = createBatchSchema(z.looseObject({ id: uuidSchema }));
export type MeasurementBatch = z.infer<typeof measurementBatchSchema>;

const measurementResultSchema = z
  .union([
    z.object({ id: uuidSchema, status: z.literal('stored') }),
    z.object({ id: uuidSchema, status: z.literal('rejected'), error: errorDetailSchema }),
  ])
  .meta({ id: 'MeasurementResult' });
export type MeasurementResult = z.infer<typeof measurementResultSchema>;

export const measurementOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/measurements',
    operationId: 'uploadMeasurements',
    summary: 'Append remeasurements to uploaded trees',
    description: "Idempotent on each item's `id`. A rejected item does not affect the others.",
    security: BEARER_SECURITY,
    request: describeJsonBody(createBatchSchema(remeasurementUploadSchema)),
    responses: {
      200: describeJson(
        'One result per item, in request order.',
        z.object({ results: z.array(measurementResultSchema) }),
      ),
      default: ERROR_RESPONSE,
    },
  },
];
