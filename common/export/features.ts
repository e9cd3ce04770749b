import { MIN_VERTEX_COUNT } from '../limits.ts';
import { findLatestMeasurement } from '../treeState.ts';
import type { Boundary, Position } from '../types.ts';
import { createPolygonGeometry } from './polygonGeometry.ts';
import {
  MEASUREMENT_PROPERTIES,
  createFieldRecord,
  createMeasurementRecord,
  createRegistrationRecord,
  createTreeRecord,
} from './records.ts';
import type { ExportRecord, ExportRegistration, ExportTree } from './types.ts';

export interface ExportFeature {
  type: 'Feature';
  id: string;
  /** Null when the stored geometry is unreadable. */
  geometry: Boundary | { type: 'Point'; coordinates: Position } | null;
  properties: ExportRecord;
}

/** A file is the start, the features' JSON joined by the separator, and the end. */
export const FEATURE_COLLECTION = {
  start: '{"type":"FeatureCollection","features":[\n',
  separator: ',\n',
  end: '\n]}\n',
} as const;

function createPointGeometry(point: Position | null): ExportFeature['geometry'] {
  return point && { type: 'Point', coordinates: point };
}

/** Cached, because a property name built at run time is hashed again on every assignment. */
const historyNames: string[][] = [];

function getHistoryNames(measurementIndex: number): string[] {
  return (historyNames[measurementIndex] ??= MEASUREMENT_PROPERTIES.map(
    (name) => `${name}_${measurementIndex + 1}`,
  ));
}

/** Adds the latest state, then the history as `heightM_1`, `heightM_2` and so on. */
function addTreeProperties(properties: ExportRecord, tree: ExportTree): void {
  const latest = findLatestMeasurement(tree);
  Object.assign(properties, createTreeRecord(tree), latest && createMeasurementRecord(latest));
  properties.measurementCount = tree.measurements.length;
  tree.measurements.forEach((measurement, measurementIndex) => {
    const record = createMeasurementRecord(measurement);
    const names = getHistoryNames(measurementIndex);
    MEASUREMENT_PROPERTIES.forEach((name, nameIndex) => {
      properties[names[nameIndex]!] = record[name];
    });
  });
}

/** One point for a single tree; or a polygon and a point for each sample tree. No private value. */
export function createFeatures(registration: ExportRegistration): ExportFeature[] {
  const { id, polygon, plantLocations, fieldValues } = registration;
  const record = createRegistrationRecord(registration);
  const fields = createFieldRecord(fieldValues.filter(({ isPrivate }) => isPrivate === false));

  if (registration.type === 'single') {
    const [tree] = plantLocations;
    const properties = { kind: 'single_tree', ...record, ...fields };
    if (tree) addTreeProperties(properties, tree);
    return [{ type: 'Feature', id, geometry: createPointGeometry(registration.point), properties }];
  }

  const area: ExportFeature = {
    type: 'Feature',
    id,
    geometry: polygon && polygon.length >= MIN_VERTEX_COUNT ? createPolygonGeometry(polygon) : null,
    properties: { kind: 'planted_area', ...record, ...fields },
  };
  // Counts and the area stay on the polygon, so that summing a column counts nothing twice.
  const { platformId, type, status, onSite, project, site, plantDate, createdAt } = record;
  const inherited = { platformId, type, status, onSite, project, site, plantDate, createdAt };
  const sampleTrees = plantLocations.map((tree): ExportFeature => {
    const properties = {
      kind: 'sample_tree',
      id: tree.id,
      registrationId: id,
      ...inherited,
      ...fields,
    };
    addTreeProperties(properties, tree);
    return { type: 'Feature', id: tree.id, geometry: createPointGeometry(tree.point), properties };
  });
  return [area, ...sampleTrees];
}
