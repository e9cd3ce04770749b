import { MIN_VERTEX_COUNT } from '@common/limits.ts';

import { isKnownSpecies } from './namedSpecies';
import type { PlantLocation, Registration } from './registration';

export type IntegrityProblem =
  | { code: 'unreadableGeometry' | 'tooFewVertices' | 'missingTree' | 'missingPlantedSpecies' }
  | { code: 'unknownPlantedSpecies' }
  | { code: 'unknownSpecies' | 'missingSizes' | 'unreadableTreePosition'; treeId: string }
  | { code: 'emptyFieldValue'; fieldId: string }
  | { code: 'missingPhoto'; treeId: string; photoId: string };

function findGeometryProblems({ type, point, polygon }: Registration): IntegrityProblem[] {
  if (type === 'single') return point ? [] : [{ code: 'unreadableGeometry' }];
  if (!polygon) return [{ code: 'unreadableGeometry' }];
  return polygon.length < MIN_VERTEX_COUNT ? [{ code: 'tooFewVertices' }] : [];
}

function findPlantingProblems(registration: Registration): IntegrityProblem[] {
  const { type, plantLocations, plantedSpecies } = registration;
  if (type === 'single') return plantLocations.length === 1 ? [] : [{ code: 'missingTree' }];
  if (plantedSpecies.length === 0) return [{ code: 'missingPlantedSpecies' }];
  const areAllKnown = plantedSpecies.every((planted) => isKnownSpecies(planted.species));
  return areAllKnown ? [] : [{ code: 'unknownPlantedSpecies' }];
}

function findTreeProblems(tree: PlantLocation): IntegrityProblem[] {
  const [initial] = tree.measurements;
  const problems: IntegrityProblem[] = [];
  if (!tree.point) problems.push({ code: 'unreadableTreePosition', treeId: tree.id });
  if (!isKnownSpecies(tree.species)) problems.push({ code: 'unknownSpecies', treeId: tree.id });
  if (initial?.status !== 'initial' || !initial.heightM || !initial.diameterCm) {
    problems.push({ code: 'missingSizes', treeId: tree.id });
  }
  return problems;
}

/** The problems that the stored values show. Missing photo files need the file system. */
export function findRecordProblems(registration: Registration): IntegrityProblem[] {
  return [
    ...findGeometryProblems(registration),
    ...findPlantingProblems(registration),
    ...registration.plantLocations.flatMap(findTreeProblems),
    ...registration.fieldValues
      .filter((fieldValue) => fieldValue.value.trim() === '')
      .map(({ fieldId }) => ({ code: 'emptyFieldValue' as const, fieldId })),
  ];
}
