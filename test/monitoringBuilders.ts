import type { DeathCause } from '@common/types.ts';

import type { MeasurementRecord, PlantLocationRecord } from '@/domain/registrationRecord';

import { buildMeasurement, buildPlantLocation } from './builders';

/** `state` is the height in meters of a living tree, or the cause of death. */
export function buildRemeasurement(
  visitDate: string,
  state: number | DeathCause,
  overrides: Partial<MeasurementRecord> = {},
): MeasurementRecord {
  const condition =
    typeof state === 'number'
      ? { heightM: state, diameterCm: Math.round(state * 17) / 10 }
      : { alive: false, heightM: null, diameterCm: null, deathCause: state };
  return buildMeasurement({
    takenAt: `${visitDate}T09:00:00.000Z`,
    visitDate,
    status: 'uploaded',
    ...condition,
    ...overrides,
  });
}

/** A tree that was 0.42 m tall on 2026-04-12. */
export function buildRemeasuredTree(
  remeasurements: MeasurementRecord[],
  overrides: Partial<PlantLocationRecord> = {},
): PlantLocationRecord {
  return buildPlantLocation({
    measurements: [buildMeasurement(), ...remeasurements],
    ...overrides,
  });
}
