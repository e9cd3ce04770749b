import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { normalizeSpeciesName } from '../../../common/speciesNames.ts';
import type { ServerContext } from '../context.ts';
import { runTransaction, type Transaction } from '../db/pool.ts';
import {
  addSpeciesToFeed,
  analyzeSpecies,
  countFeedRows,
  hasSpeciesFromSource,
  insertFeedSpecies,
  lockSpeciesFeed,
  selectFeedRows,
  selectIdsOutsideFeed,
  selectLastFeedPosition,
  selectSpeciesByWords,
  type NewSpecies,
} from '../db/species.ts';
import { ApiError } from '../errors.ts';
import { SERVER_DIRECTORY } from '../paths.ts';
import type { SpeciesPage } from '../schemas/species.ts';

const INCLUDED_CATALOGUE_PATH = path.join(SERVER_DIRECTORY, 'data', 'catalogue.tsv');
const INCLUDED_SOURCE = 'ncbi';
const PAGE_SIZE = 10_000;
const MAX_MATCH_COUNT = 25;
const MIN_INDEXED_WORD_LENGTH = 3;

function parseCatalogueLine(line: string): NewSpecies {
  const [id = '', scientificName = '', family, commonNames = ''] = line.split('\t');
  return {
    id,
    scientificName,
    searchName: normalizeSpeciesName(scientificName),
    source: INCLUDED_SOURCE,
    family: family || null,
    commonNames: commonNames.split('|').filter(Boolean),
    searchCommonNames: normalizeSpeciesName(commonNames),
  };
}

/** Does nothing when the database already holds the included catalogue. */
export async function loadIncludedCatalogue({ pool }: ServerContext): Promise<void> {
  if (await hasSpeciesFromSource(pool, INCLUDED_SOURCE)) return;
  const [, ...lines] = (await readFile(INCLUDED_CATALOGUE_PATH, 'utf8')).trim().split(/\r?\n/);
  await runTransaction(pool, async (transaction) => {
    await lockSpeciesFeed(transaction);
    await insertFeedSpecies(transaction, lines.map(parseCatalogueLine));
    await analyzeSpecies(transaction);
  });
}

/** Adds the species to the phones' feed, so that every phone can name the record that uses them. */
export async function markSpeciesReferenced(
  transaction: Transaction,
  speciesIds: string[],
): Promise<void> {
  // Nearly every species is in the feed already, and then uploads do not wait for each other.
  if ((await selectIdsOutsideFeed(transaction, speciesIds)).length === 0) return;
  await lockSpeciesFeed(transaction);
  await addSpeciesToFeed(transaction, await selectIdsOutsideFeed(transaction, speciesIds));
}

export async function readCataloguePage(
  { pool }: ServerContext,
  cursor?: string,
): Promise<SpeciesPage> {
  if (cursor && !/^\d{1,15}$/.test(cursor)) {
    throw new ApiError('invalid_cursor', 'cursor: not a value that this route returned', 'cursor');
  }
  // A cursor beyond the end predates a restored backup, so that phone starts again.
  const cursorPosition = Number(cursor ?? 0);
  const startPosition = cursorPosition > (await selectLastFeedPosition(pool)) ? 0 : cursorPosition;

  const rows = await selectFeedRows(pool, startPosition, PAGE_SIZE);
  const endPosition = rows.at(-1)?.position ?? startPosition;
  const remainingCount = await countFeedRows(pool, endPosition);
  return {
    items: rows.map(({ species }) => species),
    nextCursor: remainingCount > 0 ? String(endPosition) : null,
    resumeCursor: String(endPosition),
    remainingCount,
  };
}

export async function searchCatalogue(
  { pool }: ServerContext,
  query: string,
): Promise<SpeciesPage> {
  const words = normalizeSpeciesName(query).split(' ');
  const indexedWords = words.filter(({ length }) => length >= MIN_INDEXED_WORD_LENGTH);
  const items =
    indexedWords.length === 0
      ? []
      : await selectSpeciesByWords(pool, { words, indexedWords, limit: MAX_MATCH_COUNT });
  return { items, nextCursor: null, resumeCursor: '0', remainingCount: 0 };
}
