import Papa from 'papaparse';

import { createFeatures, FEATURE_COLLECTION } from '@common/export/features.ts';
import { createCsvTable, type CsvRow, type CsvTableName } from '@common/export/tables.ts';
import type { ExportRegistration, ExportSpecies } from '@common/export/types.ts';

import type { NamedSpecies, Registration } from './registration';

export const EXPORT_FORMATS = ['geojson', 'registrations', 'measurements'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Without it, spreadsheets misread accented letters. */
const BYTE_ORDER_MARK = '\ufeff';
export const CSV_MIME_TYPE = 'text/csv';

/** A file is `start`, then the records joined by `separator`, then `end`. */
export interface Serializer {
  fileNameEnding: string;
  mimeType: string;
  start: string;
  separator: string;
  end: string;
  serializeRecords: (registration: Registration) => string[];
}

function toExportSpecies(species: NamedSpecies): ExportSpecies {
  return {
    speciesId: species.speciesId,
    speciesName: species.scientificName ?? species.speciesName,
  };
}

function toExportRegistration(registration: Registration): ExportRegistration {
  return {
    ...registration,
    plantedSpecies: registration.plantedSpecies.map(({ species, treeCount }) => ({
      ...toExportSpecies(species),
      treeCount,
    })),
    plantLocations: registration.plantLocations.map((tree) => ({
      ...tree,
      ...toExportSpecies(tree.species),
    })),
  };
}

const GEOJSON_SERIALIZER: Serializer = {
  ...FEATURE_COLLECTION,
  fileNameEnding: '.geojson',
  mimeType: 'application/geo+json',
  serializeRecords: (registration) =>
    createFeatures(toExportRegistration(registration)).map((feature) => JSON.stringify(feature)),
};

function createCsvSerializer(tableName: CsvTableName, publicKeys: string[]): Serializer {
  const fields = publicKeys.map((key) => ({ key, isPrivate: false }));
  const table = createCsvTable(tableName, fields);
  const serializeRows = (rows: CsvRow[]) => (rows.length > 0 ? [`${Papa.unparse(rows)}\r\n`] : []);
  return {
    fileNameEnding: `-${tableName}.csv`,
    mimeType: CSV_MIME_TYPE,
    start: BYTE_ORDER_MARK + serializeRows([table.header]).join(''),
    separator: '',
    end: '',
    serializeRecords: (registration) =>
      serializeRows(table.createRows(toExportRegistration(registration))),
  };
}

/** `publicKeys` lists the form fields that get a CSV column. */
export function createSerializer(format: ExportFormat, publicKeys: string[]): Serializer {
  return format === 'geojson' ? GEOJSON_SERIALIZER : createCsvSerializer(format, publicKeys);
}
