import { calculateBounds, getBoundsCenter } from '../geometry.ts';
import { roundHalfUp } from '../rounding.ts';
import type { Position } from '../types.ts';
import {
  MEASUREMENT_PROPERTIES,
  REGISTRATION_PROPERTIES,
  TREE_PROPERTIES,
  createFieldRecord,
  createMeasurementRecord,
  createRegistrationRecord,
  createTreeRecord,
  getFieldColumn,
} from './records.ts';
import type { ExportFieldValue, ExportRecord, ExportRegistration, ExportValue } from './types.ts';

export type CsvRow = (string | number)[];
export type CsvTableName = keyof typeof TABLE_DEFINITIONS;

export interface CsvTable {
  header: string[];
  createRows(registration: ExportRegistration): CsvRow[];
}

const COORDINATE_DECIMALS = 7;
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

function createPositionRecord(position: Position | null): ExportRecord {
  return {
    latitude: position && roundHalfUp(position[1], COORDINATE_DECIMALS),
    longitude: position && roundHalfUp(position[0], COORDINATE_DECIMALS),
  };
}

/** A planted area is located by the center of its bounding box. */
function listRegistrationRecords(registration: ExportRegistration): ExportRecord[] {
  const { point, polygon } = registration;
  const position = polygon?.length ? getBoundsCenter(calculateBounds(polygon)) : point;
  return [{ ...createRegistrationRecord(registration), ...createPositionRecord(position) }];
}

function listMeasurementRecords(registration: ExportRegistration): ExportRecord[] {
  return registration.plantLocations.flatMap((tree) =>
    tree.measurements.map((measurement, index) => ({
      registrationId: registration.id,
      platformId: registration.platformId,
      project: registration.projectName,
      site: registration.siteName,
      plantDate: registration.plantDate,
      ...createTreeRecord(tree),
      ...createPositionRecord(tree.point),
      measurementNumber: index + 1,
      ...createMeasurementRecord(measurement),
    })),
  );
}

const TABLE_DEFINITIONS = {
  registrations: {
    columns: [...REGISTRATION_PROPERTIES, 'latitude', 'longitude'],
    listRecords: listRegistrationRecords,
  },
  measurements: {
    columns: [
      ...['registrationId', 'platformId', 'project', 'site', 'plantDate'],
      ...TREE_PROPERTIES,
      ...['latitude', 'longitude', 'measurementNumber'],
      ...MEASUREMENT_PROPERTIES,
    ],
    listRecords: listMeasurementRecords,
  },
};

/** A spreadsheet runs text that starts like a formula; a leading apostrophe keeps it text. */
function createCell(value: ExportValue | undefined): string | number {
  if (typeof value === 'number') return value;
  const text = String(value ?? '');
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/**
 * The cells of a CSV file, still to be quoted. `fields` lists the form fields that get a column:
 * a private value is written only when its key is listed with `isPrivate`.
 */
export function createCsvTable(
  tableName: CsvTableName,
  fields: Pick<ExportFieldValue, 'key' | 'isPrivate'>[],
): CsvTable {
  const { columns, listRecords } = TABLE_DEFINITIONS[tableName];
  const fieldColumns = [...new Set(fields.map(getFieldColumn))].sort();
  return {
    header: [...columns, ...fieldColumns],
    createRows(registration) {
      const fieldRecord = createFieldRecord(registration.fieldValues);
      const fieldCells = fieldColumns.map((column) => createCell(fieldRecord[column]));
      return listRecords(registration).map((record) => [
        ...columns.map((column) => createCell(record[column])),
        ...fieldCells,
      ]);
    },
  };
}
