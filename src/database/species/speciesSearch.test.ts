import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';

import { ACACIA_SYNONYM, buildSpecies, seedCatalogue } from '../../../test/speciesBuilders';
import { createTestContext } from '../../../test/support/testContext';
import type { Database } from '../database';
import { searchSpecies } from './speciesSearch';

const INCLUDED_CATALOGUE_PATH = path.join(__dirname, '../../../server/data/catalogue.tsv');

let database: Database;

async function searchNames(query: string): Promise<string[]> {
  return (await searchSpecies(database, query)).map(({ species }) => species.scientificName);
}

describe('on the included catalogue', () => {
  beforeAll(async () => {
    ({ database } = await createTestContext());
    const [, ...lines] = readFileSync(INCLUDED_CATALOGUE_PATH, 'utf8').trim().split(/\r?\n/);
    const items = lines.map((line) => {
      const [id, name = '', , commonNames] = line.split('\t');
      return buildSpecies(name, { id, commonNames: commonNames ? commonNames.split('|') : [] });
    });
    await seedCatalogue(database, items);
  });

  it.each([
    ['pru afr', 'Prunus africana'],
    ['PRUNUS  africana ', 'Prunus africana'],
    ['africana prunus', 'Prunus africana'],
    ['neem', 'Azadirachta indica'],
    ['mango', 'Mangifera indica'],
    ['Grevilea robusta', 'Grevillea robusta'],
    ['grevilea rob', 'Grevillea robusta'],
    ['Grevillearobusta', 'Grevillea robusta'],
    ['Eucaliptus globulos', 'Eucalyptus globulus'],
    ['Acer rubrum L.', 'Acer rubrum'],
    ['Prunus africana (Hook.f.) Kalkman', 'Prunus africana'],
    ['uva-ursi', 'Arctostaphylos uva-ursi'],
  ])('ranks the match for "%s" first', async (query, expectedName) => {
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  it('ranks Prunus africana among the first for an abbreviated genus', async () => {
    expect((await searchNames('p. africana')).slice(0, 3)).toContain('Prunus africana');
  });

  it('reports the common name that matched', async () => {
    expect(await searchSpecies(database, 'margosa')).toMatchObject([{ commonName: 'margosa' }]);
  });

  it('marks the matches of a misspelling as similar', async () => {
    expect(await searchSpecies(database, 'Grevilea robusta')).toMatchObject([{ isSimilar: true }]);
  });

  it('finds nothing for a wildcard', async () => {
    expect(await searchNames('%')).toEqual([]);
  });

  it('returns at most 25 matches and never throws for any text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        async (query) => (await searchNames(query)).length <= 25,
      ),
      { seed: 1, examples: [["d'a"], ['a'], ['[a*']] },
    );
  });
});

describe('with synonyms', () => {
  beforeEach(async () => {
    ({ database } = await createTestContext());
  });

  it('returns the accepted species and names the synonym', async () => {
    await seedCatalogue(database);

    expect(await searchSpecies(database, 'Acacia senegal')).toMatchObject([
      { species: { scientificName: 'Senegalia senegal' }, synonym: ACACIA_SYNONYM },
    ]);
  });

  it('returns one match when a species and its synonym both match', async () => {
    await seedCatalogue(database);

    expect(await searchNames('senegal')).toEqual(['Senegalia senegal']);
  });

  it('returns the synonym itself while its accepted species is not cached', async () => {
    await seedCatalogue(database, [ACACIA_SYNONYM]);

    expect(await searchNames('Acacia senegal')).toEqual(['Acacia senegal']);
  });
});
