import type { Database } from '@/database/database';
import { writeSpecies } from '@/database/species/species';
import { insertUserSpecies, updateUserSpeciesNames } from '@/database/species/userSpecies';
import type { CatalogueSpecies } from '@/domain/species/species';

import { buildUuid, GREVILLEA, PRUNUS } from './builders';

export function buildSpecies(
  scientificName: string,
  overrides: Partial<CatalogueSpecies> = {},
): CatalogueSpecies {
  return { id: scientificName, scientificName, rank: 'species', source: 'ncbi', ...overrides };
}

export const SENEGALIA = buildSpecies('Senegalia senegal', { family: 'Fabaceae' });
export const ACACIA_SYNONYM = buildSpecies('Acacia senegal', { acceptedId: SENEGALIA.id });

export const SMALL_CATALOGUE = [
  PRUNUS,
  GREVILLEA,
  SENEGALIA,
  ACACIA_SYNONYM,
  buildSpecies('Prunus americana', { family: 'Rosaceae', commonNames: ['American plum'] }),
  buildSpecies('Prunus armeniaca', { family: 'Rosaceae', commonNames: ['apricot'] }),
  buildSpecies('Prunus avium', { family: 'Rosaceae', commonNames: ['sweet cherry'] }),
  buildSpecies('Azadirachta indica', { family: 'Meliaceae', commonNames: ['margosa', 'neem'] }),
  buildSpecies('Buddleja neemda', { family: 'Scrophulariaceae' }),
  buildSpecies('Arctostaphylos uva-ursi', { family: 'Ericaceae' }),
];

export function seedCatalogue(database: Database, items = SMALL_CATALOGUE): Promise<void> {
  return database.runTransaction(['species'], (transaction) => writeSpecies(transaction, items));
}

/** Resolves to the entry's ID. */
export function seedUserSpecies(
  database: Database,
  speciesId: string,
  alias: string | null = null,
): Promise<string> {
  return database.runTransaction(['species'], async (transaction) => {
    const id = await insertUserSpecies(transaction, buildUuid(), { speciesId, speciesName: null });
    await updateUserSpeciesNames(transaction, { id, alias, speciesName: null });
    return id;
  });
}
