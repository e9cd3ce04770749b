import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { countSurvivors } from '../../common/survival.ts';
import type { FeedMeasurement } from '../src/schemas/changeFeed.ts';
import { buildPlantedArea, buildRemeasurement, buildTree, buildTrees } from './support/builders.ts';
import { createMember, insertTestSpecies, type TestMember } from './support/fixtures.ts';
import {
  fetchRegistrations,
  postMeasurements,
  uploadTestPhoto,
  uploadTestRegistration,
} from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const HOUR_MS = 60 * 60 * 1000;

const server = await startTestServer();
await insertTestSpecies(server.context);
let member: TestMember;
let registrationId: string;
let treeId: string;
beforeEach(async () => {
  member = await createMember(server);
  [registrationId, treeId] = [randomUUID(), randomUUID()];
  const plantLocations = [buildTree({ id: treeId })];
  await uploadTestRegistration(member, buildPlantedArea({ id: registrationId, plantLocations }));
});

async function fetchRemeasurements(): Promise<FeedMeasurement[]> {
  const [registration] = await fetchRegistrations(member);
  return registration?.plantLocations[0]?.measurements.slice(1) ?? [];
}

async function selectSurvivalCounts(id: string): Promise<unknown> {
  const { rows } = await server.context.pool.query(
    `SELECT tree_count AS "plantedCount", remeasured_count AS "remeasuredCount",
       alive_count AS "aliveCount"
     FROM registrations WHERE id = $1`,
    [id],
  );
  return rows[0];
}

describe('POST /measurements', () => {
  it("appends a colleague's remeasurement with its photo", async () => {
    const colleague = await createMember(server, member.organization);
    const photoKeys = [await uploadTestPhoto(colleague)];
    const item = buildRemeasurement(treeId, { alive: false, photoKeys });

    const results = await postMeasurements(colleague, [item]);

    expect(results).toEqual([{ id: item.id, status: 'stored' }]);
    expect(await fetchRemeasurements()).toMatchObject([
      { id: item.id, alive: false, heightM: null, deathCause: 'drought', photoKeys },
    ]);
  });

  it('orders the history by takenAt, with the initial measurement first', async () => {
    const later = buildRemeasurement(treeId, { takenAt: '2025-12-01T09:00:00.000Z' });
    const beforePlanting = buildRemeasurement(treeId, { takenAt: '2010-01-01T09:00:00.000Z' });

    await postMeasurements(member, [later]);
    await postMeasurements(member, [beforePlanting]);

    expect(await fetchRemeasurements()).toMatchObject([
      { id: beforePlanting.id },
      { id: later.id },
    ]);
  });

  it('stores repeats once, within a batch and across simultaneous batches', async () => {
    const item = buildRemeasurement(treeId, { heightM: 1.236 });

    const batches = await Promise.all(
      Array.from({ length: 8 }, () => postMeasurements(member, [item, item])),
    );

    expect(batches.flat()).toEqual(Array(16).fill({ id: item.id, status: 'stored' }));
    expect(await fetchRemeasurements()).toMatchObject([{ heightM: 1.24 }]);
  });

  it('rejects other content under a stored ID', async () => {
    const item = buildRemeasurement(treeId);
    await postMeasurements(member, [item]);

    const results = await postMeasurements(member, [{ ...item, heightM: 2 }]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'id_conflict' } }]);
  });

  it.each([
    ['invalid_measurement', 'heightM', { heightM: 150.01 }],
    ['invalid_measurement', 'diameterCm', { diameterCm: null }],
    ['invalid_measurement', 'heightM', { alive: false }],
    ['invalid_measurement', 'deathCause', { deathCause: 'fire' }],
    ['invalid_request', 'takenAt', { takenAt: 'yesterday' }],
    ['taken_at_in_future', 'takenAt', { takenAt: new Date(Date.now() + 25 * HOUR_MS) }],
    ['plant_location_not_found', 'plantLocationId', { plantLocationId: randomUUID() }],
    ['photo_not_found', 'photoKeys.0', { photoKeys: [randomUUID()] }],
  ])('rejects one item with %s at %s and stores the other', async (code, field, changes) => {
    const validItem = buildRemeasurement(treeId);
    const invalidItem = { ...buildRemeasurement(treeId), ...changes };

    const results = await postMeasurements(member, [invalidItem, validItem]);

    expect(results).toMatchObject([{ error: { code, field } }, { status: 'stored' }]);
    expect(await fetchRemeasurements()).toMatchObject([{ id: validItem.id }]);
  });

  it('accepts a takenAt less than 24 hours ahead', async () => {
    const takenAt = new Date(Date.now() + 23 * HOUR_MS).toISOString();

    const results = await postMeasurements(member, [buildRemeasurement(treeId, { takenAt })]);

    expect(results).toMatchObject([{ status: 'stored' }]);
  });

  it('confirms a repeat but rejects a new item after a withdrawal', async () => {
    const storedItem = buildRemeasurement(treeId);
    await postMeasurements(member, [storedItem]);
    await member.request.delete(`/registrations/${registrationId}`);

    const results = await postMeasurements(member, [storedItem, buildRemeasurement(treeId)]);

    expect(results).toMatchObject([
      { status: 'stored' },
      { error: { code: 'registration_withdrawn' } },
    ]);
  });

  it('keeps survival counts equal to countSurvivors for any simultaneous visits', async () => {
    const visit = fc.record({ treeIndex: fc.nat(3), day: fc.nat(2), alive: fc.boolean() });
    const property = fc.asyncProperty(fc.array(visit), async (visits) => {
      const upload = buildPlantedArea({ plantLocations: buildTrees(4) });
      await uploadTestRegistration(member, upload);
      const items = visits.map(({ treeIndex, day, alive }) =>
        buildRemeasurement(upload.plantLocations[treeIndex]?.id ?? '', {
          alive,
          takenAt: `2025-10-1${day}T09:00:00.000Z`,
        }),
      );

      await Promise.all(items.map((item) => postMeasurements(member, [item])));

      const trees = (await fetchRegistrations(member)).at(-1)?.plantLocations ?? [];
      expect(await selectSurvivalCounts(upload.id)).toEqual(countSurvivors(1200, trees));
    });

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});
