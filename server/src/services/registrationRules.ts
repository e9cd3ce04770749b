import turfArea from '@turf/area';
import turfPointInPolygon from '@turf/boolean-point-in-polygon';

import { isPointInRing } from '../../../common/containment.ts';
import { arePositionsEqual } from '../../../common/coordinates.ts';
import { findPolygonProblem } from '../../../common/polygonRules.ts';
import type { RegistrationContent } from '../db/registrationInsert.ts';
import { ApiError } from '../errors.ts';
import type { RegistrationUpload } from '../schemas/registrations.ts';
import { normalizeMeasurement } from './measurementRules.ts';

type SpeciesUpload = Pick<
  RegistrationUpload['plantedSpecies'][number],
  'speciesId' | 'speciesName'
>;
type SpeciesReference = Required<SpeciesUpload> & { speciesName: string | null };

function rejectField(field: string, requirement: string): never {
  throw new ApiError('invalid_request', `${field} ${requirement}.`, field);
}

function validateSingleTree(upload: RegistrationUpload): void {
  const [tree, ...otherTrees] = upload.plantLocations;
  if (!upload.point) rejectField('point', 'is required when type is single');
  if (upload.polygon) rejectField('polygon', 'must be null when type is single');
  if (upload.plantedSpecies.length > 0) {
    rejectField('plantedSpecies', 'must be empty when type is single');
  }
  if (!tree || otherTrees.length > 0) {
    rejectField('plantLocations', 'must have exactly one item when type is single');
  }
  if (!arePositionsEqual(tree.point, upload.point)) {
    rejectField('plantLocations.0.point', 'must equal point when type is single');
  }
}

function validatePlantedArea({ point, polygon, ...upload }: RegistrationUpload): void {
  if (!polygon) rejectField('polygon', 'is required when type is multiple');
  if (point) rejectField('point', 'must be null when type is multiple');
  if (upload.plantedSpecies.length === 0) {
    rejectField('plantedSpecies', 'must not be empty when type is multiple');
  }
  const problem = findPolygonProblem(turfArea, polygon);
  if (problem) {
    const message = `polygon is invalid: ${JSON.stringify(problem)}`;
    throw new ApiError('invalid_polygon', message, 'polygon');
  }
  const outsideIndex = upload.plantLocations.findIndex(
    (tree) => !isPointInRing(turfPointInPolygon, tree.point, polygon),
  );
  if (outsideIndex >= 0) {
    const field = `plantLocations.${outsideIndex}.point`;
    throw new ApiError('tree_outside_polygon', `${field} lies outside polygon.`, field);
  }
}

function validateUniqueIds({ plantLocations }: RegistrationUpload): void {
  const treeIds = new Set<string>();
  const measurementIds = new Set<string>();
  function addId(seenIds: Set<string>, id: string, field: string): void {
    if (seenIds.has(id)) rejectField(field, `repeats the ID ${id}`);
    seenIds.add(id);
  }
  plantLocations.forEach((tree, treeIndex) => {
    addId(treeIds, tree.id, `plantLocations.${treeIndex}.id`);
    tree.measurements.forEach(({ id }, index) =>
      addId(measurementIds, id, `plantLocations.${treeIndex}.measurements.${index}.id`),
    );
  });
}

function normalizeSpecies(species: SpeciesUpload, fieldPrefix: string): SpeciesReference {
  if (species.speciesId !== null) return { speciesId: species.speciesId, speciesName: null };
  if (!species.speciesName?.trim()) {
    rejectField(`${fieldPrefix}speciesName`, 'is required when speciesId is null');
  }
  return { speciesId: null, speciesName: species.speciesName };
}

/**
 * Applies the rules that need no database and returns the values to store. The result is hashed
 * to recognize a repeat, so its property order must stay stable.
 */
export function normalizeRegistration(upload: RegistrationUpload): RegistrationContent {
  if (upload.type === 'single') validateSingleTree(upload);
  else validatePlantedArea(upload);
  validateUniqueIds(upload);

  return {
    id: upload.id,
    type: upload.type,
    onSite: upload.onSite,
    projectId: upload.projectId ?? null,
    siteId: upload.siteId ?? null,
    polygon: upload.polygon ?? null,
    plantDate: upload.plantDate,
    createdAt: upload.createdAt,
    plantedSpecies: upload.plantedSpecies.map((species, index) => ({
      ...normalizeSpecies(species, `plantedSpecies.${index}.`),
      treeCount: species.treeCount,
    })),
    plantLocations: upload.plantLocations.map((tree, treeIndex) => ({
      id: tree.id,
      point: tree.point,
      accuracyM: tree.accuracyM ?? null,
      ...normalizeSpecies(tree, `plantLocations.${treeIndex}.`),
      tag: tree.tag ?? null,
      measurements: tree.measurements.map((measurement, index) =>
        normalizeMeasurement(measurement, `plantLocations.${treeIndex}.measurements.${index}.`),
      ),
    })),
    fieldValues: upload.fieldValues,
  };
}
