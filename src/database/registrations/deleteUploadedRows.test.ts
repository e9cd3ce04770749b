import { times } from 'lodash';

import {
  buildAreaRegistration,
  buildPlantLocation,
  seedRegistrations,
} from '../../../test/builders';
import { createVersion7Device } from '../../../test/support/version7Device';
import type { Database } from '../database';
import { openDatabase } from '../openDatabase';
import { deleteUploadedRows } from './deleteUploadedRows';

function seedUploadedAreas(database: Database, areaCount: number): Promise<void> {
  const areas = times(areaCount, (index) =>
    buildAreaRegistration({
      status: 'uploaded',
      platformId: `RM-${index}`,
      plantLocations: [buildPlantLocation()],
    }),
  );
  return seedRegistrations(database, areas);
}

/** The schema and every table's rows, in an order that does not depend on their storage. */
async function dumpDatabase(database: Database): Promise<string[]> {
  const entries = await database.selectRows<{ type: string; name: string; sql: string }>(
    'SELECT type, name, sql FROM sqlite_schema UNION ALL SELECT type, name, sql FROM sqlite_temp_schema',
  );
  const lines = entries.map((entry) => JSON.stringify(entry));
  for (const { name } of entries.filter(({ type }) => type === 'table')) {
    const rows = await database.selectRows(`SELECT * FROM ${name}`);
    lines.push(...rows.map((row) => name + JSON.stringify(row)));
  }
  return lines.sort();
}

/** Without added areas, one registration in five is uploaded. */
async function deleteAfterAddingAreas(areaCount: number) {
  const database = await openDatabase(await createVersion7Device());
  await seedUploadedAreas(database, areaCount);
  await database.runTransaction([], (transaction) =>
    transaction.runStatement(
      "UPDATE photos SET file_name = 'remote.jpg' WHERE id = 'remote-photo'",
    ),
  );
  const fileNames = await database.runTransaction([], deleteUploadedRows);
  return { fileNames, lines: await dumpDatabase(database) };
}

it('gives the same result by rebuilding the tables as by deleting row by row', async () => {
  expect(await deleteAfterAddingAreas(10)).toEqual(await deleteAfterAddingAreas(0));
});

it('returns only the file of the uploaded photo', async () => {
  expect((await deleteAfterAddingAreas(10)).fileNames).toEqual(['remote.jpg']);
});

it('changes nothing when the commit of a rebuild fails', async () => {
  const device = await createVersion7Device();
  const database = await openDatabase(device);
  await seedUploadedAreas(database, 10);
  const expectedLines = await dumpDatabase(database);
  device.disk.isFull = true;

  await expect(database.runTransaction([], deleteUploadedRows)).rejects.toThrow('disk is full');

  expect(await dumpDatabase(database)).toEqual(expectedLines);
});
