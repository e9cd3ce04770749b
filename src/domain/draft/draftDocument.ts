import get from 'lodash/get';
import { z } from 'zod';

import { REGISTRATION_TYPES } from '@common/types.ts';

import { REGISTRATION_STATUSES } from '../registration';
import { UNIT_SYSTEMS } from '../units';
import { FLOW_STEPS } from './flowSteps';
import type { RegistrationDraft } from './registrationDraft';

const optionalTextSchema = z.string().nullable().catch(null);
const positionSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);

const speciesSchema = z.object({
  speciesId: optionalTextSchema,
  speciesName: optionalTextSchema,
  scientificName: optionalTextSchema,
  alias: optionalTextSchema,
});

const treeSchema = z.object({
  id: z.string(),
  measurementId: z.string(),
  point: positionSchema.nullable().catch(null),
  accuracyM: z.number().nullable().catch(null),
  species: speciesSchema.nullable().catch(null),
  units: z.enum(UNIT_SYSTEMS),
  heightText: z.string().catch(''),
  diameterText: z.string().catch(''),
  tag: z.string().catch(''),
  takenAt: z.iso.datetime().nullable().catch(null),
  visitDate: z.iso.date().nullable().catch(null),
});

type StoredProperties = Omit<RegistrationDraft, 'id' | 'createdAt'>;

const PROPERTY_SCHEMAS: { [Key in keyof StoredProperties]: z.ZodType<StoredProperties[Key]> } = {
  previousStatus: z.enum(REGISTRATION_STATUSES).exclude(['draft']).nullable(),
  isOpen: z.boolean(),
  step: z.enum(FLOW_STEPS),
  hasReachedReview: z.boolean(),
  type: z.enum(REGISTRATION_TYPES),
  onSite: z.boolean(),
  projectId: z.string().nullable(),
  siteId: z.string().nullable(),
  isProjectChosen: z.boolean(),
  plantDate: z.string(),
  keepLocal: z.boolean(),
  singleTree: treeSchema,
  registersAnother: z.boolean(),
  polygon: z.array(positionSchema),
  plantedSpecies: z.array(z.object({ species: speciesSchema, countText: z.string() })),
  sampleTrees: z.array(treeSchema),
  openSampleTree: treeSchema.nullable(),
  usesRandomPositions: z.boolean(),
  visitedPositionIndexes: z.array(z.int()),
  formPageIndex: z.int().min(0),
  answers: z.record(z.string(), z.string()),
};

/**
 * Takes each valid property from `document`, and the others from `fallback`. A document that is
 * damaged, or that another version of the app wrote, therefore loses as little as possible.
 */
export function parseDraftDocument(
  document: unknown,
  fallback: RegistrationDraft,
): RegistrationDraft {
  const validEntries = Object.entries(PROPERTY_SCHEMAS).flatMap(([key, schema]) => {
    const result = schema.safeParse(get(document, key));
    return result.success ? [[key, result.data] as const] : [];
  });
  return { ...fallback, ...Object.fromEntries(validEntries) };
}
