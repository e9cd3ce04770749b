import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import type { Position, Ring } from '../../../common/types.ts';
import type { MeasurementUpload } from '../../src/schemas/measurements.ts';
import type { RegistrationUpload } from '../../src/schemas/registrations.ts';

type TreeUpload = RegistrationUpload['plantLocations'][number];
type FieldValue = RegistrationUpload['fieldValues'][number];

/** `insertTestSpecies` stores both. */
export const PRUNUS_ID = 'ncbi-379279';
export const GREVILLEA_ID = 'ncbi-105748';

export const SQUARE: Ring = [
  [36.8, -1.3],
  [36.801, -1.3],
  [36.801, -1.299],
  [36.8, -1.299],
];
const POINT_IN_SQUARE: Position = [36.8005, -1.2995];

export function buildMeasurement(overrides: Partial<MeasurementUpload> = {}): MeasurementUpload {
  return {
    id: randomUUID(),
    takenAt: '2025-04-12T09:00:00.000Z',
    alive: true,
    heightM: 0.42,
    diameterCm: 0.8,
    ...overrides,
  };
}

/** A living tree, six months after `buildMeasurement`. With `alive: false` it has no sizes. */
export function buildRemeasurement(
  plantLocationId: string,
  overrides: Partial<MeasurementUpload> = {},
): MeasurementUpload & { plantLocationId: string } {
  const state: Partial<MeasurementUpload> =
    overrides.alive === false
      ? { heightM: null, diameterCm: null, deathCause: 'drought' }
      : { heightM: 0.9, diameterCm: 1.4 };
  const takenAt = '2025-10-12T09:00:00.000Z';
  return { ...buildMeasurement({ takenAt, ...state, ...overrides }), plantLocationId };
}

export function buildTree(overrides: Partial<TreeUpload> = {}): TreeUpload {
  return {
    id: randomUUID(),
    point: POINT_IN_SQUARE,
    speciesId: PRUNUS_ID,
    tag: 'A-101',
    measurements: [buildMeasurement()],
    ...overrides,
  };
}

export function buildTrees(count: number): TreeUpload[] {
  return Array.from({ length: count }, (_, index) => buildTree({ tag: `A-${101 + index}` }));
}

export function buildFieldValue(overrides: Partial<FieldValue> = {}): FieldValue {
  return {
    fieldId: randomUUID(),
    key: 'soil',
    label: 'Soil',
    type: 'text',
    value: 'clay',
    isPrivate: false,
    ...overrides,
  };
}

/** 1,200 trees in SQUARE, with one sample tree. */
export function buildPlantedArea(overrides: Partial<RegistrationUpload> = {}): RegistrationUpload {
  return {
    id: randomUUID(),
    type: 'multiple',
    onSite: true,
    projectId: null,
    siteId: null,
    point: null,
    polygon: SQUARE,
    plantDate: '2025-04-12',
    createdAt: '2025-04-12T09:00:00.000Z',
    plantedSpecies: [{ speciesId: PRUNUS_ID, treeCount: 1200 }],
    plantLocations: [buildTree()],
    fieldValues: [],
    ...overrides,
  };
}

export function buildSingleTree(overrides: Partial<RegistrationUpload> = {}): RegistrationUpload {
  return buildPlantedArea({
    type: 'single',
    point: POINT_IN_SQUARE,
    polygon: null,
    plantedSpecies: [],
    ...overrides,
  });
}

/** A single-color image. Finish it with a format, such as `.jpeg().toBuffer()`. */
export function buildImage(width = 64, height = 48): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}
