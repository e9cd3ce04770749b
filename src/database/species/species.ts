import type { CatalogueSpecies } from '@/domain/species/species';
import { rotateWords, splitIntoWords } from '@/domain/species/speciesQuery';

import type { Transaction } from '../database';

type SpeciesTerm = [isFirstWord: number, term: string, speciesId: string];

function listTerms({ id, scientificName, commonNames = [] }: CatalogueSpecies): SpeciesTerm[] {
  return [scientificName, ...commonNames].flatMap((name) =>
    splitIntoWords(name).map((_word, index, words): SpeciesTerm => [
      Number(index === 0),
      rotateWords(words, index).join(' '),
      id,
    ]),
  );
}

/** Upserts catalogue rows and indexes their names. Writing the same rows again changes nothing. */
export async function writeSpecies(
  transaction: Transaction,
  items: CatalogueSpecies[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO species (id, scientific_name, rank, source, family, common_names, accepted_id)
     SELECT value ->> 'id', value ->> 'scientificName', value ->> 'rank', value ->> 'source',
       value ->> 'family', coalesce(value ->> 'commonNames', '[]'), value ->> 'acceptedId'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       scientific_name = excluded.scientific_name, rank = excluded.rank, source = excluded.source,
       family = excluded.family, common_names = excluded.common_names,
       accepted_id = excluded.accepted_id`,
    [JSON.stringify(items)],
  );
  // The term of a name that was removed can stay: ranking discards a row whose names do not match.
  await transaction.runStatement(
    `INSERT OR IGNORE INTO species_terms (is_first_word, term, species_id)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(items.flatMap(listTerms))],
  );
}
