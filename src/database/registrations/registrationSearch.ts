import deburr from 'lodash/deburr';

import type { SqlValue } from '@/device/types';
import { splitIntoWords } from '@/domain/species/speciesQuery';

import type { Reader } from '../database';
import { buildPrefixCondition } from '../prefixCondition';
import { selectIds } from '../selectIds';

const PLATFORM_ID_PREFIX = 'RM-';
const ACCENTED_LETTERS = [...'àáâãäçèéêëìíîïĩñòóôõöùúûüũýÿ'];
/** From this many matches, testing rows in list order fills a page sooner than sorting them all. */
export const BROAD_MATCH_COUNT = 1000;

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export interface SearchCondition extends SqlCondition {
  /** True when `sql` tests each row, so that another condition or the order chooses the index. */
  isBroad: boolean;
}

// GLOB with a bound pattern uses no index, so each prefix is also given as a range.
const SEARCH_TERMS_SQL = `
  WITH search (tag_pattern, name_pattern, first_word, term_pattern, id_prefix)
    AS (VALUES (?, ?, ?, ?, ?)),
  found_species AS (
    SELECT species_id FROM search CROSS JOIN species_terms
    WHERE is_first_word IN (0, 1) AND ${buildPrefixCondition('term', 'first_word')}
      AND term GLOB term_pattern
    UNION
    SELECT species_id FROM search, visible_user_species WHERE alias GLOB name_pattern
  )`;

/** The tag comes last, because it scans an index, which enough earlier matches make unnecessary. */
const MATCH_RULES: [tableName: string, idColumn: string, condition: string][] = [
  ['registrations', 'id', buildPrefixCondition('platform_id', 'id_prefix')],
  ...['plant_locations', 'planted_species'].flatMap((tableName): typeof MATCH_RULES => [
    [tableName, 'registration_id', 'species_id IN found_species'],
    [tableName, 'registration_id', 'species_id IS NULL AND species_name GLOB name_pattern'],
  ]),
  [
    'plant_locations',
    'registration_id',
    // The range, which every text satisfies, makes SQLite scan the tag index instead of the table.
    "tag >= '' AND tag LIKE tag_pattern ESCAPE '\\'",
  ],
];

const FIRST_MATCHES_SQL = `${SEARCH_TERMS_SQL}
  SELECT count(*) AS matchCount, json_group_array(id) AS idsJson FROM (
    SELECT DISTINCT id FROM (${MATCH_RULES.map(
      ([tableName, idColumn, condition]) =>
        `SELECT ${idColumn} AS id FROM search CROSS JOIN ${tableName} WHERE ${condition}`,
    ).join(' UNION ALL ')})
    LIMIT ${BROAD_MATCH_COUNT}
  )`;

// The unary plus leaves the index on idColumn as the only one that SQLite can use.
const ROW_MATCHES_SQL = `EXISTS (${SEARCH_TERMS_SQL} ${MATCH_RULES.map(
  ([tableName, idColumn, condition]) =>
    `SELECT 1 FROM search CROSS JOIN ${tableName}
     WHERE ${idColumn} = visible_registrations.id AND +(${condition})`,
).join(' UNION ALL ')})`;

/** Accepts a registration's ID with or without its prefix, and a tree's ID such as RM-7K4Q2M-1. */
function toPlatformIdPrefix(text: string): string {
  // The suffix is removed only after a whole code, or the tag A-114 would match every RM-A… ID.
  const code = text
    .toUpperCase()
    .replace(/^RM-/, '')
    .replace(/^(\w{6})-\d*$/, '$1');
  return PLATFORM_ID_PREFIX + code;
}

/** A GLOB pattern that finds `text` in any case and with any accents. LIKE folds ASCII only. */
function buildNamePattern(text: string): string {
  const parts = [...text.toLowerCase()].map((character) => {
    if (character === character.toUpperCase()) return character.replace(/[*?[]/, '[$&]');
    const baseLetter = deburr(character);
    const accentedLetters = ACCENTED_LETTERS.filter((letter) => deburr(letter) === baseLetter);
    const letters = [character, baseLetter, ...accentedLetters].join('');
    return `[${letters}${letters.toUpperCase()}]`;
  });
  return `*${parts.join('')}*`;
}

function buildIdCondition(idsJson: string): SearchCondition {
  return { sql: 'id IN (SELECT value FROM json_each(?))', parameters: [idsJson], isBroad: false };
}

/**
 * A condition on `visible_registrations`. It matches any part of a tag, an alias or a typed species
 * name, the word starts of a catalogue name, and the start of a platform ID.
 */
export async function readSearchCondition(reader: Reader, text: string): Promise<SearchCondition> {
  const idPrefix = toPlatformIdPrefix(text);
  // A whole platform ID names one registration, which saves the scan of the tag index.
  const exactIds = await selectIds(
    reader,
    'SELECT id FROM visible_registrations WHERE platform_id = ?',
    [idPrefix],
  );
  if (exactIds.length > 0) return buildIdCondition(JSON.stringify(exactIds));

  const words = splitIntoWords(text);
  const parameters = [
    `%${text.replace(/[\\%_]/g, '\\$&')}%`,
    buildNamePattern(text),
    words[0] ?? null,
    `${words.join('* ')}*`,
    idPrefix,
  ];
  const matches = await reader.selectFirstRow<{ matchCount: number; idsJson: string }>(
    FIRST_MATCHES_SQL,
    parameters,
  );
  if (matches && matches.matchCount < BROAD_MATCH_COUNT) return buildIdCondition(matches.idsJson);
  return { sql: ROW_MATCHES_SQL, parameters, isBroad: true };
}
