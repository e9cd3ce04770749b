import { z } from 'zod';

import type { Position } from '../../../common/types.ts';
import { OperatorError } from '../errors.ts';

export interface SourceFeature {
  properties: Record<string, unknown>;
  geometry: unknown;
}

const documentSchema = z.looseObject({
  type: z.string(),
  crs: z
    .object({
      type: z.string().optional(),
      properties: z.object({ name: z.string().optional(), code: z.coerce.string().optional() }),
    })
    .nullish(),
});

const featuresSchema = z.array(
  z.object({
    properties: z.record(z.string(), z.unknown()).catch({}),
    geometry: z.unknown().optional(),
  }),
);

const geometrySchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
  geometries: z.array(z.unknown()).default([]),
});

/** Drops the altitude, which KML and GPS exports add as a third element. */
const positionSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([x, y]): Position => [x, y]);
const polygonSchema = z.array(z.array(positionSchema));

/** Accepts a FeatureCollection, a single Feature or a bare geometry. */
export function extractFeatures(document: unknown): {
  features: SourceFeature[];
  crsName: string | undefined;
} {
  const root = parseMember(documentSchema, document, 'The file is not GeoJSON');
  const candidates =
    root.type === 'FeatureCollection'
      ? root.features
      : [root.type === 'Feature' ? root : { geometry: root }];
  const features = parseMember(featuresSchema, candidates, 'The "features" member is invalid');
  return {
    features: features.map(({ properties, geometry }) => ({ properties, geometry })),
    crsName: root.crs
      ? (root.crs.properties.name ?? `${root.crs.type}:${root.crs.properties.code}`)
      : undefined,
  };
}

/** Returns every polygon of a geometry as its rings. Points and lines contribute none. */
export function extractPolygons(geometry: unknown): Position[][][] {
  if (geometry === null || geometry === undefined) return [];
  const { type, coordinates, geometries } = parseMember(
    geometrySchema,
    geometry,
    'The geometry is invalid',
  );
  const failure = 'The coordinates are invalid';
  switch (type) {
    case 'Polygon':
      return [parseMember(polygonSchema, coordinates, failure)];
    case 'MultiPolygon':
      return parseMember(z.array(polygonSchema), coordinates, failure);
    default:
      return geometries.flatMap(extractPolygons);
  }
}

function parseMember<Output>(schema: z.ZodType<Output>, value: unknown, failure: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = z.core.toDotPath(issue?.path ?? []);
  throw new OperatorError(`${failure}${path && ` at ${path}`}: ${issue?.message}.`);
}
