import { SQUARE_METERS_PER_HECTARE } from '../geometry.ts';
import { calculateMeanHeightM } from '../growth.ts';
import { DIAMETER_DECIMALS, HEIGHT_DECIMALS, roundHalfUp } from '../rounding.ts';
import { calculateSurvival, countSurvivors } from '../survival.ts';
import type {
  ExportFieldValue,
  ExportMeasurement,
  ExportRecord,
  ExportRegistration,
  ExportTree,
  ExportValue,
} from './types.ts';

const HECTARE_DECIMALS = 4;
const DECIMAL_PATTERN = /^[+-]?(?!0\d)(\d+\.?\d*|\.\d+)$/;
const MAX_EXACT_DIGIT_COUNT = 15;

export const REGISTRATION_PROPERTIES = [
  'id',
  'platformId',
  'type',
  'status',
  'onSite',
  'project',
  'site',
  'plantDate',
  'createdAt',
  'species',
  'treeCount',
  'areaHa',
  'measuredTreeCount',
  'remeasuredTreeCount',
  'aliveTreeCount',
  'survivalPercent',
  'meanHeightM',
] as const;

export const TREE_PROPERTIES = [
  'treeId',
  'treePlatformId',
  'tag',
  'species',
  'speciesId',
  'accuracyM',
] as const;

export const MEASUREMENT_PROPERTIES = [
  'visitDate',
  'takenAt',
  'alive',
  'heightM',
  'diameterCm',
  'deathCause',
] as const;

type RecordOf<Names extends readonly string[]> = Record<Names[number], ExportValue>;

function roundNullable(value: number | null, decimals: number): number | null {
  return value === null ? null : roundHalfUp(value, decimals);
}

function describeSpecies({ type, plantedSpecies, plantLocations }: ExportRegistration): string {
  if (type === 'single') return plantLocations[0]?.speciesName ?? '';
  return plantedSpecies
    .map(({ speciesId, speciesName, treeCount }) => `${speciesName ?? speciesId} (${treeCount})`)
    .join('; ');
}

export function createRegistrationRecord(
  registration: ExportRegistration,
): RecordOf<typeof REGISTRATION_PROPERTIES> {
  const { areaM2, treeCount, plantLocations } = registration;
  const counts = countSurvivors(treeCount, plantLocations);
  const survival = calculateSurvival([counts]);
  return {
    id: registration.id,
    platformId: registration.platformId,
    type: registration.type,
    status: registration.status,
    onSite: registration.onSite,
    project: registration.projectName,
    site: registration.siteName,
    plantDate: registration.plantDate,
    createdAt: registration.createdAt,
    species: describeSpecies(registration),
    treeCount,
    areaHa: areaM2 ? roundHalfUp(areaM2 / SQUARE_METERS_PER_HECTARE, HECTARE_DECIMALS) : null,
    measuredTreeCount: plantLocations.length,
    remeasuredTreeCount: counts.remeasuredCount,
    aliveTreeCount: survival && survival.aliveCount,
    survivalPercent: survival && roundHalfUp(survival.rate * 100, 1),
    meanHeightM: roundNullable(calculateMeanHeightM(plantLocations), HEIGHT_DECIMALS),
  };
}

export function createTreeRecord(tree: ExportTree): RecordOf<typeof TREE_PROPERTIES> {
  return {
    treeId: tree.id,
    treePlatformId: tree.platformId,
    tag: tree.tag,
    species: tree.speciesName,
    speciesId: tree.speciesId,
    accuracyM: roundNullable(tree.accuracyM, 1),
  };
}

export function createMeasurementRecord(
  measurement: ExportMeasurement,
): RecordOf<typeof MEASUREMENT_PROPERTIES> {
  const { alive, heightM, diameterCm } = measurement;
  return {
    visitDate: measurement.visitDate,
    takenAt: measurement.takenAt,
    alive,
    heightM: alive ? roundNullable(heightM, HEIGHT_DECIMALS) : null,
    diameterCm: alive ? roundNullable(diameterCm, DIAMETER_DECIMALS) : null,
    deathCause: measurement.deathCause,
  };
}

/** The prefix keeps a key such as `id` or `status` from overwriting a built-in property. */
export function getFieldColumn(field: Pick<ExportFieldValue, 'key' | 'isPrivate'>): string {
  return `${field.isPrivate ? 'private_' : ''}field_${field.key}`;
}

/** False for text that a number would alter: a code with leading zeros, or over 15 digits. */
function isExactNumber(text: string): boolean {
  return DECIMAL_PATTERN.test(text) && text.replace(/\D/g, '').length <= MAX_EXACT_DIGIT_COUNT;
}

/** Values that share a key, which a replaced form field can cause, are joined. */
export function createFieldRecord(fieldValues: ExportFieldValue[]): ExportRecord {
  const record: ExportRecord = {};
  for (const fieldValue of fieldValues) {
    const { type, value } = fieldValue;
    const column = getFieldColumn(fieldValue);
    const isNumber = type === 'number' && isExactNumber(value);
    if (column in record) record[column] = `${record[column]}; ${value}`;
    else record[column] = isNumber ? Number(value) : value;
  }
  return record;
}
