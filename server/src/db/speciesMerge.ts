import type { Transaction } from './pool.ts';
import { analyzeSpecies, UNASSIGNED_POSITION } from './species.ts';

/** A changed row is sent again if phones cache it. */
const REQUEUE_IF_CACHED = `feed_position =
  CASE WHEN species.feed_position IS NOT NULL THEN ${UNASSIGNED_POSITION} END`;

/** WCVP keeps its ID when it corrects a spelling, so the plain ID can belong to the old name. */
const INSERT_NEW_NAMES = `
  INSERT INTO species (id, scientific_name, search_name, source, family, accepted_id, feed_position)
  SELECT
    'wcvp-' || wcvp_id || CASE WHEN old.id IS NULL THEN '' ELSE '-' || left(md5(name.search_name), 8) END,
    name.scientific_name, name.search_name, 'wcvp', name.family, accepted.id,
    CASE WHEN is_woody THEN ${UNASSIGNED_POSITION} END
  FROM resolved_names AS name
  LEFT JOIN species AS old ON old.id = 'wcvp-' || wcvp_id
  LEFT JOIN species AS accepted ON accepted.search_name = accepted_name
  WHERE (accepted_name IS NOT NULL) = $1
    AND NOT EXISTS (SELECT FROM species WHERE search_name = name.search_name)
  ORDER BY name.search_name`;

const UPDATE_EXISTING_NAMES = `
  UPDATE species SET family = name.family, accepted_id = accepted.id, ${REQUEUE_IF_CACHED}
  FROM resolved_names AS name
  LEFT JOIN species AS accepted ON accepted.search_name = accepted_name
  WHERE species.search_name = name.search_name
    AND (species.family, species.accepted_id) IS DISTINCT FROM (name.family, accepted.id)`;

const REDIRECT_OLD_SPELLINGS = `
  UPDATE species SET accepted_id = corrected.id, ${REQUEUE_IF_CACHED}
  FROM resolved_names AS name JOIN species AS corrected USING (search_name)
  WHERE species.id = 'wcvp-' || wcvp_id AND species.id <> corrected.id
    AND species.accepted_id IS NULL
    AND NOT EXISTS (SELECT FROM resolved_names WHERE search_name = species.search_name)`;

const SHORTEN_SYNONYM_CHAINS = `
  UPDATE species SET accepted_id = target.accepted_id, ${REQUEUE_IF_CACHED}
  FROM species AS target WHERE target.id = species.accepted_id AND target.accepted_id IS NOT NULL`;

/** WCVP has no common names, so a species takes those of the included name that it replaces. */
const INHERIT_COMMON_NAMES = `
  UPDATE species SET common_names = synonym.common_names,
    search_common_names = synonym.search_common_names, ${REQUEUE_IF_CACHED}
  FROM (
    SELECT DISTINCT ON (accepted_id) * FROM species
    WHERE accepted_id IS NOT NULL AND common_names <> '{}' ORDER BY accepted_id, search_name
  ) AS synonym
  WHERE species.id = synonym.accepted_id AND species.common_names = '{}'`;

/** Phones cache the woody species, and the accepted species of each synonym that they cache. */
const QUEUE_CACHED_SPECIES = `
  UPDATE species SET feed_position = ${UNASSIGNED_POSITION}
  WHERE feed_position IS NULL AND id IN (
    SELECT id FROM resolved_names JOIN species USING (search_name) WHERE is_woody
    UNION ALL
    SELECT accepted_id FROM species WHERE feed_position IS NOT NULL
  )`;

/** Merges `resolved_names` into `species` by name, and returns the number of rows added. */
export async function mergeResolvedNames(
  transaction: Transaction,
  reportProgress: (message: string) => void,
): Promise<number> {
  reportProgress('Adding species...');
  const addedSpecies = await transaction.query(INSERT_NEW_NAMES, [false]);
  reportProgress('Adding synonyms...');
  const addedSynonyms = await transaction.query(INSERT_NEW_NAMES, [true]);

  reportProgress('Updating existing names...');
  await analyzeSpecies(transaction);
  await transaction.query(UPDATE_EXISTING_NAMES);
  await transaction.query(REDIRECT_OLD_SPELLINGS);
  // A chain has up to three links: to an old spelling, to its correction, to the accepted species.
  await transaction.query(SHORTEN_SYNONYM_CHAINS);
  await transaction.query(SHORTEN_SYNONYM_CHAINS);
  await transaction.query(INHERIT_COMMON_NAMES);
  await transaction.query(QUEUE_CACHED_SPECIES);
  return (addedSpecies.rowCount ?? 0) + (addedSynonyms.rowCount ?? 0);
}
