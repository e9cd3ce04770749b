import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { sumGrowthRates } from '../../common/growth.ts';
import { countSurvivors, sumSurvivalCounts } from '../../common/survival.ts';
import { runTransaction } from '../src/db/pool.ts';
import { readProgress } from '../src/services/publicReports.ts';
import {
  buildPlantedArea,
  buildRemeasurement,
  buildSingleTree,
  buildTrees,
  PRUNUS_ID,
} from './support/builders.ts';
import { createMember, insertTestSpecies, type TestMember } from './support/fixtures.ts';
import { fetchPublic } from './support/pages.ts';
import {
  fetchRegistrations,
  postMeasurements,
  uploadTestRegistration,
} from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
await insertTestSpecies(server.context);

const SAMPLE_TREE_COUNT = 3;

const areaHistory = fc.record({
  treeCount: fc.integer({ min: SAMPLE_TREE_COUNT, max: 100_000 }),
  plantDate: fc.constantFrom('2025-03-01', '2025-04-12'),
  isWithdrawn: fc.boolean(),
  visits: fc.array(
    fc.record({
      treeIndex: fc.nat(SAMPLE_TREE_COUNT - 1),
      month: fc.integer({ min: 5, max: 9 }),
      alive: fc.boolean(),
    }),
    { maxLength: 5 },
  ),
});

async function calculateExpectedTotals(member: TestMember): Promise<object> {
  const registrations = await fetchRegistrations(member);
  const counts = registrations.map(({ plantedSpecies, plantLocations }) =>
    countSurvivors(plantedSpecies[0]!.treeCount, plantLocations),
  );
  const totals = {
    registrationCount: registrations.length,
    treeCount: counts.reduce((sum, { plantedCount }) => sum + plantedCount, 0),
    ...sumSurvivalCounts(counts),
    ...sumGrowthRates(registrations.flatMap(({ plantLocations }) => plantLocations)),
  };
  return Object.fromEntries(
    Object.entries(totals).map(([name, value]) => [name, expect.closeTo(value, 4)]),
  );
}

it('equals the statistics of common/ after any uploads, visits and withdrawals', async () => {
  const member = await createMember(server);
  const readTotals = async () =>
    (await readProgress(server.context, { organizationId: member.organizationId })).totals;

  const property = fc.asyncProperty(areaHistory, async (history) => {
    const upload = buildPlantedArea({
      plantDate: history.plantDate,
      plantedSpecies: [{ speciesId: PRUNUS_ID, treeCount: history.treeCount }],
      plantLocations: buildTrees(SAMPLE_TREE_COUNT),
    });
    await uploadTestRegistration(member, upload);
    for (const { treeIndex, month, alive } of history.visits) {
      await readTotals();
      const takenAt = `2025-0${month}-01T09:00:00.000Z`;
      const { id } = upload.plantLocations[treeIndex]!;
      await postMeasurements(member, [buildRemeasurement(id, { takenAt, alive })]);
    }
    if (history.isWithdrawn) await member.request.delete(`/registrations/${upload.id}`);

    expect(await readTotals()).toMatchObject(await calculateExpectedTotals(member));
  });
  await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
});

it('accepts an upload while more visitors than connections wait for the totals', async () => {
  const { pool, reportPool } = server.context;
  const member = await createMember(server);
  await uploadTestRegistration(member, buildSingleTree());

  const pages = await runTransaction(pool, async (transaction) => {
    await transaction.query('LOCK report_totals');
    const requests = Array.from({ length: 20 }, () => fetchPublic(server, '/'));
    await vi.waitUntil(() => pool.waitingCount + reportPool.waitingCount > 10, { timeout: 10_000 });
    await uploadTestRegistration(member, buildSingleTree());
    return requests;
  });
  expect((await Promise.all(pages)).every((response) => response.ok)).toBe(true);
});
