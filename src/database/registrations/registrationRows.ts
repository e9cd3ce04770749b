import { calculateBounds, getBoundsCenter } from '@common/geometry.ts';
import { MIN_VERTEX_COUNT } from '@common/limits.ts';

import { calculateAreaM2 } from '@/domain/geometry';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import type { TableRow } from '../upsertRows';

const EMPTY_QUEUE_STATE = {
  attempt_count: 0,
  next_attempt_at: null,
  error_code: null,
  error_message: null,
  sent_payload: null,
};

/** The columns that are derived from the geometry. */
export function toGeometryColumns({
  point,
  polygon,
}: Pick<RegistrationRecord, 'point' | 'polygon'>): TableRow {
  const ring = polygon && polygon.length >= MIN_VERTEX_COUNT ? polygon : null;
  const positions = point ? [point] : ring;
  const bounds = positions && calculateBounds(positions);
  const center = bounds && getBoundsCenter(bounds);
  return {
    area_m2: ring && calculateAreaM2(ring),
    center_longitude: center && center[0],
    center_latitude: center && center[1],
    west: bounds && bounds.west,
    south: bounds && bounds.south,
    east: bounds && bounds.east,
    north: bounds && bounds.north,
  };
}

export function toRegistrationRow(record: RegistrationRecord): TableRow {
  return {
    id: record.id,
    owner_id: record.ownerId,
    author_id: record.authorId,
    type: record.type,
    on_site: record.onSite,
    project_id: record.projectId,
    site_id: record.siteId,
    plant_date: record.plantDate,
    status: record.status,
    keep_local: record.keepLocal,
    platform_id: record.platformId,
    created_at: record.createdAt,
    updated_at: record.updatedAt,
    point: record.point && JSON.stringify(record.point),
    polygon: record.polygon && JSON.stringify(record.polygon),
    ...EMPTY_QUEUE_STATE,
    ...toGeometryColumns(record),
  };
}

export function toPlantedSpeciesRows(record: RegistrationRecord): TableRow[] {
  return record.plantedSpecies.map((planted, position) => ({
    registration_id: record.id,
    position,
    species_id: planted.speciesId,
    species_name: planted.speciesName,
    tree_count: planted.treeCount,
  }));
}

export function toPlantLocationRows(record: RegistrationRecord): TableRow[] {
  return record.plantLocations.map((tree, position) => ({
    id: tree.id,
    registration_id: record.id,
    position,
    point: JSON.stringify(tree.point),
    accuracy_m: tree.accuracyM,
    species_id: tree.speciesId,
    species_name: tree.speciesName,
    tag: tree.tag,
    platform_id: tree.platformId,
  }));
}

export function toMeasurementRows(record: RegistrationRecord): TableRow[] {
  return record.plantLocations.flatMap((tree) =>
    tree.measurements.map((measurement) => ({
      id: measurement.id,
      registration_id: record.id,
      plant_location_id: tree.id,
      owner_id: null,
      taken_at: measurement.takenAt,
      visit_date: measurement.visitDate,
      alive: measurement.alive,
      height_m: measurement.heightM,
      diameter_cm: measurement.diameterCm,
      death_cause: measurement.deathCause,
      status: measurement.status,
      ...EMPTY_QUEUE_STATE,
    })),
  );
}

export function toFieldValueRows(record: RegistrationRecord): TableRow[] {
  return record.fieldValues.map((fieldValue, position) => ({
    registration_id: record.id,
    position,
    field_id: fieldValue.fieldId,
    key: fieldValue.key,
    label: fieldValue.label,
    type: fieldValue.type,
    value: fieldValue.value,
    is_private: fieldValue.isPrivate,
    is_required: fieldValue.isRequired,
  }));
}
