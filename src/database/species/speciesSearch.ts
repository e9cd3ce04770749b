import type { SqlValue } from '@/device/types';
import {
  MAX_SPECIES_MATCH_COUNT,
  type CatalogueSpecies,
  type SpeciesCandidate,
  type SpeciesMatch,
} from '@/domain/species/species';
import { listSingleEdits, rotateWords, splitIntoWords } from '@/domain/species/speciesQuery';
import { rankBySpelling, rankByWordStarts } from '@/domain/species/speciesRanking';

import type { Reader } from '../database';
import { buildPrefixCondition } from '../prefixCondition';

const MAX_SIMILAR_CANDIDATE_COUNT = 100;
const MISSPELLING_LENGTH_RANGE = { min: 4, max: 60 };
const WORD_STEM_LENGTH = 3;
const BINOMIAL_WORD_COUNT = 2;

/** json_patch drops the members whose value is null. */
function formatSpeciesJson(table: string): string {
  return `json_patch('{}', json_object(
    'id', ${table}.id, 'scientificName', ${table}.scientific_name, 'rank', ${table}.rank,
    'source', ${table}.source, 'family', ${table}.family, 'acceptedId', ${table}.accepted_id,
    'commonNames', json(${table}.common_names)))`;
}

/** Returns the rows as one JSON value, which crosses the bridge faster than separate columns. */
async function readCandidates(
  reader: Reader,
  selectSpeciesIds: string,
  parameters: SqlValue[],
): Promise<SpeciesCandidate[]> {
  const row = await reader.selectFirstRow<{ pairs: string }>(
    `SELECT json_group_array(json_array(
       ${formatSpeciesJson('found')}, ${formatSpeciesJson('accepted')})) AS pairs
     FROM species AS found LEFT JOIN species AS accepted ON accepted.id = found.accepted_id
     WHERE found.id IN (${selectSpeciesIds})`,
    parameters,
  );
  const pairs: [CatalogueSpecies, CatalogueSpecies][] = JSON.parse(row?.pairs ?? '[]');
  // A synonym stands for itself until its accepted species has been downloaded.
  return pairs.map(([found, accepted]) => ({ found, accepted: accepted.id ? accepted : found }));
}

/** Scans the index range of the longest word, which is the most selective, and filters the rest. */
function findByWordStarts(reader: Reader, words: string[], limit: number) {
  const lengths = words.map(({ length }) => length);
  const rotatedWords = rotateWords(words, lengths.indexOf(Math.max(...lengths)));
  const selectRange = (isFirstWord: number) => `SELECT * FROM (
    SELECT species_id FROM species_terms
    WHERE is_first_word = ${isFirstWord} AND ${buildPrefixCondition('term', '?1')}
      AND +term GLOB ?2
    LIMIT ${limit})`;
  return readCandidates(reader, `${selectRange(1)} UNION ALL ${selectRange(0)}`, [
    rotatedWords[0] ?? '',
    `${rotatedWords.join('* ')}*`,
  ]);
}

/** One index seek per single edit of the query; the edits also match as prefixes. */
function findBySingleEdit(reader: Reader, words: string[]) {
  return readCandidates(
    reader,
    `SELECT species_id FROM json_each(?1) AS edit CROSS JOIN species_terms
     WHERE is_first_word IN (1, ?2) AND ${buildPrefixCondition('term', 'edit.value')}
     LIMIT ${MAX_SIMILAR_CANDIDATE_COUNT}`,
    // A query of several words is taken to begin with the name's first word.
    [JSON.stringify(listSingleEdits(words.join(' '))), Number(words.length > 1)],
  );
}

async function searchMisspelling(reader: Reader, words: string[]): Promise<SpeciesMatch[]> {
  const { length } = words.join(' ');
  if (length < MISSPELLING_LENGTH_RANGE.min || length > MISSPELLING_LENGTH_RANGE.max) return [];

  const matches = rankBySpelling(words, await findBySingleEdit(reader, words));
  if (matches.length > 0 || words.length === 1) return matches;

  // With several errors, the first letters of each word are usually still right.
  const stems = words.map((word) => word.slice(0, WORD_STEM_LENGTH));
  return rankBySpelling(words, await findByWordStarts(reader, stems, MAX_SIMILAR_CANDIDATE_COUNT));
}

/** Searches the cached catalogue by word starts, and by spelling when those match nothing. */
export async function searchSpecies(reader: Reader, query: string): Promise<SpeciesMatch[]> {
  const words = splitIntoWords(query);
  if (words.length === 0) return [];
  const candidates = await findByWordStarts(reader, words, MAX_SPECIES_MATCH_COUNT);
  const exactMatches = rankByWordStarts(words, candidates);
  const matches = exactMatches.length > 0 ? exactMatches : await searchMisspelling(reader, words);
  // A name copied from a label often ends with its author or variety, which the catalogue omits.
  if (matches.length === 0 && words.length > BINOMIAL_WORD_COUNT) {
    return searchSpecies(reader, words.slice(0, BINOMIAL_WORD_COUNT).join(' '));
  }
  return matches.slice(0, MAX_SPECIES_MATCH_COUNT);
}
