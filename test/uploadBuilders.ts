import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { POINT_INSIDE_SQUARE, PRUNUS, SQUARE } from './builders';

const SPECIES = { speciesId: PRUNUS.id, speciesName: null };

function buildMeasurementUpload(
  overrides: Partial<Schemas['MeasurementUpload']>,
): Schemas['MeasurementUpload'] {
  return {
    id: randomUUID(),
    takenAt: '2026-04-12T09:00:00.000Z',
    visitDate: '2026-04-12',
    alive: true,
    heightM: 0.42,
    diameterCm: 0.8,
    deathCause: null,
    photoKeys: [],
    ...overrides,
  };
}

export function buildTreeUpload(
  overrides: Partial<Schemas['PlantLocationUpload']> = {},
  measurementOverrides: Partial<Schemas['MeasurementUpload']> = {},
): Schemas['PlantLocationUpload'] {
  return {
    ...SPECIES,
    id: randomUUID(),
    point: POINT_INSIDE_SQUARE,
    accuracyM: 4,
    tag: 'A-101',
    measurements: [buildMeasurementUpload(measurementOverrides)],
    ...overrides,
  };
}

export function buildAreaUpload(
  overrides: Partial<Schemas['RegistrationUpload']> = {},
): Schemas['RegistrationUpload'] {
  return {
    id: randomUUID(),
    type: 'multiple',
    onSite: true,
    projectId: null,
    siteId: null,
    point: null,
    polygon: SQUARE,
    plantDate: '2026-04-12',
    createdAt: '2026-04-12T09:00:00.000Z',
    plantedSpecies: [{ ...SPECIES, treeCount: 1200 }],
    plantLocations: [buildTreeUpload()],
    fieldValues: [],
    ...overrides,
  };
}

export function buildRemeasurementUpload(
  plantLocationId: string,
  overrides: Partial<Schemas['MeasurementUpload']> = {},
): Schemas['RemeasurementUpload'] {
  const visit = { takenAt: '2026-06-01T09:00:00.000Z', visitDate: '2026-06-01' };
  return { ...buildMeasurementUpload({ ...visit, ...overrides }), plantLocationId };
}
