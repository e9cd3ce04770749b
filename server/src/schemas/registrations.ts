import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
  FIELD_KEY_PATTERN,
  MAX_FORM_FIELD_COUNT,
  MAX_PLANTED_SPECIES_COUNT,
  MAX_SAMPLE_TREE_COUNT,
  MAX_TEXT_VALUE_LENGTH,
  MAX_TREES_PER_SPECIES,
  MAX_VERTEX_COUNT,
} from '../../../common/limits.ts';
import { FIELD_VALUE_TYPES, REGISTRATION_TYPES } from '../../../common/types.ts';
import { measurementUploadSchema } from './measurements.ts';
import { BEARER_SECURITY, describeJson, describeJsonBody, ERROR_RESPONSE } from './operations.ts';
import {
  calendarDateSchema,
  createTextSchema,
  idParamsSchema,
  instantSchema,
  labelSchema,
  positionSchema,
  uuidSchema,
} from './primitives.ts';

const speciesReferenceShape = {
  speciesId: labelSchema.nullable(),
  speciesName: labelSchema.nullish().describe('The typed name, required when `speciesId` is null.'),
};

const plantedSpeciesUploadSchema = z
  .object({ ...speciesReferenceShape, treeCount: z.int().min(1).max(MAX_TREES_PER_SPECIES) })
  .meta({ id: 'PlantedSpeciesUpload' });

const plantLocationUploadSchema = z
  .object({
    id: uuidSchema,
    point: positionSchema,
    accuracyM: z.number().min(0).nullish(),
    ...speciesReferenceShape,
    tag: labelSchema.nullish(),
    measurements: z
      .array(measurementUploadSchema)
      .min(1)
      .describe('The first is the initial measurement; the others are remeasurements.'),
  })
  .meta({ id: 'PlantLocationUpload' });

export const fieldValueSchema = z
  .object({
    fieldId: uuidSchema,
    key: z.string().regex(FIELD_KEY_PATTERN),
    label: labelSchema,
    type: z.enum(FIELD_VALUE_TYPES),
    value: createTextSchema(MAX_TEXT_VALUE_LENGTH),
    isPrivate: z.boolean(),
  })
  .meta({ id: 'FieldValue' });

export const registrationUploadSchema = z
  .object({
    id: uuidSchema,
    type: z.enum(REGISTRATION_TYPES),
    onSite: z.boolean(),
    projectId: uuidSchema.nullish(),
    siteId: uuidSchema.nullish(),
    point: z.union([positionSchema, z.null()]).optional().describe('Only for `single`.'),
    polygon: z
      .array(positionSchema)
      .max(MAX_VERTEX_COUNT)
      .nullish()
      .describe('An open ring, only for `multiple`.'),
    plantDate: calendarDateSchema,
    createdAt: instantSchema,
    plantedSpecies: z
      .array(plantedSpeciesUploadSchema)
      .max(MAX_PLANTED_SPECIES_COUNT)
      .default([])
      .describe('Empty for `single`.'),
    plantLocations: z.array(plantLocationUploadSchema).max(MAX_SAMPLE_TREE_COUNT).default([]),
    fieldValues: z.array(fieldValueSchema).max(MAX_FORM_FIELD_COUNT).default([]),
  })
  .meta({ id: 'RegistrationUpload' });
export type RegistrationUpload = z.infer<typeof registrationUploadSchema>;

const registrationReceiptSchema = z
  .object({
    platformId: z.string(),
    plantLocations: z.array(z.object({ id: uuidSchema, platformId: z.string() })),
  })
  .meta({ id: 'RegistrationReceipt' });
export type RegistrationReceipt = z.infer<typeof registrationReceiptSchema>;

export const registrationOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/registrations',
    operationId: 'uploadRegistration',
    summary: 'Upload a registration',
    description:
      'Idempotent on `id`. The same `id` with other content gives `id_conflict`. A repeat may differ in `isPrivate`; the stored flags stay.',
    security: BEARER_SECURITY,
    request: describeJsonBody(registrationUploadSchema),
    responses: {
      200: describeJson('The registration is stored.', registrationReceiptSchema),
      default: ERROR_RESPONSE,
    },
  },
  {
    method: 'delete',
    path: '/registrations/{id}',
    operationId: 'withdrawRegistration',
    summary: 'Withdraw a registration, as its author',
    security: BEARER_SECURITY,
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The registration is withdrawn.' }, default: ERROR_RESPONSE },
  },
];
