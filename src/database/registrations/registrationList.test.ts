import times from 'lodash/times';

import { EMPTY_FILTER, type RegistrationFilter } from '@/domain/registrationFilter';
import type { PlantLocationRecord } from '@/domain/registrationRecord';

import {
  buildAreaRegistration,
  buildPlantLocation,
  buildSingleRegistration,
  GREVILLEA,
} from '../../../test/builders';
import { createSeededDatabase } from '../../../test/support/testContext';
import type { Database, Reader } from '../database';
import { LIST_PAGE_SIZE, readListPage, type ListCursor } from './registrationList';
import { BROAD_MATCH_COUNT } from './registrationSearch';

async function readAllIds(database: Database, filter: Partial<RegistrationFilter> = {}) {
  const ids: string[] = [];
  let cursor: ListCursor | null = null;
  do {
    const page = await readListPage(database, { ...EMPTY_FILTER, ...filter }, cursor);
    ids.push(...page.entries.map(({ registration }) => registration.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe('readListPage', () => {
  it('lists the newest registration first', async () => {
    const newer = buildSingleRegistration({ createdAt: '2026-05-01T09:00:00.000Z' });
    const older = buildSingleRegistration({ createdAt: '2026-04-01T09:00:00.000Z' });

    expect(await readAllIds(await createSeededDatabase([newer, older]))).toEqual([
      newer.id,
      older.id,
    ]);
  });

  it('lists each registration once when equal instants span several pages', async () => {
    const records = times(LIST_PAGE_SIZE * 2 + 1, () => buildSingleRegistration());

    expect(await readAllIds(await createSeededDatabase(records))).toEqual(
      records.map(({ id }) => id).reverse(),
    );
  });

  it('leaves out the registrations of another account', async () => {
    const database = await createSeededDatabase([buildSingleRegistration({ ownerId: 'other' })]);

    expect(await readAllIds(database)).toEqual([]);
  });

  it('applies status, type and project together', async () => {
    const match = { status: 'pending', projectId: 'kijabe' } as const;
    const expected = buildAreaRegistration(match);
    const database = await createSeededDatabase([
      expected,
      buildSingleRegistration(match),
      buildAreaRegistration({ ...match, status: 'local' }),
      buildAreaRegistration({ ...match, projectId: null }),
    ]);

    expect(await readAllIds(database, { ...match, type: 'multiple' })).toEqual([expected.id]);
  });

  it('lists only due visits, longest overdue first, when visitDueBy is set', async () => {
    const records = ['2026-04-12', '2026-03-01', '2026-04-13'].map((plantDate) =>
      buildSingleRegistration({ plantDate }),
    );
    const database = await createSeededDatabase(records);

    expect(await readAllIds(database, { visitDueBy: '2026-10-12' })).toEqual([
      records[1]?.id,
      records[0]?.id,
    ]);
  });

  it.each<Partial<RegistrationFilter>>([
    {},
    { status: 'error' },
    { type: 'multiple' },
    { projectId: 'kijabe' },
    { visitDueBy: '2026-10-12' },
    { status: 'uploaded', type: 'single', projectId: 'kijabe' },
  ])('seeks an index and sorts nothing for a later page of %j', async (filter) => {
    const database = await createSeededDatabase([]);
    const selectRows = jest.spyOn<Reader, 'selectRows'>(database, 'selectRows');
    await readListPage(database, { ...EMPTY_FILTER, ...filter }, { sortKey: '2026', id: 'a' });
    const [sql, parameters] = selectRows.mock.calls[0] ?? [];

    const plan = await database.selectRows<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );

    expect(plan.map(({ detail }) => detail).join()).not.toMatch(/SCAN registrations|TEMP B-TREE/);
  });
});

describe('readListPage with searchText', () => {
  const tagged = buildSingleRegistration({
    platformId: 'RM-7K4Q2M',
    plantLocations: [buildPlantLocation({ tag: 'A-114' })],
  });
  const area = buildAreaRegistration({
    plantedSpecies: [{ speciesId: GREVILLEA.id, speciesName: null, treeCount: 10 }],
  });
  const unlisted = buildSingleRegistration({
    plantLocations: [buildPlantLocation({ speciesId: null, speciesName: 'Mukinduri' })],
  });

  it.each([
    ['a-114', tagged],
    ['114', tagged],
    [' rm-7k4q2m ', tagged],
    ['7K4Q', tagged],
    ['RM-7K4Q2M-1', tagged],
    ['pru afr', tagged],
    ['robusta', area],
    ['mukin', unlisted],
  ])('finds one registration for "%s"', async (searchText, expected) => {
    const database = await createSeededDatabase([tagged, area, unlisted]);

    expect(await readAllIds(database, { searchText })).toEqual([expected.id]);
  });

  it('does not read a tag as the start of a platform ID', async () => {
    const other = buildSingleRegistration({ platformId: 'RM-A2B3C4' });
    const database = await createSeededDatabase([tagged, other]);

    expect(await readAllIds(database, { searchText: 'A-114' })).toEqual([tagged.id]);
  });

  it.each(['ébano', 'EBANO', 'guaiacã'])('finds "Ébano guaiaca" by "%s"', async (searchText) => {
    const tree = buildPlantLocation({ speciesId: null, speciesName: 'Ébano guaiaca' });
    const expected = buildSingleRegistration({ plantLocations: [tree] });
    const database = await createSeededDatabase([expected, unlisted]);

    expect(await readAllIds(database, { searchText })).toEqual([expected.id]);
  });

  it('lists every kind of match, and nothing else, when a search is broad', async () => {
    const buildTree = (overrides: Partial<PlantLocationRecord>) =>
      buildSingleRegistration({ plantLocations: [buildPlantLocation(overrides)] });
    const matches = [
      area,
      buildSingleRegistration({ platformId: 'RM-GREV11' }),
      buildTree({ speciesId: GREVILLEA.id }),
      buildTree({ speciesId: null, speciesName: 'Red grevillea' }),
      buildTree({ tag: 'GREV-1' }),
    ];
    const older = { createdAt: '2026-01-01T09:00:00.000Z', plantedSpecies: area.plantedSpecies };
    const olderMatches = times(BROAD_MATCH_COUNT, () => buildAreaRegistration(older));
    const database = await createSeededDatabase([tagged, unlisted, ...matches, ...olderMatches]);

    expect(await readAllIds(database, { searchText: 'grev' })).toEqual(
      [...olderMatches, ...matches].map(({ id }) => id).reverse(),
    );
  });

  it("finds a species by the user's alias", async () => {
    const database = await createSeededDatabase([tagged, area]);
    await database.runTransaction(['species'], (transaction) =>
      transaction.runStatement(
        "INSERT INTO user_species (id, species_id, alias) VALUES ('1', ?, 'Mukima')",
        [GREVILLEA.id],
      ),
    );

    expect(await readAllIds(database, { searchText: 'mukima' })).toEqual([area.id]);
  });

  it.each(['%', '_', '*', '?', '[', '\\', '-7', "'; --"])(
    'treats "%s" as plain text',
    async (searchText) => {
      const database = await createSeededDatabase([tagged, area, unlisted]);

      expect(await readAllIds(database, { searchText })).toEqual([]);
    },
  );
});
