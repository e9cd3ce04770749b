import fc from 'fast-check';
import { sumBy, times } from 'lodash';

import type { Position } from '@common/types.ts';

import { getViewport, NO_PADDING } from '@/components/map/camera';
import { createProjection } from '@/components/map/projection';
import type { MapFeatures } from '@/domain/map/mapFeatures';

import {
  buildAreaRegistration,
  buildSingleRegistration,
  buildSquare,
  POINT_INSIDE_SQUARE,
  seedRegistrations,
} from '../../../test/builders';
import { createSeededDatabase } from '../../../test/support/testContext';
import type { Database } from '../database';
import { deleteRegistrationRows } from '../registrations/deleteRegistrationRows';
import { readMapFeatures } from './mapFeatures';

function readAround(database: Database, center: Position, zoom: number): Promise<MapFeatures> {
  const projection = createProjection({ center, zoom }, { width: 390, height: 844 });
  return readMapFeatures(database, getViewport(projection, NO_PADDING).bounds, zoom);
}

function countRegistrations({ shapes, markers, clusters }: MapFeatures): number {
  return shapes.length + markers.length + sumBy(clusters, 'count');
}

it('returns a polygon as a shape when it is large on screen', async () => {
  const area = buildAreaRegistration({ status: 'pending' });
  const database = await createSeededDatabase([area]);

  expect(await readAround(database, POINT_INSIDE_SQUARE, 17)).toMatchObject({
    shapes: [{ id: area.id, status: 'pending', ring: area.polygon }],
    markers: [],
    clusters: [],
  });
});

it('returns a polygon as a marker when it is small on screen', async () => {
  const area = buildAreaRegistration();
  const database = await createSeededDatabase([area]);

  expect(await readAround(database, POINT_INSIDE_SQUARE, 10)).toMatchObject({
    shapes: [],
    markers: [{ id: area.id }],
  });
});

it('returns a polygon whose center is outside the viewport', async () => {
  const database = await createSeededDatabase([
    buildAreaRegistration({ polygon: buildSquare([30, 0], 0.05) }),
  ]);

  expect((await readAround(database, [30, 0], 19)).shapes).toHaveLength(1);
});

it('returns a tree at the center of a polygon as a marker', async () => {
  const tree = buildSingleRegistration();
  const database = await createSeededDatabase([buildAreaRegistration(), tree]);

  expect((await readAround(database, POINT_INSIDE_SQUARE, 17)).markers).toMatchObject([
    { id: tree.id },
  ]);
});

it('returns a polygon with unreadable geometry as a marker', async () => {
  const database = await createSeededDatabase([buildAreaRegistration()]);
  await database.runTransaction([], (transaction) =>
    transaction.runStatement("UPDATE registrations SET polygon = '[['"),
  );

  expect(await readAround(database, POINT_INSIDE_SQUARE, 17)).toMatchObject({
    shapes: [],
    markers: [{}],
  });
});

it('clusters trees on both sides of a cell border', async () => {
  const points: Position[] = [
    [-0.001, 0.001],
    [0.001, -0.001],
  ];
  const database = await createSeededDatabase(
    points.map((point) => buildSingleRegistration({ point })),
  );

  expect((await readAround(database, [0, 0], 8)).clusters).toMatchObject([{ count: 2 }]);
});

it('leaves out what is outside the viewport', async () => {
  const database = await createSeededDatabase([buildAreaRegistration(), buildSingleRegistration()]);

  expect(countRegistrations(await readAround(database, [36.9, -1.3], 17))).toBe(0);
});

it("leaves out another account's registrations", async () => {
  const ownerId = 'another-user';
  const database = await createSeededDatabase([
    buildAreaRegistration({ ownerId }),
    buildSingleRegistration({ ownerId }),
    buildSingleRegistration({ ownerId }),
  ]);

  expect(countRegistrations(await readAround(database, POINT_INSIDE_SQUARE, 17))).toBe(0);
});

it.each([179.9999, -179.9999])(
  'returns both sides of the antimeridian from longitude %d',
  async (longitude) => {
    const polygon: Position[] = [
      [179.9995, -16.8],
      [-179.9995, -16.8],
      [-179.9995, -16.799],
    ];
    const database = await createSeededDatabase([
      buildAreaRegistration({ polygon }),
      buildSingleRegistration({ point: [179.999, -16.801] }),
      buildSingleRegistration({ point: [-179.999, -16.801] }),
      buildSingleRegistration({ point: [180, -16.802] }),
    ]);

    expect(await readAround(database, [longitude, -16.8], 17)).toMatchObject({
      shapes: [{}],
      markers: [{}, {}, {}],
      clusters: [],
    });
  },
);

it('follows a registration that moves', async () => {
  const tree = buildSingleRegistration();
  const database = await createSeededDatabase([tree]);

  await seedRegistrations(database, [{ ...tree, point: [10, 50] }]);

  expect(countRegistrations(await readAround(database, POINT_INSIDE_SQUARE, 12))).toBe(0);
  expect(countRegistrations(await readAround(database, [10, 50], 12))).toBe(1);
});

it('keeps no cell after the last registration is deleted', async () => {
  const tree = buildSingleRegistration();
  const database = await createSeededDatabase([tree]);

  await database.runTransaction([], (transaction) =>
    deleteRegistrationRows(transaction, [tree.id]),
  );

  expect(await database.selectRows('SELECT * FROM map_cells')).toEqual([]);
});

it('counts every registration once, in at most 300 features, at any zoom that shows them all', async () => {
  const offsets = fc.sample(fc.tuple(fc.nat(2000), fc.nat(2000)), { seed: 1, numRuns: 1200 });
  const records = offsets.map(([x, y], index) => {
    const point: Position = [36.8 + x / 1e6, -1.3 + y / 1e6];
    return index % 2 === 0
      ? buildSingleRegistration({ point })
      : buildAreaRegistration({ polygon: buildSquare(point, 0.0004) });
  });
  const database = await createSeededDatabase(records);

  for (const zoom of times(33, (step) => 1 + step / 2)) {
    const features = await readAround(database, [36.801, -1.299], zoom);

    expect(countRegistrations(features)).toBe(1200);
    expect(sumBy(Object.values(features), 'length')).toBeLessThanOrEqual(300);
  }
});

it('finds the polygons through the extent index, without reading every one of them', async () => {
  const database = await createSeededDatabase([]);
  const selectRows = jest.spyOn(database, 'selectRows');
  await readAround(database, POINT_INSIDE_SQUARE, 12);
  const [sql, parameters] = selectRows.mock.calls.find(([text]) => text.includes('polygon')) ?? [];

  const plan = await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan).toContainEqual(
    expect.objectContaining({ detail: expect.stringMatching(/^SEARCH .* polygons_by_extent/) }),
  );
});
