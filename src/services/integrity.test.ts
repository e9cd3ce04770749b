import { readRegistration } from '@/database/registrations/readRegistrations';

import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../../test/builders';
import { buildRemeasuredTree, buildRemeasurement } from '../../test/monitoringBuilders';
import { createSeededContext, createTestContext } from '../../test/support/testContext';
import { checkAllRegistrations, checkRegistrationIntegrity } from './integrity';

async function checkRecord(record, damageSql = '') {
  const context = await createSeededContext([record]);
  if (damageSql)
    await context.database.runTransaction([], (writer) => writer.executeScript(damageSql));
  const problems = await checkRegistrationIntegrity(context, record.id);
  const { status } = await readRegistration(context.database, record.id);
  return { status, codes: problems.map((problem) => problem.code) };
}

it.each([
  ['tooFewVertices', "UPDATE registrations SET polygon = '[[0,0],[1,1]]'"],
  ['unreadableGeometry', "UPDATE registrations SET polygon = '[[0,'"],
  ['missingPlantDate', "UPDATE registrations SET plant_date = ''"],
  ['missingPlantedSpecies', 'DELETE FROM planted_species'],
  ['unknownPlantedSpecies', "UPDATE planted_species SET species_id = 'unlisted'"],
  ['unknownSpecies', "UPDATE plant_locations SET species_id = 'unlisted'"],
  ['unreadableTreePosition', "UPDATE plant_locations SET point = 'null'"],
  ['missingSizes', 'UPDATE measurements SET height_m = NULL'],
  ['emptyValue', "UPDATE field_values SET value = ' '"],
  ['missingRequiredValue', "UPDATE field_values SET value = '', is_required = 1"],
])('marks a registration corrupt for %s', async (expectedCode, damageSql) => {
  const record = buildAreaRegistration({
    plantLocations: [buildPlantLocation()],
    fieldValues: [buildFieldValue()],
  });

  expect(await checkRecord(record, damageSql)).toEqual({
    status: 'corrupt',
    codes: [expectedCode],
  });
});

it.each([
  ['uploaded', "visit_date = 'x'", ['unreadableRemeasurement']],
  ['uploaded', 'height_m = 1e300', ['unreadableRemeasurement']],
  ['pending', 'height_m = 1e300', []],
])(
  'finds in a remeasurement that is %s, with %s, the problems %j',
  async (status, assignment, expectedCodes) => {
    const plantLocations = [buildRemeasuredTree([buildRemeasurement('2026-06-01', 1, { status })])];
    const record = buildSingleRegistration({
      status: 'uploaded',
      platformId: 'RM-1',
      plantLocations,
    });

    const { codes } = await checkRecord(
      record,
      `UPDATE measurements SET ${assignment} WHERE status != 'initial'`,
    );

    expect(codes).toEqual(expectedCodes);
  },
);

it('accepts a typed species name', async () => {
  const plantLocations = [buildPlantLocation({ speciesId: null, speciesName: 'Muiri' })];
  expect((await checkRecord(buildSingleRegistration({ plantLocations }))).codes).toEqual([]);
});

it('never flags a draft', async () => {
  const record = buildAreaRegistration({ status: 'draft', polygon: null });
  expect((await checkRecord(record)).status).toBe('draft');
});

it.each([
  [null, 'local'],
  ['RM-7K4Q2M', 'uploaded'],
])('returns a repaired record with platform ID %p to %s', async (platformId, expectedStatus) => {
  const record = buildSingleRegistration({ status: 'corrupt', platformId });
  expect((await checkRecord(record)).status).toBe(expectedStatus);
});

it('checks every registration once across chunks', async () => {
  const context = await createTestContext();
  const records = Array.from({ length: 250 }, () => buildSingleRegistration());
  await seedRegistrations(context.database, records);

  expect(await checkAllRegistrations(context)).toBe(250);
});

describe('derived values', () => {
  const records = [
    buildSingleRegistration(),
    buildSingleRegistration({ point: [-179.99, -16.8], projectId: 'project', siteId: 'site' }),
    buildAreaRegistration({ plantLocations: [buildPlantLocation()] }),
    buildAreaRegistration({ status: 'draft', polygon: null }),
  ];

  function readTables({ database }) {
    const tableNames = ['registrations', 'site_totals', 'map_cells'];
    return Promise.all(tableNames.map((name) => database.selectRows(`SELECT * FROM ${name}`)));
  }

  it.each([
    "UPDATE registrations SET tree_count = -1, plant_location_count = 1e15 WHERE status = 'local'",
    "UPDATE registrations SET next_visit_date = 'x' WHERE status = 'local'",
    "UPDATE registrations SET area_m2 = 1e300, west = NULL WHERE status = 'local'",
    "UPDATE registrations SET center_latitude = 1e300 WHERE status = 'local'",
    'DELETE FROM site_totals',
    'UPDATE map_cells SET registration_count = 7 WHERE level = 13',
  ])('are rebuilt after %s', async (damageSql) => {
    const context = await createSeededContext(records);
    const expectedTables = await readTables(context);
    await context.database.runTransaction([], (writer) => writer.executeScript(damageSql));

    await checkAllRegistrations(context);

    expect(await readTables(context)).toEqual(expectedTables);
  });

  it('are kept for a record whose geometry is unreadable', async () => {
    const context = await createSeededContext([buildAreaRegistration()]);
    await context.database.runTransaction([], (writer) =>
      writer.executeScript("UPDATE registrations SET polygon = '[['"),
    );

    await checkAllRegistrations(context);

    expect(await context.database.selectRows('SELECT west FROM registrations')).toEqual([
      { west: 36.8 },
    ]);
  });
});
