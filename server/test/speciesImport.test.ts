import { beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '../src/db/pool.ts';
import { insertFeedSpecies } from '../src/db/species.ts';
import { markSpeciesReferenced, readCataloguePage } from '../src/services/catalogue.ts';
import { buildSingleTree, buildTree } from './support/builders.ts';
import { countRows, createMember } from './support/fixtures.ts';
import { uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';
import {
  buildAccepted,
  buildSynonym,
  buildZip,
  formatWcvpTable,
  importFile,
  importRows,
} from './support/wcvp.ts';

const server = await startTestServer();
const { context, request } = server;

const ACACIA = {
  id: 'ncbi-138043',
  scientificName: 'Acacia senegal',
  searchName: 'acacia senegal',
  source: 'ncbi',
  family: 'Fabaceae',
  commonNames: ['gum arabic'],
  searchCommonNames: 'gum arabic',
};
const SENEGALIA = buildAccepted(1, 'Senegalia senegal');
const ACACIA_SYNONYM = buildSynonym(2, 'Acacia senegal', 1);
const CROTON = buildAccepted(3, 'Croton megalocarpus');
const HERB = buildAccepted(4, 'Bellis perennis', { lifeform_description: 'perennial' });

let initialCursor: string;

beforeEach(async () => {
  await context.pool.query('TRUNCATE species, registrations CASCADE');
  await runTransaction(context.pool, (transaction) => insertFeedSpecies(transaction, [ACACIA]));
  initialCursor = (await readCataloguePage(context)).resumeCursor;
});

async function readChangedNames(cursor = initialCursor): Promise<string[]> {
  return (await readCataloguePage(context, cursor)).items.map((item) => item.scientificName);
}

async function readSpecies(name: string): Promise<Record<string, unknown> | undefined> {
  const sql = 'SELECT * FROM species WHERE scientific_name = $1';
  return (await context.pool.query(sql, [name])).rows[0];
}

describe('merging', () => {
  it('keeps the ID of a name that the catalogue already has', async () => {
    await importRows(context, [buildAccepted(9, 'Acacia senegal')]);

    expect(await readSpecies('Acacia senegal')).toMatchObject({ id: ACACIA.id, accepted_id: null });
  });

  it('turns an included name into a synonym of its accepted species', async () => {
    await importRows(context, [ACACIA_SYNONYM, SENEGALIA]);

    expect(await readSpecies('Acacia senegal')).toMatchObject({ accepted_id: 'wcvp-1' });
  });

  it('gives the accepted species the common names of the name that it replaces', async () => {
    await importRows(context, [SENEGALIA, ACACIA_SYNONYM]);

    expect(await readSpecies('Senegalia senegal')).toMatchObject({ common_names: ['gum arabic'] });
  });

  it('keeps a name selectable when it is both accepted and a synonym', async () => {
    await importRows(context, [SENEGALIA, ACACIA_SYNONYM, buildAccepted(9, 'Acacia senegal')]);

    expect(await readSpecies('Acacia senegal')).toMatchObject({ accepted_id: null });
  });

  it('ignores a synonym that refers to two species', async () => {
    const homonym = buildSynonym(9, 'Acacia senegal', 3);

    await importRows(context, [SENEGALIA, CROTON, ACACIA_SYNONYM, homonym]);

    expect(await readSpecies('Acacia senegal')).toMatchObject({ accepted_id: null });
  });

  it("refers a synonym of a variety to the variety's species", async () => {
    const overrides = { taxon_rank: 'Variety', parent_plant_name_id: '1' };
    const variety = buildAccepted(8, 'Senegalia senegal var. kerensis', overrides);

    await importRows(context, [SENEGALIA, variety, buildSynonym(9, 'Acacia senegal', 8)]);

    expect(await readSpecies('Acacia senegal')).toMatchObject({ accepted_id: 'wcvp-1' });
  });

  it('reverses a synonym when a later edition accepts it again', async () => {
    await importRows(context, [SENEGALIA, ACACIA_SYNONYM]);

    await importRows(context, [
      buildAccepted(2, 'Acacia senegal'),
      buildSynonym(1, 'Senegalia senegal', 2),
    ]);

    expect(await readSpecies('Acacia senegal')).toMatchObject({ accepted_id: null });
    expect(await readSpecies('Senegalia senegal')).toMatchObject({ accepted_id: ACACIA.id });
  });

  it('refers the old spelling and its synonyms to a corrected name', async () => {
    await importRows(context, [SENEGALIA, ACACIA_SYNONYM]);

    await importRows(context, [buildAccepted(1, 'Senegalia senegalis')]);

    const expected = { accepted_id: (await readSpecies('Senegalia senegalis'))?.id };
    expect(await readSpecies('Senegalia senegal')).toMatchObject(expected);
    expect(await readSpecies('Acacia senegal')).toMatchObject(expected);
  });

  it('changes nothing when the same file is imported again', async () => {
    const rows = [SENEGALIA, ACACIA_SYNONYM, CROTON, HERB];
    await importRows(context, rows);

    expect(await importRows(context, rows)).toMatchObject({ addedCount: 0, feedChangeCount: 0 });
  });

  it('accepts a registration of a name that has become a synonym', async () => {
    await importRows(context, [SENEGALIA, ACACIA_SYNONYM]);
    const upload = buildSingleTree({ plantLocations: [buildTree({ speciesId: ACACIA.id })] });

    const receipt = await uploadTestRegistration(await createMember(server), upload);

    expect(receipt.platformId).toEqual(expect.any(String));
  });

  it('returns a synonym with its accepted species from the search', async () => {
    await importRows(context, [CROTON, buildSynonym(9, 'Croton elliotianus', 3)]);

    const { body } = await request.get('/species').query({ q: 'cro elliot' }).expect(200);

    expect(body.items).toMatchObject([{ id: 'wcvp-9', acceptedId: 'wcvp-3' }, { id: 'wcvp-3' }]);
  });
});

describe('the summary', () => {
  it('counts each row under its outcome', async () => {
    const summary = await importRows(context, [
      SENEGALIA,
      ACACIA_SYNONYM,
      buildAccepted(5, SENEGALIA.taxon_name),
      buildSynonym(6, 'Acacia verek', 99),
      { ...CROTON, taxon_rank: 'Speceis' },
      { ...HERB, taxon_status: 'Unplaced' },
    ]);

    expect(summary).toMatchObject({
      rowCount: 6,
      speciesCount: 1,
      synonymCount: 1,
      unresolvedCount: 2,
      excludedCounts: {
        taxon_rank: new Map([['Speceis', 1]]),
        taxon_status: new Map([['Unplaced', 1]]),
      },
    });
  });
});

describe("the phones' feed", () => {
  it('gains woody species, but no herbs or new synonyms', async () => {
    await importRows(context, [CROTON, HERB, buildSynonym(9, 'Croton elliotianus', 3)]);

    expect(await readChangedNames()).toEqual(['Croton megalocarpus']);
  });

  it('sends the accepted species before a cached synonym, even when it is a herb', async () => {
    await importRows(context, [HERB, buildSynonym(9, 'Acacia senegal', 4)]);

    expect(await readChangedNames()).toEqual(['Bellis perennis', 'Acacia senegal']);
  });

  it('gains a herb when a registration refers to it', async () => {
    await importRows(context, [HERB]);
    const upload = buildSingleTree({ plantLocations: [buildTree({ speciesId: 'wcvp-4' })] });

    await uploadTestRegistration(await createMember(server), upload);

    expect(await readChangedNames()).toEqual(['Bellis perennis']);
  });

  it('delivers a species whose transaction commits late', async () => {
    await importRows(context, [HERB, { ...HERB, plant_name_id: '5', taxon_name: 'Poa annua' }]);
    let laterWrite: Promise<void> | undefined;

    const cursor = await runTransaction(context.pool, async (transaction) => {
      await markSpeciesReferenced(transaction, ['wcvp-4']);
      laterWrite = runTransaction(context.pool, (other) =>
        markSpeciesReferenced(other, ['wcvp-5']),
      );
      const selectWaiters = `SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'advisory'`;
      await expect.poll(async () => (await context.pool.query(selectWaiters)).rowCount).toBe(1);
      return (await readCataloguePage(context, initialCursor)).resumeCursor;
    });
    await laterWrite;

    expect(await readChangedNames(cursor)).toEqual(['Bellis perennis', 'Poa annua']);
  });
});

describe('reading the file', () => {
  const table = formatWcvpTable([SENEGALIA, CROTON]);

  it('reads a row with an unbalanced quotation mark', async () => {
    const summary = await importRows(context, [{ ...SENEGALIA, primary_author: '"L.' }, CROTON]);

    expect(summary.speciesCount).toBe(2);
  });

  it('reads the extracted table with a byte order mark and LF line endings', async () => {
    const summary = await importFile(context, `\uFEFF${table.replaceAll('\r', '')}\n`, 'csv');

    expect(summary.speciesCount).toBe(2);
  });

  const alteredZip = Buffer.from(
    buildZip(table).toString('latin1').replace('Croton', 'Crotun'),
    'latin1',
  );
  const latin1Table = Buffer.from(table.replace('Croton', 'Cróton'), 'latin1');

  it.each([
    ['a file that is not an archive', 'plain text', /not a zip file/],
    ['a truncated archive', buildZip(table).subarray(0, 200), /truncated/],
    ['a damaged entry', alteredZip, /CRC-32/],
    ['an archive without the table', buildZip(table, 'other.csv'), /no wcvp_names\.csv/],
    ['a missing column', buildZip(table.replace('taxon_name', 'name')), /lacks taxon_name/],
    ['a short last row', buildZip(`${table}5|Species`), /line 4/],
    ['another encoding', buildZip(latin1Table), /row 2 is not UTF-8/],
    ['a table without species', buildZip(formatWcvpTable([])), /no accepted species/],
  ])('refuses %s and changes nothing', async (_name, content, expectedMessage) => {
    await expect(importFile(context, content)).rejects.toThrow(expectedMessage);

    expect(await countRows(context, 'species')).toBe(1);
  });
});
