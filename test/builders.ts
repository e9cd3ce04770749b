import type { Position, Ring } from '@common/types.ts';

import type { Database } from '@/database/database';
import { writeRegistrations } from '@/database/registrations/writeRegistrations';
import { writeSpecies } from '@/database/species/species';
import type { FieldValue } from '@/domain/registration';
import type {
  MeasurementRecord,
  PlantLocationRecord,
  RegistrationRecord,
} from '@/domain/registrationRecord';

export const PRUNUS = {
  id: 'ncbi-379279',
  scientificName: 'Prunus africana',
  rank: 'species',
  source: 'ncbi',
  family: 'Rosaceae',
};
export const GREVILLEA = {
  id: 'ncbi-105748',
  scientificName: 'Grevillea robusta',
  rank: 'species',
  source: 'ncbi',
  family: 'Proteaceae',
};

/** About 111 m on each side, 1.23 ha. */
export const SQUARE: Ring = [
  [36.8, -1.3],
  [36.801, -1.3],
  [36.801, -1.299],
  [36.8, -1.299],
];
export const POINT_INSIDE_SQUARE: Position = [36.8005, -1.2995];

/** The prefix keeps these IDs apart from those that the fake device creates. */
let idCount = 0;
export function buildUuid(): string {
  idCount += 1;
  return `b0000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildMeasurement(overrides: Partial<MeasurementRecord> = {}): MeasurementRecord {
  return {
    id: buildUuid(),
    takenAt: '2026-04-12T09:00:00.000Z',
    visitDate: '2026-04-12',
    alive: true,
    heightM: 0.42,
    diameterCm: 0.8,
    deathCause: null,
    status: 'initial',
    ...overrides,
  };
}

export function buildPlantLocation(
  overrides: Partial<PlantLocationRecord> = {},
): PlantLocationRecord {
  return {
    id: buildUuid(),
    point: POINT_INSIDE_SQUARE,
    accuracyM: 4,
    speciesId: PRUNUS.id,
    speciesName: null,
    tag: null,
    platformId: null,
    measurements: [buildMeasurement()],
    ...overrides,
  };
}

export function buildFieldValue(overrides: Partial<FieldValue> = {}): FieldValue {
  return {
    fieldId: buildUuid(),
    key: 'soil',
    label: 'Soil',
    type: 'text',
    value: 'clay',
    isPrivate: false,
    isRequired: false,
    ...overrides,
  };
}

export function buildSingleRegistration(
  overrides: Partial<RegistrationRecord> = {},
): RegistrationRecord {
  const point = overrides.point ?? overrides.plantLocations?.[0]?.point ?? POINT_INSIDE_SQUARE;
  return {
    id: buildUuid(),
    ownerId: null,
    authorId: null,
    type: 'single',
    onSite: true,
    projectId: null,
    siteId: null,
    point,
    polygon: null,
    plantDate: '2026-04-12',
    status: 'local',
    keepLocal: false,
    platformId: null,
    createdAt: '2026-04-12T09:00:00.000Z',
    updatedAt: '2026-04-12T09:00:00.000Z',
    plantedSpecies: [],
    plantLocations: [buildPlantLocation({ point })],
    fieldValues: [],
    ...overrides,
  };
}

export function buildAreaRegistration(
  overrides: Partial<RegistrationRecord> = {},
): RegistrationRecord {
  return buildSingleRegistration({
    type: 'multiple',
    point: null,
    polygon: SQUARE,
    plantedSpecies: [{ speciesId: PRUNUS.id, speciesName: null, treeCount: 1200 }],
    plantLocations: [],
    ...overrides,
  });
}

/** Stores `records` together with the two species above. */
export function seedRegistrations(
  database: Database,
  records: RegistrationRecord[],
): Promise<void> {
  return database.runTransaction(['registrations', 'species'], async (transaction) => {
    await writeSpecies(transaction, [PRUNUS, GREVILLEA]);
    await writeRegistrations(transaction, records);
  });
}

/** A ring of `vertexCount` vertices, about 100 m in radius around POINT_INSIDE_SQUARE. */
export function buildCircle(vertexCount: number): Ring {
  const [longitude, latitude] = POINT_INSIDE_SQUARE;
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [longitude + 0.0009 * Math.cos(angle), latitude + 0.0009 * Math.sin(angle)];
  });
}

/** A square with its south-west corner at `corner`. */
export function buildSquare([west, south]: Position, sideDegrees: number): Ring {
  return [
    [west, south],
    [west + sideDegrees, south],
    [west + sideDegrees, south + sideDegrees],
    [west, south + sideDegrees],
  ];
}
