import { buildAreaRegistration, buildSingleRegistration } from '../../../test/builders';
import { createSeededDatabase } from '../../../test/support/testContext';
import { readRegistration } from './readRegistrations';

it('reads a position with every digit that was written', async () => {
  const record = buildSingleRegistration({ point: [36.821946273645123, -1.2920659123456789] });
  const database = await createSeededDatabase([record]);

  expect((await readRegistration(database, record.id)).point).toEqual(record.point);
});

it("hides another account's registration", async () => {
  const record = buildSingleRegistration({ ownerId: 'another-user' });
  const database = await createSeededDatabase([record]);

  expect(await readRegistration(database, record.id)).toBeNull();
});

it.each(['[[36.8', '"text"', '[[200, 0], [0, 1], [1, 1]]'])(
  'reads the damaged polygon %s as null',
  async (polygon) => {
    const record = buildAreaRegistration();
    const database = await createSeededDatabase([record]);
    await database.runTransaction([], (transaction) =>
      transaction.runStatement('UPDATE registrations SET polygon = ?', [polygon]),
    );

    expect((await readRegistration(database, record.id)).polygon).toBeNull();
  },
);
