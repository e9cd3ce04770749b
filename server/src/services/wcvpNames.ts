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

function classifyRow(row: WcvpRow): StagedName['kind'] | null {
  const isSpecies = row.taxon_rank.toLowerCase() === 'species';
  const status = row.taxon_status.toLowerCase();
  if (ACCEPTED_STATUSES.includes(status)) return isSpecies ? 'accepted' : 'otherRank';
  return isSpecies && SYNONYM_STATUSES.includes(status) ? 'synonym' : null;
}

function convertRow(row: WcvpRow, rowNumber: number): StagedName | null {
  const kind = classifyRow(row);
  if (!kind) return null;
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

/** Yields one value per data row: the name, or null when the import does not use the row. */
export async function* readWcvpNames(filePath: string): AsyncGenerator<StagedName | null> {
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
      yield convertRow(row as WcvpRow, rowNumber);
    }
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`Cannot read ${filePath} as WCVP data: ${cause}\nNothing was changed.`);
  }
}
