import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { sumGrowthRates } from '@common/growth.ts';
import { countSurvivors, sumSurvivalCounts } from '@common/survival.ts';

import { summarizeProgress, type ReportScope } from '@/domain/monitoring/progressReport';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import {
  GREVILLEA,
  PRUNUS,
  buildAreaRegistration,
  buildSingleRegistration,
} from '../../test/builders';
import { buildRemeasuredTree, buildRemeasurement } from '../../test/monitoringBuilders';
import { createSeededContext } from '../../test/support/testContext';
import { buildProgressReport } from './progressReport';

async function summarizeRecords(
  records: RegistrationRecord[],
  { setUpSql = '', scope = {} }: { setUpSql?: string; scope?: ReportScope } = {},
) {
  const context = await createSeededContext(records);
  if (setUpSql)
    await context.database.runTransaction([], (writer) => writer.executeScript(setUpSql));
  return summarizeProgress(await buildProgressReport(context, { chunkSize: 2 }), scope);
}

function buildPlanting(speciesId: string, treeCount: number) {
  return { speciesId, speciesName: null, treeCount };
}

describe('for any registrations', () => {
  // 2026-05-12 is exactly 30 days after the initial measurement.
  const dates = fc.constantFrom('2010-01-01', '2026-05-11', '2026-05-12', '2027-04-12');
  const remeasurements = fc
    .tuple(dates, fc.constantFrom<number | 'drought'>(0.3, 1.25, 2, 'drought'))
    .map(([date, state]) => buildRemeasurement(date, state));
  const trees = fc
    .tuple(fc.array(remeasurements, { maxLength: 3 }), fc.constantFrom(PRUNUS.id, GREVILLEA.id))
    .map(([items, speciesId]) => buildRemeasuredTree(items, { speciesId }));
  const areas = fc
    .tuple(fc.integer({ min: 1, max: 5000 }), fc.array(trees, { maxLength: 6 }))
    .map(([treeCount, plantLocations]) =>
      buildAreaRegistration({
        plantedSpecies: [buildPlanting(PRUNUS.id, treeCount), buildPlanting(GREVILLEA.id, 1)],
        plantLocations,
      }),
    );
  const singles = trees.map((tree) => buildSingleRegistration({ plantLocations: [tree] }));
  const registrations = fc.array(fc.oneof(areas, singles), { maxLength: 7 });

  /** The totals by common/, over all species or over `speciesId`. */
  function calculateExpectedTotals(records: RegistrationRecord[], speciesId?: string | null) {
    const isIncluded = (item: { speciesId: string | null }) =>
      !speciesId || item.speciesId === speciesId;
    const counts = records.map(({ type, plantedSpecies, plantLocations }) => {
      const samples = plantLocations.filter(isIncluded);
      const plantedCount = sumBy(plantedSpecies.filter(isIncluded), 'treeCount');
      return countSurvivors(type === 'single' ? samples.length : plantedCount, samples);
    });
    const totals = {
      plantedCount: sumBy(counts, 'plantedCount'),
      ...sumSurvivalCounts(counts),
      ...sumGrowthRates(records.flatMap((record) => record.plantLocations).filter(isIncluded)),
    };
    return mapValues(totals, (value) => expect.closeTo(value, 4));
  }

  it('gives the same totals in SQL as the shared statistics', async () => {
    await fc.assert(
      fc.asyncProperty(registrations, async (records) => {
        const { totals } = await summarizeRecords(records);
        expect(totals).toMatchObject(calculateExpectedTotals(records));
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('gives the same totals per species in SQL as the shared statistics', async () => {
    await fc.assert(
      fc.asyncProperty(registrations, async (records) => {
        for (const group of (await summarizeRecords(records)).species) {
          expect(group).toMatchObject(calculateExpectedTotals(records, group.speciesKey));
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

it('counts the area of a registration once, however many species it has', async () => {
  const plantedSpecies = [buildPlanting(PRUNUS.id, 5), buildPlanting(GREVILLEA.id, 5)];

  const { totals } = await summarizeRecords([buildAreaRegistration({ plantedSpecies })]);

  expect(totals.areaM2).toBeCloseTo(12_306, -1);
});

it('leaves out drafts and the records of other accounts', async () => {
  const { totals } = await summarizeRecords([
    buildSingleRegistration(),
    buildAreaRegistration({ status: 'draft' }),
    buildAreaRegistration({ ownerId: 'another-user' }),
  ]);

  expect(totals).toMatchObject({ registrationCount: 1, plantedCount: 1 });
});

it('groups a synonym under its accepted species', async () => {
  const plantedSpecies = [buildPlanting(PRUNUS.id, 5), buildPlanting('synonym', 7)];
  const setUpSql = `INSERT INTO species (id, scientific_name, accepted_id)
    VALUES ('synonym', 'Pygeum africanum', '${PRUNUS.id}')`;

  const { species } = await summarizeRecords([buildAreaRegistration({ plantedSpecies })], {
    setUpSql,
  });

  expect(species).toMatchObject([{ scientificName: 'Prunus africana', plantedCount: 12 }]);
});

it('leaves a tree with a damaged size out of the growth', async () => {
  const plantLocations = [1, 1e300].map((heightM) =>
    buildRemeasuredTree([buildRemeasurement('2027-04-12', heightM)]),
  );

  const { totals } = await summarizeRecords([buildAreaRegistration({ plantLocations })]);

  expect(totals.growthTreeCount).toBe(1);
});

it('limits the totals to the chosen site', async () => {
  const setUpSql = `INSERT INTO projects VALUES ('p', 'Project', NULL);
    INSERT INTO sites VALUES ('north', 'p', 'North', '{}'), ('south', 'p', 'South', '{}')`;
  const records = [
    buildAreaRegistration({ projectId: 'p', siteId: 'north' }),
    buildSingleRegistration({ projectId: 'p', siteId: 'south' }),
  ];

  const { totals } = await summarizeRecords(records, { setUpSql, scope: { siteId: 'north' } });

  expect(totals.plantedCount).toBe(1200);
});

it('stops after the current chunk when it is aborted', async () => {
  const context = await createSeededContext([buildSingleRegistration(), buildSingleRegistration()]);
  const controller = new AbortController();

  const groups = await buildProgressReport(context, {
    chunkSize: 1,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(summarizeProgress(groups, {}).totals.registrationCount).toBe(1);
});
