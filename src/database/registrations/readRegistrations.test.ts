import {
  buildAreaRegistration,
  buildMeasurement,
  buildPlantLocation,
  buildSingleRegistration,
} from '../../../test/builders';
import { createSeededDatabase } from '../../../test/support/testContext';
import { readRegistration } from './readRegistrations';

async function seedDatabase(record) {
  const database = await createSeededDatabase([record]);
  return database;
}

it('reads a position with every digit that was written', async () => {
  const record = buildSingleRegistration({ point: [36.821946273645123, -1.2920659123456789] });
  const database = await seedDatabase(record);

  expect((await readRegistration(database, record.id)).point).toEqual(record.point);
});

it("hides another account's registration", async () => {
  const record = buildSingleRegistration({ ownerId: 'another-user' });
  const database = await seedDatabase(record);

  expect(await readRegistration(database, record.id)).toBeNull();
});

it.each(['[[36.8', '"text"', '[[200, 0], [0, 1], [1, 1]]'])(
  'reads the damaged polygon %s as null',
  async (polygon) => {
    const record = buildAreaRegistration();
    const database = await seedDatabase(record);
    await database.runTransaction([], (transaction) =>
      transaction.runStatement('UPDATE registrations SET polygon = ?', [polygon]),
    );

    expect((await readRegistration(database, record.id)).polygon).toBeNull();
  },
);

it("counts a tree's state from its latest remeasurement by time, not by arrival", async () => {
  const measurements = [
    buildMeasurement(),
    buildMeasurement({ status: 'uploaded', takenAt: '2026-12-01T09:00:00.000Z', alive: false }),
    buildMeasurement({ status: 'uploaded', takenAt: '2026-08-01T09:00:00.000Z' }),
  ];
  const plantLocations = [buildPlantLocation({ measurements }), buildPlantLocation()];
  const database = await seedDatabase(buildAreaRegistration({ plantLocations }));

  expect(
    await database.selectRows('SELECT remeasured_count, alive_count FROM registrations'),
  ).toEqual([{ remeasured_count: 1, alive_count: 0 }]);
});
