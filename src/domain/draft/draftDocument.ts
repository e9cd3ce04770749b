import get from 'lodash/get';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';

import { REGISTRATION_TYPES } from '@common/types.ts';

import { REGISTRATION_STATUSES } from '../registration';
import { UNIT_SYSTEMS } from '../units';
import { FLOW_STEPS } from './flowSteps';
import type { RegistrationDraft } from './registrationDraft';
import type { TreeDraft } from './treeDraft';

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

// A quote inside a JSON string is escaped, so typed text cannot match these patterns.
const PROPERTY_SEPARATOR = new RegExp(`,(?="(?:${Object.keys(PROPERTY_SCHEMAS).join('|')})":)`);
const TREE_SEPARATOR = /[[,](?=\{"id":)/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Parses each top-level property by itself, so that damage to one leaves the others readable. */
function salvageProperties(text: string): object {
  const propertyTexts = text.replace(/}$/, '').split(PROPERTY_SEPARATOR);
  return Object.assign({}, ...propertyTexts.map((property) => parseJson(`{${property}}`)));
}

function salvageSampleTrees(text: string): TreeDraft[] {
  const listText = text.split(PROPERTY_SEPARATOR).find((part) => part.startsWith('"sampleTrees"'));
  return (listText?.replace(/]$/, '').split(TREE_SEPARATOR) ?? []).flatMap(
    (treeText) => treeSchema.safeParse(parseJson(treeText)).data ?? [],
  );
}

/**
 * Takes each valid property from the JSON in `text`, and the others from `fallback`. A document
 * that is damaged, or that another version of the app wrote, therefore loses as little as possible.
 */
export function parseDraftDocument(text: string, fallback: RegistrationDraft): RegistrationDraft {
  const document = parseJson(text) ?? salvageProperties(text);
  const properties: Partial<StoredProperties> = Object.fromEntries(
    Object.entries(PROPERTY_SCHEMAS).flatMap(([key, schema]) => {
      const result = schema.safeParse(get(document, key));
      return result.success ? [[key, result.data] as const] : [];
    }),
  );
  const sampleTrees =
    properties.sampleTrees ?? unionBy(salvageSampleTrees(text), fallback.sampleTrees, 'id');
  return { ...fallback, ...properties, sampleTrees };
}
