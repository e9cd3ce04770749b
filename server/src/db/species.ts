import type { Species } from '../schemas/species.ts';
import type { Queryable, Transaction } from './pool.ts';

/** The members that repeat from row to row are adjacent, which compresses best. */
const SPECIES_JSON = `json_strip_nulls(json_build_object(
  'commonNames', nullif(common_names, '{}'), 'acceptedId', accepted_id, 'id', id, 'rank', rank,
  'source', source, 'family', family, 'scientificName', scientific_name))`;

/** Marks a row inside a transaction until `assignFeedPositions` runs. It is never committed. */
export const UNASSIGNED_POSITION = 0;

export interface NewSpecies {
  id: string;
  scientificName: string;
  searchName: string;
  source: string;
  family: string | null;
  commonNames: string[];
  searchCommonNames: string;
}

/**
 * Call it before assigning feed positions. The lock is held until the commit, so positions become
 * visible in ascending order and no cursor can pass a row that commits later.
 */
export async function lockSpeciesFeed(transaction: Transaction): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('species_feed'))`);
}

/** Accepted species precede their synonyms. Name order makes the pages compress well. */
export async function assignFeedPositions(transaction: Transaction): Promise<number> {
  const { rowCount } = await transaction.query(
    `WITH assigned AS (
       SELECT id, nextval('species_feed_positions') AS position FROM species
       WHERE feed_position = ${UNASSIGNED_POSITION}
       ORDER BY accepted_id IS NOT NULL, search_name
     )
     UPDATE species SET feed_position = position FROM assigned WHERE assigned.id = species.id`,
  );
  return rowCount ?? 0;
}

export async function hasSpeciesFromSource(database: Queryable, source: string): Promise<boolean> {
  const { rows } = await database.query('SELECT FROM species WHERE source = $1 LIMIT 1', [source]);
  return rows.length > 0;
}

/** Adds the rows to the feed in their order, and skips an ID or a name that exists. */
export async function insertFeedSpecies(
  transaction: Transaction,
  rows: NewSpecies[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO species (id, scientific_name, search_name, source, family, common_names,
       search_common_names, feed_position)
     SELECT *, nextval('species_feed_positions') FROM json_to_recordset($1) AS row (
       id text, "scientificName" text, "searchName" text, source text, family text,
       "commonNames" text[], "searchCommonNames" text)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}

/** Without statistics, the first queries after a bulk write get slow plans. */
export async function analyzeSpecies(database: Queryable): Promise<void> {
  await database.query('ANALYZE species');
}

/** Of `speciesIds` and their accepted species, returns those that are not in the feed. */
export async function selectIdsOutsideFeed(
  database: Queryable,
  speciesIds: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM species
     WHERE feed_position IS NULL
       AND id = ANY ($1::text[] || ARRAY(SELECT accepted_id FROM species WHERE id = ANY ($1)))`,
    [speciesIds],
  );
  return rows.map(({ id }) => id);
}

export async function addSpeciesToFeed(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.query(
    `UPDATE species SET feed_position = nextval('species_feed_positions') WHERE id = ANY ($1)`,
    [ids],
  );
}

export async function selectLastFeedPosition(database: Queryable): Promise<number> {
  const { rows } = await database.query<{ position: number | null }>(
    'SELECT max(feed_position) AS position FROM species',
  );
  return rows[0]?.position ?? 0;
}

export async function selectFeedRows(
  database: Queryable,
  afterPosition: number,
  limit: number,
): Promise<{ position: number; species: Species }[]> {
  const { rows } = await database.query<{ position: number; species: Species }>(
    `SELECT feed_position AS position, ${SPECIES_JSON} AS species FROM species
     WHERE feed_position > $1 ORDER BY feed_position LIMIT $2`,
    [afterPosition, limit],
  );
  return rows;
}

export async function countFeedRows(database: Queryable, afterPosition: number): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    'SELECT count(*) FROM species WHERE feed_position > $1',
    [afterPosition],
  );
  return rows[0]?.count ?? 0;
}

/**
 * Selects the rows in which each of `words` starts a word, best first, then their accepted species.
 * `indexedWords` are the ones that are long enough to be worth an index scan.
 */
export async function selectSpeciesByWords(
  database: Queryable,
  { words, indexedWords, limit }: { words: string[]; indexedWords: string[]; limit: number },
): Promise<Species[]> {
  const { rows } = await database.query<{ species: Species }>(
    `WITH candidates AS MATERIALIZED (
       SELECT id, accepted_id, search_name, ' ' || search_name || ' ' || search_common_names || ' ' AS text
       FROM species
       WHERE to_tsvector('simple', search_name || ' ' || search_common_names) @@ to_tsquery('simple', $1)
     ), matches AS (
       SELECT id, accepted_id, row_number() OVER (
         ORDER BY text LIKE ALL ($3) DESC, search_name LIKE $4 DESC, accepted_id IS NOT NULL, search_name
       ) AS position
       FROM candidates WHERE text LIKE ALL ($2) ORDER BY position LIMIT $5
     )
     SELECT ${SPECIES_JSON} AS species
     FROM species LEFT JOIN (SELECT id, position FROM matches) AS positions USING (id)
     WHERE id = ANY (ARRAY(SELECT unnest(ARRAY[id, accepted_id]) FROM matches))
     ORDER BY position, search_name`,
    [
      indexedWords.map((word) => `'${word}':*`).join(' & '),
      words.map((word) => `% ${word}%`),
      words.map((word) => `% ${word} %`),
      `${words.join('% ')}%`,
      limit,
    ],
  );
  return rows.map(({ species }) => species);
}
