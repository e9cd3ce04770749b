import { readRegistration } from '@/database/registrations/readRegistrations';

import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../../test/builders';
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
