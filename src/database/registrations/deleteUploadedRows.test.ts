import fc from 'fast-check';
import { times } from 'lodash';

import type { RegistrationRecord } from '@/domain/registrationRecord';

import {
  buildAreaRegistration,
  buildPlantLocation,
  buildSingleRegistration,
  buildUuid,
  seedRegistrations,
} from '../../../test/builders';
import { createVersion7Device } from '../../../test/support/version7Device';
import type { Database } from '../database';
import { openDatabase } from '../openDatabase';
import { insertPhoto } from '../photos';
import { upsertRows } from '../upsertRows';
import { deleteUploadedRows } from './deleteUploadedRows';

interface RemeasuredTree {
  record: RegistrationRecord;
  /** False after a withdrawal or an earlier sign-out, which leave only the remeasurements. */
  isStored: boolean;
  remeasurements: { id: string; ownerId: string | null; status: string }[];
}

const ownerIdArbitrary = fc.constantFrom(null, 'first-user', 'second-user');
const recordArbitrary = fc
  .record({ ownerId: ownerIdArbitrary, status: fc.constantFrom('uploaded', 'pending', 'draft') })
  .map(({ ownerId, status }) =>
    buildSingleRegistration({ ownerId, status, platformId: status === 'uploaded' ? 'RM-A' : null }),
  );
const remeasurementArbitrary = fc
  .record({
    ownerId: ownerIdArbitrary,
    status: fc.constantFrom('draft', 'pending', 'uploading', 'error', 'uploaded'),
  })
  .map((remeasurement) => ({ ...remeasurement, id: buildUuid() }));
/** With at most three, the number of added areas alone selects the way of deleting. */
const treesArbitrary: fc.Arbitrary<RemeasuredTree[]> = fc.array(
  fc.record({
    record: recordArbitrary,
    isStored: fc.boolean(),
    remeasurements: fc.array(remeasurementArbitrary, { maxLength: 4 }),
  }),
  { maxLength: 3 },
);

async function seedRemeasuredTree(
  database: Database,
  { record, isStored, remeasurements }: RemeasuredTree,
): Promise<void> {
  if (isStored) await seedRegistrations(database, [record]);
  const treeColumns = {
    registration_id: record.id,
    plant_location_id: record.plantLocations[0]!.id,
  };
  await database.runTransaction([], async (transaction) => {
    for (const { id, ownerId, status } of remeasurements) {
      const row = { ...treeColumns, id, owner_id: ownerId };
      await (status === 'draft'
        ? upsertRows(transaction, 'remeasurement_drafts', [
            { ...row, start_date: record.plantDate, document: '{}' },
          ])
        : upsertRows(transaction, 'measurements', [
            { ...row, taken_at: record.createdAt, visit_date: record.plantDate, alive: 0, status },
          ]));
      const file = { fileName: `${id}.jpg`, width: 1600, height: 1200 };
      await insertPhoto(transaction, { ...file, id, ownerRef: id, registrationId: record.id });
    }
  });
}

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
async function deleteAfterAddingAreas(areaCount: number, trees: RemeasuredTree[] = []) {
  const database = await openDatabase(await createVersion7Device());
  await seedUploadedAreas(database, areaCount);
  for (const tree of trees) await seedRemeasuredTree(database, tree);
  await database.runTransaction([], (transaction) =>
    transaction.runStatement(
      "UPDATE photos SET file_name = 'remote.jpg' WHERE id = 'remote-photo'",
    ),
  );
  const fileNames = await database.runTransaction([], deleteUploadedRows);
  const lines = await dumpDatabase(database);
  await database.close();
  return { fileNames: fileNames.sort(), lines };
}

it('gives the same result by rebuilding the tables as by deleting row by row', async () => {
  await fc.assert(
    fc.asyncProperty(treesArbitrary, async (trees) => {
      expect(await deleteAfterAddingAreas(10, trees)).toEqual(
        await deleteAfterAddingAreas(0, trees),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

it("keeps every account's unsent remeasurements and drafts, with their photos", async () => {
  await fc.assert(
    fc.asyncProperty(treesArbitrary, async (trees) => {
      const unsentIds = trees
        .flatMap(({ remeasurements }) => remeasurements)
        .flatMap(({ id, status }) => (status === 'uploaded' ? [] : id));

      const { lines } = await deleteAfterAddingAreas(10, trees);

      const rowCounts = unsentIds.map((id) => lines.filter((line) => line.includes(id)).length);
      expect(rowCounts).toEqual(unsentIds.map(() => 2));
    }),
    { seed: 1, numRuns: 30 },
  );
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

it('changes nothing when the app is killed before a rebuild commits', async () => {
  const device = await createVersion7Device();
  const database = await openDatabase(device);
  await seedUploadedAreas(database, 10);
  const expectedLines = await dumpDatabase(database);
  device.sqlite.onBeforeStatement = (sql) => {
    if (sql === 'COMMIT') device.killApp();
  };

  await expect(database.runTransaction([], deleteUploadedRows)).rejects.toThrow('closed resource');

  expect(await dumpDatabase(await openDatabase(device))).toEqual(expectedLines);
});
