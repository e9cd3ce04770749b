import fc from 'fast-check';

import type { SiteTotals } from '@/domain/map/siteTotals';

import {
  buildAreaRegistration,
  buildSquare,
  PRUNUS,
  seedRegistrations,
} from '../../../test/builders';
import { createTestContext } from '../../../test/support/testContext';
import { deleteRegistrationRows } from '../registrations/deleteRegistrationRows';
import { readSiteTotals } from './mapLookups';

const AGGREGATE_SQL = `
  SELECT project_id AS projectId, site_id AS siteId, sum(tree_count) AS treeCount,
    total(area_m2) AS areaM2
  FROM visible_registrations WHERE status <> 'draft' GROUP BY project_id, site_id`;

const changeArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c'),
  isDeletion: fc.boolean(),
  ownerId: fc.constantFrom(null, null, 'other'),
  projectId: fc.constantFrom(null, 'kijabe'),
  siteId: fc.constantFrom(null, 'north'),
  status: fc.constantFrom('draft', 'local', 'uploaded'),
  treeCount: fc.integer({ min: 1, max: 1000 }),
});

describe('readSiteTotals', () => {
  it('equals an aggregate over the registrations after any writes and deletions', async () => {
    const { database } = await createTestContext();

    await fc.assert(
      fc.asyncProperty(changeArbitrary, async ({ isDeletion, treeCount, ...overrides }) => {
        await seedRegistrations(database, [
          buildAreaRegistration({
            ...overrides,
            polygon: buildSquare([36.8, -1.3], treeCount / 1e5),
            plantedSpecies: [{ speciesId: PRUNUS.id, speciesName: null, treeCount }],
          }),
        ]);
        if (isDeletion) {
          await database.runTransaction([], (transaction) =>
            deleteRegistrationRows(transaction, [overrides.id]),
          );
        }

        const expected = await database.selectRows<SiteTotals>(AGGREGATE_SQL);
        expect(await readSiteTotals(database)).toEqual(
          expected.map((totals) => ({ ...totals, areaM2: expect.closeTo(totals.areaM2, 2) })),
        );
      }),
      { seed: 1 },
    );
  });
});
