import { removeDuplicateVertices } from '@common/geometry.ts';
import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import { isDiameterInRange, isHeightInRange } from '@common/measurementRules.ts';

import { isCalendarDate, isInstant } from './calendarDate';
import type { FlowStep } from './draft/flowSteps';
import { findAnswerError } from './form/formAnswers';
import type {
  FieldValue,
  Measurement,
  NamedSpecies,
  PlantLocation,
  Registration,
} from './registration';
import { isKnownSpecies } from './species/namedSpecies';

export interface IntegrityProblem {
  code:
    | 'unreadableGeometry'
    | 'tooFewVertices'
    | 'missingPlantDate'
    | 'missingTree'
    | 'missingPlantedSpecies'
    | 'unknownPlantedSpecies'
    | 'unknownSpecies'
    | 'missingSizes'
    | 'unreadableRemeasurement'
    | 'unreadableTreePosition'
    | 'missingRequiredValue'
    | 'emptyValue'
    | 'invalidValue'
    | 'unreadableTime'
    | 'missingPhoto';
  /** The step of the registration flow that repairs it. */
  step: FlowStep;
  treeId?: string;
  fieldLabel?: string;
  photoId?: string;
}

/** The server has accepted an uploaded record's species, which the cache may not hold yet. */
function isValidSpecies(registration: Registration, species: NamedSpecies): boolean {
  return (
    isKnownSpecies(species) || (registration.platformId !== null && species.speciesId !== null)
  );
}

function findSingleTreeProblems({ point, plantLocations }: Registration): IntegrityProblem[] {
  const problems: IntegrityProblem[] = [];
  const [tree] = plantLocations;
  if (!point || tree?.point === null) {
    // The position is stored twice. Saving restores one from the other, without a new GPS fix.
    problems.push({
      code: 'unreadableGeometry',
      step: (point ?? tree?.point) ? 'review' : 'point',
    });
  }
  if (plantLocations.length !== 1) problems.push({ code: 'missingTree', step: 'tree' });
  return problems;
}

function findAreaProblems(registration: Registration): IntegrityProblem[] {
  const { polygon, plantedSpecies } = registration;
  const problems: IntegrityProblem[] = [];
  if (!polygon) problems.push({ code: 'unreadableGeometry', step: 'polygon' });
  else if (removeDuplicateVertices(polygon).length < MIN_VERTEX_COUNT) {
    problems.push({ code: 'tooFewVertices', step: 'polygon' });
  }
  if (plantedSpecies.length === 0 || !plantedSpecies.every(({ treeCount }) => treeCount >= 1)) {
    problems.push({ code: 'missingPlantedSpecies', step: 'planted' });
  }
  if (!plantedSpecies.every(({ species }) => isValidSpecies(registration, species))) {
    problems.push({ code: 'unknownPlantedSpecies', step: 'planted' });
  }
  return problems;
}

export function getTreeStep({ type }: Registration): FlowStep {
  return type === 'single' ? 'tree' : 'samples';
}

function hasValidSizes({ alive, heightM, diameterCm }: Measurement): boolean {
  return !alive || (isHeightInRange(heightM ?? 0) && isDiameterInRange(diameterCm ?? 0));
}

function hasValidTime({ takenAt, visitDate }: Measurement): boolean {
  return isInstant(takenAt) && isCalendarDate(visitDate);
}

/** An unsent remeasurement is excluded: a download cannot repair it, and its row offers Delete. */
function isDamagedCopy(measurement: Measurement): boolean {
  return (
    measurement.status === 'uploaded' && !(hasValidSizes(measurement) && hasValidTime(measurement))
  );
}

function findTreeProblems(registration: Registration, tree: PlantLocation): IntegrityProblem[] {
  const location = { step: getTreeStep(registration), treeId: tree.id };
  const [initial] = tree.measurements;
  const hasSizes = initial?.status === 'initial' && hasValidSizes(initial);
  const problems: IntegrityProblem[] = [];
  if (!tree.point && registration.type === 'multiple') {
    problems.push({ ...location, code: 'unreadableTreePosition' });
  }
  if (!isValidSpecies(registration, tree.species)) {
    problems.push({ ...location, code: 'unknownSpecies' });
  }
  if (!hasSizes) problems.push({ ...location, code: 'missingSizes' });
  if (registration.platformId !== null && tree.measurements.some(isDamagedCopy)) {
    problems.push({ ...location, code: 'unreadableRemeasurement' });
  }
  return problems;
}

function findValueProblems(fieldValue: FieldValue): IntegrityProblem[] {
  const { type, label, value, isRequired } = fieldValue;
  const location = { step: 'form', fieldLabel: label } as const;
  if (value.trim() === '') {
    return [{ ...location, code: isRequired ? 'missingRequiredValue' : 'emptyValue' }];
  }
  const error = findAnswerError({ type, required: isRequired, options: [value] }, value);
  return error ? [{ ...location, code: 'invalidValue' }] : [];
}

function findDateProblems(registration: Registration): IntegrityProblem[] {
  const { type, plantDate, createdAt, plantLocations } = registration;
  const problems: IntegrityProblem[] = [];
  if (!isCalendarDate(plantDate)) {
    problems.push({ code: 'missingPlantDate', step: type === 'single' ? 'tree' : 'planted' });
  }
  const hasReadableTimes = plantLocations.every(
    ({ measurements: [initial] }) => initial?.status !== 'initial' || hasValidTime(initial),
  );
  if (!isInstant(createdAt) || !hasReadableTimes) {
    problems.push({ code: 'unreadableTime', step: 'review' });
  }
  return problems;
}

/** The problems that the stored values show. Missing photo files need the file system. */
export function findRecordProblems(registration: Registration): IntegrityProblem[] {
  return [
    ...(registration.type === 'single' ? findSingleTreeProblems : findAreaProblems)(registration),
    ...registration.plantLocations.flatMap((tree) => findTreeProblems(registration, tree)),
    // The server has accepted an uploaded record's answers, by its own rules.
    ...registration.fieldValues
      .flatMap(findValueProblems)
      .filter(({ code }) => code !== 'invalidValue' || registration.platformId === null),
    ...findDateProblems(registration),
  ];
}
