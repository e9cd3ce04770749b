import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  buildFieldValue,
  buildMeasurement,
  buildPlantedArea,
  buildSingleTree,
  buildTree,
  buildTrees,
  PRUNUS_ID,
} from './support/builders.ts';
import { countRows, createMember, insertTestSpecies } from './support/fixtures.ts';
import { postRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
await insertTestSpecies(server.context);
const member = await createMember(server);

const TREE = 'plantLocations.0';
const MEASUREMENT = `${TREE}.measurements.0`;

function changeTree(changes: object): object {
  return { plantLocations: [{ ...buildTree(), ...changes }] };
}

function changeMeasurement(changes: object): object {
  return changeTree({ measurements: [{ ...buildMeasurement(), ...changes }] });
}

function changeFieldValue(changes: object): object {
  return { fieldValues: [{ ...buildFieldValue(), ...changes }] };
}

function changePolygon(json: string): object {
  return { polygon: JSON.parse(json), plantLocations: [] };
}

async function expectRefusal(upload: object, code: string, field: string): Promise<void> {
  const response = await postRegistration(member, upload);

  expect(response.clientError).toBe(true);
  expect(response.body.error).toMatchObject({ code, field });
  expect(await countRows(server.context, 'registrations')).toBe(0);
}

describe('POST /registrations stores nothing and names the field', () => {
  it.each([
    ['a malformed ID', 'id', { id: '42' }],
    ['a day that does not exist', 'plantDate', { plantDate: '2025-02-30' }],
    ['the year 0', 'plantDate', { plantDate: '0000-01-01' }],
    ['an instant without an offset', 'createdAt', { createdAt: '2025-04-12T09:00:00' }],
    ['an instant after 9999', 'createdAt', { createdAt: '9999-12-31T23:00:00-05:00' }],
    ['a missing polygon', 'polygon', { polygon: null }],
    ['2,001 vertices', 'polygon', { polygon: Array(2001).fill([0, 0]) }],
    ['no planted species', 'plantedSpecies', { plantedSpecies: [] }],
    [
      'a fractional tree count',
      'plantedSpecies.0.treeCount',
      { plantedSpecies: [{ speciesId: PRUNUS_ID, treeCount: 1.5 }] },
    ],
    ['1,001 sample trees', 'plantLocations', { plantLocations: buildTrees(1001) }],
    ['a repeated tree', 'plantLocations.1.id', { plantLocations: Array(2).fill(buildTree()) }],
    ['a latitude of 91', `${TREE}.point.1`, changeTree({ point: [36.8, 91] })],
    ['U+0000', `${TREE}.tag`, changeTree({ tag: 'A\0' })],
    ['an unpaired surrogate', `${TREE}.tag`, changeTree({ tag: '\ud83c' })],
    ['a tag of 201 characters', `${TREE}.tag`, changeTree({ tag: 'x'.repeat(201) })],
    ['no species', `${TREE}.speciesName`, changeTree({ speciesId: null, speciesName: ' ' })],
    ['no measurement', `${TREE}.measurements`, changeTree({ measurements: [] })],
    ['a size as text', `${MEASUREMENT}.heightM`, changeMeasurement({ heightM: '1' })],
    ['a key in capitals', 'fieldValues.0.key', changeFieldValue({ key: 'Soil' })],
    ['a long value', 'fieldValues.0.value', changeFieldValue({ value: 'x'.repeat(5001) })],
    ['no privacy flag', 'fieldValues.0.isPrivate', changeFieldValue({ isPrivate: undefined })],
  ])('for %s at %s', async (_, field, changes) => {
    await expectRefusal({ ...buildPlantedArea(), ...changes }, 'invalid_request', field);
  });

  it.each([
    ['two vertices', '[[0,0],[0.001,0]]'],
    ['vertices on a diagonal', '[[0,0],[0.001,0.001],[0.002,0.002]]'],
    ['crossing edges', '[[0,0],[0.001,0.001],[0.001,0],[0,0.001]]'],
    ['10,081 hectares', '[[30,0],[30.091,0],[30.091,0.09],[30,0.09]]'],
  ])('for a polygon with %s', async (_, json) => {
    const upload = { ...buildPlantedArea(), ...changePolygon(json) };

    await expectRefusal(upload, 'invalid_polygon', 'polygon');
  });

  it.each([
    ['tree_outside_polygon', `${TREE}.point`, changeTree({ point: [36.9, -1.3] })],
    ['invalid_measurement', `${MEASUREMENT}.heightM`, changeMeasurement({ heightM: 1e308 })],
    ['invalid_measurement', `${MEASUREMENT}.diameterCm`, changeMeasurement({ diameterCm: 0.04 })],
    [
      'taken_at_in_future',
      `${MEASUREMENT}.takenAt`,
      changeMeasurement({ takenAt: '2999-01-01T00:00:00Z' }),
    ],
    [
      'photo_not_found',
      `${MEASUREMENT}.photoKeys.0`,
      changeMeasurement({ photoKeys: [randomUUID()] }),
    ],
    ['species_not_found', `${TREE}.speciesId`, changeTree({ speciesId: 'ncbi-0' })],
    ['project_not_found', 'projectId', { projectId: randomUUID() }],
    ['site_not_found', 'siteId', { siteId: randomUUID() }],
  ])('for %s at %s', async (code, field, changes) => {
    await expectRefusal({ ...buildPlantedArea(), ...changes }, code, field);
  });

  it.each([
    ['no point', 'point', { point: null }],
    ['two trees', 'plantLocations', { plantLocations: buildTrees(2) }],
    ['a tree at another point', `${TREE}.point`, { point: [0, 0] }],
  ])('for a single tree with %s', async (_, field, changes) => {
    await expectRefusal({ ...buildSingleTree(), ...changes }, 'invalid_request', field);
  });

  it('for a body over 5 MB', async () => {
    await expectRefusal({ padding: 'x'.repeat(5 * 1024 * 1024) }, 'payload_too_large', 'body');
  });
});
