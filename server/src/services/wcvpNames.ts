import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';

import { normalizeSpeciesName } from '../../../common/speciesNames.ts';
import type { StagedName } from '../db/speciesImport.ts';
import { OperatorError } from '../errors.ts';
import { readWcvpBytes } from './wcvpArchive.ts';

const REQUIRED_COLUMNS = [
  'plant_name_id',
  'taxon_rank',
  'taxon_status',
  'family',
  'lifeform_description',
  'taxon_name',
  'accepted_plant_name_id',
  'parent_plant_name_id',
] as const;
type WcvpRow = Record<(typeof REQUIRED_COLUMNS)[number], string>;

/** The column and the value that keep a row out of the catalogue. */
export interface Exclusion {
  column: 'taxon_rank' | 'taxon_status';
  value: string;
}

/** An accepted variety has both: it is not imported, but leads its synonyms to its species. */
interface ParsedRow {
  name: StagedName | null;
  exclusion: Exclusion | null;
}

const ACCEPTED_STATUSES = ['accepted', 'artificial hybrid'];
const SYNONYM_STATUSES = ['synonym', 'orthographic'];
/** Also matches "subshrub". */
const WOODY_PATTERN = /tree|shrub|bamboo/i;
const MAX_ROW_LENGTH = 100_000;

/** Returns the header with `false` for each column that the import does not read. */
function selectColumns(header: string[]): (string | false)[] {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the "|"-delimited header on line 1 lacks ${missingColumns.join(', ')}`);
  }
  return names.map((name) => REQUIRED_COLUMNS.some((column) => column === name) && name);
}

function createStagedName(row: WcvpRow, kind: StagedName['kind'], rowNumber: number): StagedName {
  const searchName = normalizeSpeciesName(row.taxon_name);
  if (!searchName || !/^[\w-]+$/.test(row.plant_name_id)) {
    throw new Error(`row ${rowNumber} lacks a valid plant_name_id or taxon_name`);
  }
  if (Object.values(row).some((value) => value.includes('\uFFFD') || value.includes('\0'))) {
    throw new Error(`row ${rowNumber} is not UTF-8 text`);
  }
  return {
    wcvpId: row.plant_name_id,
    kind,
    scientificName: row.taxon_name,
    searchName,
    family: row.family || null,
    isWoody: WOODY_PATTERN.test(row.lifeform_description),
    targetId: kind === 'synonym' ? row.accepted_plant_name_id : row.parent_plant_name_id,
  };
}

function parseRow(row: WcvpRow, rowNumber: number): ParsedRow {
  const status = row.taxon_status.toLowerCase();
  const isAccepted = ACCEPTED_STATUSES.includes(status);
  if (row.taxon_rank.toLowerCase() !== 'species') {
    const name = isAccepted ? createStagedName(row, 'otherRank', rowNumber) : null;
    return { name, exclusion: { column: 'taxon_rank', value: row.taxon_rank } };
  }
  if (!isAccepted && !SYNONYM_STATUSES.includes(status)) {
    return { name: null, exclusion: { column: 'taxon_status', value: row.taxon_status } };
  }
  const kind = isAccepted ? 'accepted' : 'synonym';
  return { name: createStagedName(row, kind, rowNumber), exclusion: null };
}

/** Yields one value per data row. */
export async function* readWcvpNames(filePath: string): AsyncGenerator<ParsedRow> {
  const parser = parse({
    delimiter: '|',
    record_delimiter: ['\r\n', '\n', '\r'],
    // The format has no quoting, and some rows hold an unbalanced quotation mark.
    quote: false,
    bom: true,
    trim: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_LENGTH,
    columns: selectColumns,
  });
  try {
    let rowNumber = 0;
    // A failure of either stream destroys the parser, so the loop receives it.
    for await (const row of pipeline(readWcvpBytes(filePath), parser, () => undefined)) {
      rowNumber += 1;
      yield parseRow(row as WcvpRow, rowNumber);
    }
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`Cannot read ${filePath} as WCVP data: ${cause}\nNothing was changed.`);
  }
}
